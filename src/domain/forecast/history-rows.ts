import type { City } from '../cities/city.ts';
import type { LocalDate } from '../time/local-date.ts';
import type { UtcOffsets } from '../time/utc-offsets.ts';
import { getZoneOffsets } from '../time/zone-table.ts';
import { listHistoryDates, type HistoryDay } from '../weather/history-day.ts';
import type { ForecastDay } from './city-forecast.ts';
import { buildEventForecast } from './event-forecast.ts';

export interface HistoryRow extends ForecastDay {
  /** False when the date has not been fetched. Both events are then null. */
  hasData: boolean;
  utcOffsets: UtcOffsets;
}

/** Builds one row for each of the seven dates before `today`, oldest first. */
export function buildHistoryRows(city: City, days: readonly HistoryDay[], today: LocalDate): HistoryRow[] {
  return listHistoryDates(today).map((date) => {
    const day = days.find((candidate) => candidate.cityId === city.id && candidate.date === date);
    return {
      date,
      hasData: day !== undefined,
      utcOffsets: day?.utcOffsets ?? getZoneOffsets(city.timeZone),
      sunrise: day?.sunrise ? buildEventForecast(city.id, day.sunrise) : null,
      sunset: day?.sunset ? buildEventForecast(city.id, day.sunset) : null,
    };
  });
}
