import { countDaysBetween, getMidnight, type LocalDate } from '../domain/time/local-date.ts';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

function getDateParts(date: LocalDate): { weekday: string; day: number; month: string } {
  const midnight = new Date(getMidnight(date));
  return {
    weekday: WEEKDAYS[midnight.getUTCDay()]!,
    day: midnight.getUTCDate(),
    month: MONTHS[midnight.getUTCMonth()]!,
  };
}

/** "Thursday". */
export function formatWeekday(date: LocalDate): string {
  return getDateParts(date).weekday;
}

/** "Thu". */
export function formatShortWeekday(date: LocalDate): string {
  return formatWeekday(date).slice(0, 3);
}

/** "Thu 23". */
export function formatWeekdayAndDay(date: LocalDate): string {
  return `${formatShortWeekday(date)} ${getDateParts(date).day}`;
}

/** "23 Sep". */
export function formatShortDate(date: LocalDate): string {
  const { day, month } = getDateParts(date);
  return `${day} ${month.slice(0, 3)}`;
}

/** "Thursday 23 September". */
export function formatLongDate(date: LocalDate): string {
  const { weekday, day, month } = getDateParts(date);
  return `${weekday} ${day} ${month}`;
}

/** "16–22 September" or "28 September – 4 October". */
export function formatDateRange(firstDate: LocalDate, lastDate: LocalDate): string {
  const first = getDateParts(firstDate);
  const last = getDateParts(lastDate);
  return first.month === last.month
    ? `${first.day}–${last.day} ${last.month}`
    : `${first.day} ${first.month} – ${last.day} ${last.month}`;
}

/** "yesterday", "today", "tomorrow" or "Saturday". */
export function formatRelativeDay(date: LocalDate, today: LocalDate): string {
  switch (countDaysBetween(today, date)) {
    case -1:
      return 'yesterday';
    case 0:
      return 'today';
    case 1:
      return 'tomorrow';
    default:
      return formatWeekday(date);
  }
}
