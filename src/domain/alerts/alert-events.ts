import type { City } from '../cities/city.ts';
import { resolveUtcOffsets } from '../forecast/city-forecast.ts';
import { buildEventForecast } from '../forecast/event-forecast.ts';
import { getMetricScores } from '../forecast/metric.ts';
import { sliceOffsets } from '../time/utc-offsets.ts';
import type { ForecastSnapshot } from '../weather/forecast-snapshot.ts';
import { ALERT_HORIZON_MS, getEventAlertId } from './plan-alerts.ts';
import type { AlertEvent, ScheduledAlert } from './scheduled-alert.ts';

/** Without a snapshot it falls back to the events of `records`, so that clearing the cache loses no alert. */
export function listAlertEvents(
  city: City,
  snapshot: ForecastSnapshot | null,
  records: readonly ScheduledAlert[],
): AlertEvent[] {
  return snapshot ? listSnapshotEvents(city, snapshot) : listRecordedEvents(city, records);
}

function listSnapshotEvents(city: City, snapshot: ForecastSnapshot): AlertEvent[] {
  const offsets = resolveUtcOffsets(city, snapshot);
  return snapshot.events.map((weather) => {
    const event = buildEventForecast(city.id, weather);
    const { cityId, date, kind, time } = event;
    return {
      cityId,
      date,
      kind,
      time,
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
