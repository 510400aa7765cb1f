import type { City } from '../cities/city.ts';
import { resolveUtcOffsets } from '../forecast/city-forecast.ts';
import { buildEventForecast } from '../forecast/event-forecast.ts';
import { getMetricScores } from '../forecast/metric.ts';
import { sliceOffsets } from '../time/utc-offsets.ts';
import type { ForecastSnapshot } from '../weather/forecast-snapshot.ts';
import { ALERT_HORIZON_MS, getEventAlertId } from './plan-alerts.ts';
import type { AlertEvent, ScheduledAlert } from './scheduled-alert.ts';

/** Dates that `snapshot` lacks come from `records`, so that a cleared or outdated cache loses no alert. */
export function listAlertEvents(
  city: City,
  snapshot: ForecastSnapshot | null,
  records: readonly ScheduledAlert[],
): AlertEvent[] {
  const recordedEvents = listRecordedEvents(city, records);
  if (!snapshot) return recordedEvents;
  const uncoveredEvents = recordedEvents.filter(({ date }) => !snapshot.dates.includes(date));
  return [...uncoveredEvents, ...listSnapshotEvents(city, snapshot)];
}

/**
 * Copies the latest time and scores of each event into its records. Otherwise the record of a delivered
 * night-before notice would restore a cancelled sunrise alert once the cache is cleared.
 */
export function updateRecordedEvents(
  records: readonly ScheduledAlert[],
  events: readonly AlertEvent[],
): ScheduledAlert[] {
  const eventsById = new Map(events.map((event) => [getEventAlertId(event), event]));
  return records.map((record) => {
    const { time, scores, verdict, utcOffsets } = eventsById.get(getEventAlertId(record)) ?? record;
    return { ...record, time, scores, verdict, utcOffsets };
  });
}

function listSnapshotEvents(city: City, snapshot: ForecastSnapshot): AlertEvent[] {
  const offsets = resolveUtcOffsets(city, snapshot);
  return snapshot.events.map((weather) => {
    const event = buildEventForecast(city.id, weather);
    const { cityId, date, kind, time } = event;
    // The key order is the schema's, so that an unchanged record serializes as it did when it was read.
    return {
      date,
      kind,
      time,
      cityId,
      scores: getMetricScores(event),
      verdict: event.skyColor?.verdict ?? null,
      utcOffsets: sliceOffsets(offsets, { start: time - ALERT_HORIZON_MS, end: time }),
    };
  });
}

function listRecordedEvents(city: City, records: readonly ScheduledAlert[]): AlertEvent[] {
  // A sunrise has two records when it also has a night-before notice.
  const eventsById = new Map(records.map((record) => [getEventAlertId(record), record]));
  return [...eventsById.values()].filter((event) => event.cityId === city.id);
}
