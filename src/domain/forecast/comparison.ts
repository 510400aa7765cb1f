import { EVENT_KINDS, type EventKind } from '../sun/sun-event.ts';
import type { Instant } from '../time/instant.ts';
import { listUpcomingEvents, type CityForecast } from './city-forecast.ts';
import type { EventForecast } from './event-forecast.ts';
import { findNextSlot, type EventSlot } from './focus.ts';
import { findBestEvents, type Metric } from './metric.ts';

export interface ComparisonCell extends EventSlot {
  isBest: boolean;
}

export interface ComparisonRow {
  forecast: CityForecast;
  cells: Record<EventKind, ComparisonCell>;
}

export interface Comparison {
  /** The column order: the kind that occurs next in the first city comes first. */
  kinds: readonly EventKind[];
  rows: ComparisonRow[];
}

/** Compares the next sunrise and the next sunset of each city. */
export function compareCities(forecasts: readonly CityForecast[], metric: Metric, now: Instant): Comparison {
  const bestEvents = EVENT_KINDS.flatMap((kind) => {
    const events = forecasts.flatMap((forecast) => findNextSlot(forecast, kind, now).event ?? []);
    return findColumnBest(events, metric);
  });
  const buildCell = (forecast: CityForecast, kind: EventKind): ComparisonCell => {
    const slot = findNextSlot(forecast, kind, now);
    return { ...slot, isBest: slot.event !== null && bestEvents.includes(slot.event) };
  };

  const nextKind = forecasts[0] && listUpcomingEvents(forecasts[0], now)[0]?.kind;
  return {
    kinds: nextKind === 'sunset' ? ['sunset', 'sunrise'] : ['sunrise', 'sunset'],
    rows: forecasts.map((forecast) => ({
      forecast,
      cells: { sunrise: buildCell(forecast, 'sunrise'), sunset: buildCell(forecast, 'sunset') },
    })),
  };
}

/** An event is best only when it beats another: neither a lone score nor a complete tie has one. */
function findColumnBest(events: readonly EventForecast[], metric: Metric): EventForecast[] {
  const scoredEvents = events.filter((event) => event.predictionScore !== null);
  const bestEvents = findBestEvents(scoredEvents, metric);
  return bestEvents.length < scoredEvents.length ? bestEvents : [];
}
