import type { CityForecast } from '../domain/forecast/city-forecast.ts';
import type { EventSlot } from '../domain/forecast/focus.ts';
import type { EventKind, SunEvent } from '../domain/sun/sun-event.ts';
import type { LocalDate } from '../domain/time/local-date.ts';
import { toLocalDate, type UtcOffsets } from '../domain/time/utc-offsets.ts';
import { formatRelativeDay, formatWeekday } from './date.ts';
import { EVENT_LABELS } from './labels.ts';

/**
 * "today", "tomorrow" or "Saturday". An event across midnight from its own date is named by its
 * night ("Saturday night", or "tonight" once past midnight), because either day's name could be
 * read 24 hours wrong.
 */
export function formatEventDay(event: SunEvent, today: LocalDate, offsets: UtcOffsets): string {
  const calendarDate = toLocalDate(event.time, offsets);
  if (calendarDate === event.date) return formatRelativeDay(event.date, today);
  const eveningDate = calendarDate < event.date ? calendarDate : event.date;
  return eveningDate < today ? 'tonight' : `${formatWeekday(eveningDate)} night`;
}

/** "Sunset today". */
export function formatEventName(event: SunEvent, today: LocalDate, offsets: UtcOffsets): string {
  return `${EVENT_LABELS[event.kind]} ${formatEventDay(event, today, offsets)}`;
}

/** "No sunrise". */
export function formatAbsentEvent(kind: EventKind): string {
  return `No ${kind}`;
}

/** "Sunset today" or "No sunset today". */
export function formatSlotName({ date, kind, event }: EventSlot, { days, utcOffsets }: CityForecast): string {
  const today = days[0].date;
  return event
    ? formatEventName(event, today, utcOffsets)
    : `${formatAbsentEvent(kind)} ${formatRelativeDay(date, today)}`;
}
