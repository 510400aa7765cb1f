import * as v from 'valibot';
import { addDays, listDates, LocalDateSchema, type LocalDate } from '../time/local-date.ts';
import { EventWeatherSchema } from './event-weather.ts';
import { ForecastSnapshotSchema } from './forecast-snapshot.ts';

export const HISTORY_DAY_COUNT = 7;

export const HistoryDaySchema = v.object({
  ...v.pick(ForecastSnapshotSchema, ['cityId', 'fetchedAt', 'sourceNotice', 'utcOffsets']).entries,
  date: LocalDateSchema,
  sunrise: v.nullable(EventWeatherSchema),
  sunset: v.nullable(EventWeatherSchema),
});
export type HistoryDay = v.InferOutput<typeof HistoryDaySchema>;

/** Oldest first. `today` is not included. */
export function listHistoryDates(today: LocalDate): LocalDate[] {
  return listDates(addDays(today, -HISTORY_DAY_COUNT), HISTORY_DAY_COUNT);
}
