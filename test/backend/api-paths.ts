import type { Coordinates } from '../../src/domain/cities/city.ts';
import type { LocalDate } from '../../src/domain/time/local-date.ts';

export function getForecastPath({ lat, lon }: Coordinates, dayCount = 7): string {
  return `/forecast?lat=${lat}&lon=${lon}&days=${dayCount}`;
}

export function getHistoryPath({ lat, lon }: Coordinates, date: LocalDate): string {
  return `/history?lat=${lat}&lon=${lon}&dt=${date}`;
}
