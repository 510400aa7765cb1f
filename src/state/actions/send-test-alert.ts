import { SECOND_MS } from '../../domain/time/instant.ts';
import { TEST_NOTIFICATION_TEXT } from '../../text/notification.ts';
import { TOASTS } from '../../text/toasts.ts';
import type { App } from '../app.ts';
import { settingsAtom } from '../atoms/stored.ts';
import { requestNotificationPermission } from './notification-access.ts';
import { TEST_ALERT_ID } from './rebuild-alerts.ts';
import { showToast } from './show-toast.ts';

/** Long enough to lock the phone, which is the state that a real alert must reach. */
const TEST_ALERT_DELAY_MS = 10 * SECOND_MS;

export async function sendTestAlert(app: App): Promise<void> {
  await requestNotificationPermission(app);
  if (app.store.get(settingsAtom).notifPermission !== 'granted') {
    showToast(app, TOASTS.testAlertNotPermitted);
    return;
  }

  const { scheduler, clock } = app.ports;
  const fireAt = clock.now() + TEST_ALERT_DELAY_MS;
  try {
    await scheduler.scheduleNotification({
      id: TEST_ALERT_ID,
      channel: 'event',
      fireAt,
      ...TEST_NOTIFICATION_TEXT,
    });
    showToast(app, TOASTS.testAlertSent);
  } catch {
    showToast(app, TOASTS.testAlertFailed);
  }
}
