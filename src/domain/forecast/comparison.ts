import type { EventKind } from '../sun/sun-event.ts';
import type { Instant } from '../time/instant.ts';
import { listUpcomingEvents, type CityForecast } from './city-forecast.ts';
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
  const buildCell = (forecast: CityForecast, kind: EventKind): ComparisonCell => {
    const slot = findNextSlot(forecast, kind, now);
    const scoredEvents = forecasts
      .flatMap((other) => findNextSlot(other, kind, now).event ?? [])
      .filter((event) => event.predictionScore !== null);
    const bestEvents = scoredEvents.length > 1 ? findBestEvents(scoredEvents, metric) : [];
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
