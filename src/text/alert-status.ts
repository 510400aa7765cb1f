import type { AlertStatus } from '../domain/alerts/alert-status.ts';
import type { ScheduledAlert } from '../domain/alerts/scheduled-alert.ts';
import type { Instant } from '../domain/time/instant.ts';
import type { LocalDate } from '../domain/time/local-date.ts';
import { toLocalDate } from '../domain/time/utc-offsets.ts';
import { formatRelativeDay, formatShortWeekday } from './date.ts';
import { EVENT_LABELS } from './labels.ts';
import { SETTINGS_TEXT } from './settings.ts';
import { formatTime, type TimeFormat } from './time.ts';

type NoAlertReason = Exclude<AlertStatus, { type: 'scheduled' }>['reason'];

interface StatusText {
  title: string;
  detail: string;
}

const NO_ALERT_TEXT: Record<NoAlertReason, StatusText> = {
  unsupported: { title: "A browser can't schedule alerts", detail: 'Use the phone app to be alerted.' },
  switchedOff: { title: 'Alerts are off', detail: 'Switch one on to hear 1 hour ahead.' },
  notPermitted: { title: "Alerts can't reach you", detail: 'Allow notifications in system settings.' },
  schedulingFailed: {
    title: "Couldn't schedule alerts",
    detail: 'The app tries again every minute while it is open.',
  },
  noForecast: {
    title: 'No alert scheduled',
    detail: 'There is no score to go on yet. Connect and refresh Today.',
  },
  noEvent: {
    title: 'No alert scheduled',
    detail: "The sun doesn't rise or set for your alerts in the next 48 hours.",
  },
  belowThreshold: {
    title: 'No alert scheduled',
    detail: 'Nothing more reaches your threshold in the next 48 hours.',
  },
};

export function formatAlertStatus(status: AlertStatus, today: LocalDate, format: TimeFormat): StatusText {
  if (status.type !== 'scheduled') return NO_ALERT_TEXT[status.reason];
  // The alert's own offsets outlive a cleared cache, and may be newer than the bundled zone table.
  const { kind, time, utcOffsets } = status.nextAlert;
  const alertFormat = { ...format, utcOffsets };
  return {
    title: `Next alert: ${formatAlertTime(status.nextAlert, today, alertFormat)}`,
    detail: `For the ${kind} at ${formatTime(time, alertFormat)}`,
  };
}

/** "Sunset tomorrow, 18:33". The day and time are those of the notification. */
function formatAlertTime(
  { kind, channel, fireAt }: ScheduledAlert,
  today: LocalDate,
  format: TimeFormat,
): string {
  const name = channel === 'nightBefore' ? SETTINGS_TEXT.nightBeforeNotice : EVENT_LABELS[kind];
  return `${name} ${formatRelativeDay(toLocalDate(fireAt, format.utcOffsets), today)}, ${formatTime(fireAt, format)}`;
}

export function formatCoverage(coveredUntil: Instant, format: TimeFormat): StatusText {
  const weekday = formatShortWeekday(toLocalDate(coveredUntil, format.utcOffsets));
  return {
    title: `Alerts covered until ${weekday} ${formatTime(coveredUntil, format)}`,
    detail: 'Open the app before then to extend them.',
  };
}
