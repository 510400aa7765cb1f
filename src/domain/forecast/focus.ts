import type { EventKind } from '../sun/sun-event.ts';
import type { Instant } from '../time/instant.ts';
import type { LocalDate } from '../time/local-date.ts';
import { listEvents, type CityForecast, type ForecastDay } from './city-forecast.ts';
import { isUpcoming, type EventForecast } from './event-forecast.ts';

export interface EventKey {
  date: LocalDate;
  kind: EventKind;
}

/** The content of an event card. `event` is null when it does not occur on `date`. */
export interface EventSlot extends EventKey {
  event: EventForecast | null;
}

export interface Focus {
  primary: EventSlot;
  secondary: EventSlot;
  /** Whether `secondary` comes before every other upcoming event. */
  isSecondaryNext: boolean;
  /** Whether `primary` is the user's selection rather than the default for the time of day. */
  isSelected: boolean;
}

/** A `selection` whose shooting window has ended is ignored. */
export function getFocus(forecast: CityForecast, now: Instant, selection: EventKey | null = null): Focus {
  const defaultSlot = findNextSlot(forecast, now < forecast.solarNoon ? 'sunrise' : 'sunset', now);
  const primary = (selection && findUpcomingSlot(forecast, selection, now)) ?? defaultSlot;
  const secondary = findNextSlot(forecast, primary.kind === 'sunrise' ? 'sunset' : 'sunrise', now);
  const nextEvent = listEvents(forecast).find((event) => isUpcoming(event, now));
  return {
    primary,
    secondary,
    isSecondaryNext: secondary.event === nextEvent,
    isSelected: primary.event !== defaultSlot.event,
  };
}

export function findNextSlot(forecast: CityForecast, kind: EventKind, now: Instant): EventSlot {
  const day = findNextDay(forecast, kind, now);
  return { date: day.date, kind, event: day[kind] };
}

function findNextDay(
  { yesterday, days, solarNoon }: CityForecast,
  kind: EventKind,
  now: Instant,
): ForecastDay {
  const [today, tomorrow] = days;
  if (yesterday[kind] && isUpcoming(yesterday[kind], now)) return yesterday;
  if (today[kind]) return isUpcoming(today[kind], now) ? today : tomorrow;

  // "No sunrise today" must not hide the first sunrise of the season on the evening before it.
  const precedesFirstSunrise = kind === 'sunrise' && now >= solarNoon && tomorrow.sunrise !== null;
  return precedesFirstSunrise ? tomorrow : today;
}

function findUpcomingSlot(forecast: CityForecast, { date, kind }: EventKey, now: Instant): EventSlot | null {
  const event = listEvents(forecast).find((candidate) => candidate.date === date && candidate.kind === kind);
  return event && isUpcoming(event, now) ? { date, kind, event } : null;
}
