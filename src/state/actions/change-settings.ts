import { isAnyAlertOn } from '../../domain/alerts/plan-alerts.ts';
import type { Settings } from '../../domain/settings.ts';
import type { App } from '../app.ts';
import { requestNotificationPermission } from './notification-access.ts';
import { rebuildAlerts } from './rebuild-alerts.ts';
import { saveSettings } from './save-settings.ts';

export async function changeSettings(app: App, changes: Partial<Settings>): Promise<void> {
  await Promise.all([saveSettings(app, changes), rebuildAlerts(app)]);
  if (isAnyAlertOn(changes)) await requestNotificationPermission(app);
}
