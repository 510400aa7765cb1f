import type { EventKind } from '../sun/sun-event.ts';
import type { Instant } from '../time/instant.ts';
import type { LocalDate } from '../time/local-date.ts';
import { listUpcomingEvents, type CityForecast, type ForecastDay } from './city-forecast.ts';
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
  const upcomingEvents = listUpcomingEvents(forecast, now);
  const selected = upcomingEvents.find(
    ({ date, kind }) => date === selection?.date && kind === selection.kind,
  );
  const primary = selected ? { date: selected.date, kind: selected.kind, event: selected } : defaultSlot;
  const secondary = findNextSlot(forecast, primary.kind === 'sunrise' ? 'sunset' : 'sunrise', now);
  return {
    primary,
    secondary,
    isSecondaryNext: secondary.event === upcomingEvents[0],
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

  // "No sunrise today" must not hide the first sunrise of the season on the evening before it.
  const precedesFirstSunrise =
    kind === 'sunrise' && now >= solarNoon && today.sunrise === null && tomorrow.sunrise !== null;
  // Where the sun rises before midnight, the shooting window of tomorrow's sunrise can also have ended.
  const candidateDays = precedesFirstSunrise ? days.slice(1) : days;
  return candidateDays.find((day) => !day[kind] || isUpcoming(day[kind], now)) ?? tomorrow;
}
