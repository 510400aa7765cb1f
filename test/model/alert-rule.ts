// The rule in docs/alerts.md, stated without the app's code.
import moment from 'moment-timezone';

const HOUR_MS = 3_600_000;

/** The alerts that the settings call for, whether or not their fire time has passed. */
export function listQualifyingAlerts(events, settings, now) {
  const alerts = [];
  for (const event of events) {
    if (event.time <= now || event.time > now + 48 * HOUR_MS || event.scores === null) continue;
    const score = event.scores[settings.alertMetric];
    if (score < settings[`${event.kind}Threshold`]) continue;

    if (settings[`${event.kind}AlertOn`]) {
      alerts.push({ id: event.key, fireAt: event.time - HOUR_MS, score, event });
    }
    if (event.kind === 'sunrise' && settings.nightBeforeNoticeOn) {
      const fireAt = moment.tz(`${event.date} 21:00`, event.city.timeZone).subtract(1, 'day').valueOf();
      alerts.push({ id: `${event.key}:eve`, fireAt, score, event });
    }
  }
  return alerts;
}

/**
 * After a rebuild, exactly `scheduled` and `retained` are pending. `dueIds` are the alerts whose
 * fire time came while they were scheduled; `pending` are those that the system has not delivered.
 */
export function applyAlertRule({ qualifying, dueIds, pending, now }) {
  const canSchedule = (alert) => alert.fireAt > now && !dueIds.includes(alert.id);
  const retainedIds = qualifying.filter((alert) => !canSchedule(alert)).map(({ id }) => id);
  return {
    scheduled: qualifying.filter(canSchedule),
    retained: pending.filter(({ id }) => retainedIds.includes(id)),
  };
}
