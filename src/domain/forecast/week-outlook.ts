import type { EventKind } from '../sun/sun-event.ts';
import type { Instant } from '../time/instant.ts';
import type { LocalDate } from '../time/local-date.ts';
import { listUpcomingEvents, type CityForecast, type ForecastDay } from './city-forecast.ts';
import type { EventForecast } from './event-forecast.ts';
import type { EventSlot } from './focus.ts';
import { findBestEvents, getDisplayedMetric, type Metric } from './metric.ts';

/** Cloud forecasts lose most of their skill after this many days. */
export const RELIABLE_DAY_COUNT = 3;

export interface WeekCell extends EventSlot {
  score: number | null;
  isUpcoming: boolean;
  isBest: boolean;
  hasBestColorChance: boolean;
}

export type WeekDay = Record<EventKind, WeekCell> & { date: LocalDate };

export interface WeekOutlook {
  days: WeekDay[];
  /** The upcoming event with the highest score in the metric. A tie takes the earliest. */
  best: EventForecast | null;
  /** The best upcoming event of the other kind than `best`. */
  bestOfOtherKind: EventForecast | null;
}

export function buildWeekOutlook(forecast: CityForecast, metric: Metric, now: Instant): WeekOutlook {
  const upcomingEvents = listUpcomingEvents(forecast, now).filter(
    ({ date }) => date !== forecast.yesterday.date,
  );
  const [best = null] = findBestEvents(upcomingEvents, metric);
  const [bestOfOtherKind = null] = findBestEvents(
    upcomingEvents.filter(({ kind }) => kind !== best?.kind),
    metric,
  );

  const buildCell = (day: ForecastDay, kind: EventKind): WeekCell => {
    const event = day[kind];
    const isUpcoming = event !== null && upcomingEvents.includes(event);
    return {
      date: day.date,
      kind,
      event,
      score: event?.[getDisplayedMetric(metric)] ?? null,
      isUpcoming,
      isBest: isUpcoming && event === best,
      hasBestColorChance: isUpcoming && event.skyColor?.verdict === 'best',
    };
  };

  return {
    days: forecast.days.map((day) => ({
      date: day.date,
      sunrise: buildCell(day, 'sunrise'),
      sunset: buildCell(day, 'sunset'),
    })),
    best,
    bestOfOtherKind,
  };
}
