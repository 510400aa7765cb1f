import { listAlertEvents } from '../../domain/alerts/alert-events.ts';
import { isAnyAlertOn, planAlerts } from '../../domain/alerts/plan-alerts.ts';
import { MIN_SCHEDULING_DELAY_MS, reconcileAlerts } from '../../domain/alerts/reconcile-alerts.ts';
import { formatNotification } from '../../text/notification.ts';
import type { App } from '../app.ts';
import { lastRebuildAtom } from '../atoms/alerts.ts';
import { snapshotAtom } from '../atoms/forecast.ts';
import { alertRecordsAtom, settingsAtom } from '../atoms/stored.ts';
import { saveState } from '../storage/save-state.ts';

export const TEST_ALERT_ID = 'test';

/** Makes the system's pending alerts match the settings and the cached forecast. It needs no network. */
export async function rebuildAlerts(app: App): Promise<void> {
  if (app.ports.scheduler.isSupported) await app.alertQueue(() => runRebuild(app));
}

async function runRebuild(app: App): Promise<void> {
  const { store } = app;
  const { scheduler, backgroundTask, clock } = app.ports;
  const pendingIds = await readPendingIds(app);

  // State is read after the await, so that the plan reflects the latest city and settings.
  const settings = store.get(settingsAtom);
  const city = settings.selectedCity;
  if (!city) return;

  const now = clock.now();
  const records = store.get(alertRecordsAtom);
  const planned = planAlerts(listAlertEvents(city, store.get(snapshotAtom), records), settings, now);
  const { alertsToSchedule, idsToCancel, nextRecords } = reconcileAlerts({
    planned,
    records,
    pendingIds,
    now,
  });
  if (JSON.stringify(nextRecords) !== JSON.stringify(records)) store.set(alertRecordsAtom, nextRecords);

  const results = await Promise.allSettled([
    saveState(app),
    ...idsToCancel.map((id) => scheduler.cancelNotification(id)),
    ...alertsToSchedule.map((alert) =>
      scheduler.scheduleNotification({
        id: alert.id,
        channel: alert.channel,
        fireAt: Math.max(alert.fireAt, now + MIN_SCHEDULING_DELAY_MS),
        ...formatNotification(alert, city.name, settings.clockFormat),
      }),
    ),
  ]);
  store.set(lastRebuildAtom, {
    rebuiltAt: now,
    succeeded: results.every(({ status }) => status === 'fulfilled'),
  });

  // The system may refuse background work. The coverage shown in Settings never assumes a run.
  await backgroundTask.setRegistered(isAnyAlertOn(settings)).catch(() => undefined);
}

/** Assumes that every recorded alert is pending when the system's list is unavailable. */
async function readPendingIds({ ports, store }: App): Promise<string[]> {
  const ids = await ports.scheduler
    .getPendingIds()
    .catch(() => store.get(alertRecordsAtom).map(({ id }) => id));
  return ids.filter((id) => id !== TEST_ALERT_ID);
}
