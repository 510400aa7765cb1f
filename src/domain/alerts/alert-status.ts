import { listUpcomingEvents, type CityForecast } from '../forecast/city-forecast.ts';
import type { EventForecast } from '../forecast/event-forecast.ts';
import { getMetricScores } from '../forecast/metric.ts';
import type { Settings } from '../settings.ts';
import type { Instant } from '../time/instant.ts';
import { getSnapshotEnd } from '../weather/forecast-snapshot.ts';
import { ALERT_HORIZON_MS, getNightBeforeTime, isAnyAlertOn, isWithinAlertHorizon } from './plan-alerts.ts';
import type { ScheduledAlert } from './scheduled-alert.ts';

/** Why no alert can fire. */
export type InactiveReason =
  'unsupported' | 'switchedOff' | 'notPermitted' | 'schedulingFailed' | 'noForecast';

export type AlertStatus =
  | { type: 'inactive'; reason: InactiveReason }
  | { type: 'idle'; reason: 'noEvent' | 'belowThreshold'; coveredUntil: Instant }
  | { type: 'scheduled'; nextAlert: ScheduledAlert; coveredUntil: Instant };

export interface RebuildResult {
  rebuiltAt: Instant;
  succeeded: boolean;
}

interface AlertStatusInput {
  forecast: CityForecast;
  settings: Settings;
  records: readonly ScheduledAlert[];
  lastRebuild: RebuildResult | null;
  now: Instant;
}

export function getAlertStatus({
  forecast,
  settings,
  records,
  lastRebuild,
  now,
}: AlertStatusInput): AlertStatus {
  if (!isAnyAlertOn(settings)) return { type: 'inactive', reason: 'switchedOff' };
  if (settings.notifPermission !== 'granted') return { type: 'inactive', reason: 'notPermitted' };
  if (lastRebuild?.succeeded === false) return { type: 'inactive', reason: 'schedulingFailed' };

  const futureAlerts = records.filter((record) => record.fireAt > now).sort((a, b) => a.fireAt - b.fireAt);
  const forecastEnd = forecast.snapshot ? getSnapshotEnd(forecast.snapshot, forecast.utcOffsets) : 0;
  const knownUntil = Math.max(forecastEnd, ...futureAlerts.map((alert) => alert.time));
  const coveredUntil = Math.min(getPlanEnd(forecast, settings, lastRebuild?.rebuiltAt ?? now), knownUntil);

  const [nextAlert] = futureAlerts;
  if (nextAlert) return { type: 'scheduled', nextAlert, coveredUntil };
  if (coveredUntil <= now) return { type: 'inactive', reason: 'noForecast' };

  const events = listUpcomingEvents(forecast, now).filter(
    (event) => isWithinAlertHorizon(event.time, now) && isMonitored(event, settings),
  );
  if (events.length === 0) return { type: 'idle', reason: 'noEvent', coveredUntil };

  const hasScore = events.some((event) => getMetricScores(event)[settings.alertMetric] !== null);
  return hasScore
    ? { type: 'idle', reason: 'belowThreshold', coveredUntil }
    : { type: 'inactive', reason: 'noForecast' };
}

/** A sunrise beyond the horizon is not planned, although its night-before notice can lie within it. */
function getPlanEnd({ days, utcOffsets }: CityForecast, settings: Settings, rebuiltAt: Instant): Instant {
  const horizon = rebuiltAt + ALERT_HORIZON_MS;
  const unplannedDay = days.find(({ sunrise }) => sunrise !== null && sunrise.time > horizon);
  if (!settings.nightBeforeNoticeOn || !unplannedDay) return horizon;
  return Math.min(horizon, getNightBeforeTime(unplannedDay.date, utcOffsets));
}

function isMonitored({ kind }: EventForecast, settings: Settings): boolean {
  return settings[`${kind}AlertOn`] || (kind === 'sunrise' && settings.nightBeforeNoticeOn);
}
