import { expect, test, vi } from 'vitest';
import { openApp } from '../../../test/support/open-app.ts';
import { recordToasts } from '../../../test/support/read-app.ts';
import { TOASTS } from '../../text/toasts.ts';
import { needsExactAlarmsAtom } from '../atoms/alerts.ts';
import { settingsAtom } from '../atoms/stored.ts';
import { handleAppOpened } from '../lifecycle.ts';
import { changeSettings } from './change-settings.ts';
import { openSystemSettings, requestExactAlarms } from './notification-access.ts';

test('permission is requested when an alert is first switched on', async () => {
  const { app, store } = await openApp({ settings: { sunsetThreshold: 50, sunsetAlertOn: false } });
  expect(store.get(settingsAtom).notifPermission).toBe('unknown');
  await changeSettings(app, { sunsetAlertOn: true });
  expect(store.get(settingsAtom).notifPermission).toBe('granted');
});

async function openAndDeny() {
  const context = await openApp();
  context.scheduler.promptAnswer = 'denied';
  await changeSettings(context.app, { sunsetAlertOn: true });
  return context;
}

test('after a refusal the switch stays on and alerts are still scheduled', async () => {
  const { store, scheduler } = await openAndDeny();
  expect(store.get(settingsAtom)).toMatchObject({ sunsetAlertOn: true, notifPermission: 'denied' });
  expect(scheduler.listPending()).toHaveLength(2);
});

test('permission is read again on resume', async () => {
  const { app, store, scheduler } = await openAndDeny();
  scheduler.access.permission = 'granted';
  await handleAppOpened(app);
  expect(store.get(settingsAtom).notifPermission).toBe('granted');
});

test('allowing exact alarms removes the warning and schedules every alert again', async () => {
  const { app, store, scheduler } = await openApp({ settings: { sunsetAlertOn: true } });
  scheduler.access.hasExactAlarms = false;
  await handleAppOpened(app);
  const scheduleSpy = vi.spyOn(scheduler, 'scheduleNotification');

  await requestExactAlarms(app);

  expect(store.get(needsExactAlarmsAtom)).toBe(false);
  expect(scheduleSpy).toHaveBeenCalledTimes(2);
});

test('a failure to open system settings shows a toast', async () => {
  const { app, scheduler } = await openApp();
  const toasts = recordToasts(app);
  scheduler.openSystemSettings = () => Promise.reject(new Error('openSystemSettings failed'));
  await openSystemSettings(app);
  expect(toasts).toEqual([TOASTS.systemSettingsFailed]);
});

test('a refusal is remembered when the system later reports that it can ask again', async () => {
  const { app, store, scheduler } = await openAndDeny();
  scheduler.access.permission = 'unknown';
  await handleAppOpened(app);
  expect(store.get(settingsAtom).notifPermission).toBe('denied');
});
