import { TOASTS } from '../../text/toasts.ts';
import type { App } from '../app.ts';
import { hasExactAlarmsAtom, isNightBeforeBlockedAtom } from '../atoms/alerts.ts';
import { settingsAtom } from '../atoms/stored.ts';
import { rebuildAlerts } from './rebuild-alerts.ts';
import { saveSettings } from './save-settings.ts';
import { showToast } from './show-toast.ts';

/** Re-reads what the user may have changed in system settings. A failed read keeps the last values. */
export async function syncNotificationAccess(app: App): Promise<void> {
  const access = await app.ports.scheduler.getAccess().catch(() => null);
  if (!access) return;
  app.store.set(hasExactAlarmsAtom, access.hasExactAlarms);
  app.store.set(isNightBeforeBlockedAtom, access.isNightBeforeBlocked);

  // Android 13+ reports one refusal in the same way as never having been asked.
  const { notifPermission } = app.store.get(settingsAtom);
  const wasAsked = notifPermission !== 'unknown';
  const permission = access.permission === 'unknown' && wasAsked ? 'denied' : access.permission;
  if (permission !== notifPermission) await saveSettings(app, { notifPermission: permission });
}

export async function requestNotificationPermission(app: App): Promise<void> {
  if (app.store.get(settingsAtom).notifPermission === 'granted') return;
  await completeAccessRequest(app, app.ports.scheduler.requestPermission());
}

export function requestExactAlarms(app: App): Promise<void> {
  return completeAccessRequest(app, app.ports.scheduler.requestExactAlarms());
}

export function openSystemSettings(app: App): Promise<void> {
  return completeAccessRequest(app, app.ports.scheduler.openSystemSettings());
}

/** Rebuilds afterwards, because the access in force when an alert is scheduled decides how it is delivered. */
async function completeAccessRequest(app: App, request: Promise<void>): Promise<void> {
  await request.catch(() => showToast(app, TOASTS.systemSettingsFailed));
  await syncNotificationAccess(app);
  await rebuildAlerts(app);
}
