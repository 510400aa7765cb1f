import { getThresholdKey, type Settings } from '../settings.ts';
import { HOUR_MS, type Instant } from '../time/instant.ts';
import { addDays, getMidnight, type LocalDate } from '../time/local-date.ts';
import { toInstant, type UtcOffsets } from '../time/utc-offsets.ts';
import type { AlertEvent, ScheduledAlert } from './scheduled-alert.ts';

export const ALERT_HORIZON_MS = 48 * HOUR_MS;
export const NIGHT_BEFORE_TIME_OF_DAY_MS = 21 * HOUR_MS;
const LEAD_TIME_MS = HOUR_MS;

export function getEventAlertId({ cityId, date, kind }: AlertEvent): string {
  return `${cityId}:${date}:${kind}`;
}

export function getNightBeforeTime(sunriseDate: LocalDate, offsets: UtcOffsets): Instant {
  return toInstant(getMidnight(addDays(sunriseDate, -1)) + NIGHT_BEFORE_TIME_OF_DAY_MS, offsets);
}

export function isAnyAlertOn({
  sunriseAlertOn,
  sunsetAlertOn,
  nightBeforeNoticeOn,
}: Partial<Settings>): boolean {
  return Boolean(sunriseAlertOn || sunsetAlertOn || nightBeforeNoticeOn);
}

export function isWithinAlertHorizon(eventTime: Instant, now: Instant): boolean {
  return eventTime > now && eventTime <= now + ALERT_HORIZON_MS;
}

/**
 * Lists the alerts that `settings` call for. It includes those whose fire time has passed while
 * their event is still ahead: reconcileAlerts keeps them pending but never schedules them.
 */
export function planAlerts(
  events: readonly AlertEvent[],
  settings: Settings,
  now: Instant,
): ScheduledAlert[] {
  return events
    .filter((event) => isWithinAlertHorizon(event.time, now))
    .flatMap((event) => planEventAlerts(event, settings));
}

function planEventAlerts(event: AlertEvent, settings: Settings): ScheduledAlert[] {
  const metric = settings.alertMetric;
  const score = event.scores[metric];
  if (score === null || score < settings[getThresholdKey(event.kind, metric)]) return [];

  const id = getEventAlertId(event);
  const alerts: ScheduledAlert[] = [];
  if (event.kind === 'sunrise' && settings.nightBeforeNoticeOn) {
    const fireAt = getNightBeforeTime(event.date, event.utcOffsets);
    alerts.push({ ...event, id: `${id}:eve`, channel: 'nightBefore', fireAt, metric, score });
  }
  if (settings[`${event.kind}AlertOn`]) {
    alerts.push({ ...event, id, channel: 'event', fireAt: event.time - LEAD_TIME_MS, metric, score });
  }
  return alerts;
}
