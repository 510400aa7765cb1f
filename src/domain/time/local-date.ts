import * as v from 'valibot';
import { DAY_MS } from './instant.ts';

/** A calendar date in the city's time zone, formatted as YYYY-MM-DD. It sorts as a string. */
export type LocalDate = string;

/** A reading of the city's clock, in milliseconds since 1970-01-01 00:00 on that clock. */
export type WallTime = number;

export const LocalDateSchema = v.pipe(
  v.string(),
  v.check(isLocalDate, 'Expected a calendar date formatted as YYYY-MM-DD'),
);

function isLocalDate(text: string): boolean {
  const midnight = getMidnight(text);
  return !Number.isNaN(midnight) && getWallDate(midnight) === text;
}

export function getMidnight(date: LocalDate): WallTime {
  return Date.parse(`${date}T00:00:00Z`);
}

export function getWallDate(wallTime: WallTime): LocalDate {
  return new Date(wallTime).toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return getWallDate(getMidnight(date) + dayCount * DAY_MS);
}

export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (getMidnight(to) - getMidnight(from)) / DAY_MS;
}

export function listDates(firstDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}
