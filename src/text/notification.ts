import type { ScheduledAlert } from '../domain/alerts/scheduled-alert.ts';
import type { NotificationRequest } from '../domain/ports.ts';
import type { ClockFormat } from '../domain/settings.ts';
import { toLocalDate } from '../domain/time/utc-offsets.ts';
import { formatEventName } from './event-name.ts';
import { EVENT_LABELS, METRIC_LABELS } from './labels.ts';
import { VERDICT_LABELS } from './sky-color.ts';
import { formatTime } from './time.ts';

type NotificationText = Pick<NotificationRequest, 'title' | 'body'>;

export const TEST_NOTIFICATION_TEXT: NotificationText = {
  title: 'Test alert',
  body: 'Sunrise and sunset alerts will arrive like this one.',
};

export function formatNotification(
  alert: ScheduledAlert,
  cityName: string,
  clockFormat: ClockFormat,
): NotificationText {
  const { kind, verdict, metric, utcOffsets } = alert;
  const time = formatTime(alert.time, { utcOffsets, clockFormat });
  const score = `${metric === 'predictionScore' ? 'score' : METRIC_LABELS[metric]} ${alert.score}`;
  const event =
    alert.channel === 'event'
      ? `${EVENT_LABELS[kind]} in 1 hour`
      : `${formatEventName(alert, toLocalDate(alert.fireAt, utcOffsets), utcOffsets)} at ${time}`;

  // The title has the clock time because "in 1 hour" is wrong once the notification is read late.
  const eventTime = `${EVENT_LABELS[kind]} ${time}`;
  return {
    title: verdict ? `${VERDICT_LABELS[verdict]} · ${eventTime}` : eventTime,
    body: `${event} in ${cityName} · ${score}`,
  };
}
