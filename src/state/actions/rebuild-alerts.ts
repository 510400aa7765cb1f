import { listAlertEvents, updateRecordedEvents } from '../../domain/alerts/alert-events.ts';
import { isAnyAlertOn, planAlerts } from '../../domain/alerts/plan-alerts.ts';
import { reconcileAlerts, revertFailedRecords } from '../../domain/alerts/reconcile-alerts.ts';
import type { ScheduledAlert } from '../../domain/alerts/scheduled-alert.ts';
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
  const events = listAlertEvents(city, store.get(snapshotAtom), store.get(alertRecordsAtom));
  const records = updateRecordedEvents(store.get(alertRecordsAtom), events);
  const planned = planAlerts(events, settings, now);
  const { alertsToSchedule, idsToCancel, nextRecords } = reconcileAlerts({
    planned,
    records,
    pendingIds,
    now,
  });

  const failedIds: string[] = [];
  await Promise.all([
    saveAlertRecords(app, nextRecords),
    ...idsToCancel.map((id) => scheduler.cancelNotification(id).catch(() => failedIds.push(id))),
    ...alertsToSchedule.map((alert) =>
      scheduler
        .scheduleNotification({
          id: alert.id,
          channel: alert.channel,
          fireAt: alert.fireAt,
          ...formatNotification(alert, city.name, settings.clockFormat),
        })
        .catch(() => failedIds.push(alert.id)),
    ),
  ]);
  const succeeded = failedIds.length === 0;
  store.set(lastRebuildAtom, { rebuiltAt: now, succeeded });
  if (!succeeded) await saveAlertRecords(app, revertFailedRecords(nextRecords, records, failedIds));

  // The system may refuse background work. The coverage shown in Settings never assumes a run.
  await backgroundTask.setRegistered(isAnyAlertOn(settings)).catch(() => undefined);
}

async function saveAlertRecords(app: App, records: readonly ScheduledAlert[]): Promise<void> {
  // saveState compares by reference, so equal records keep their array and cause no write.
  const hasChanged = JSON.stringify(records) !== JSON.stringify(app.store.get(alertRecordsAtom));
  if (hasChanged) app.store.set(alertRecordsAtom, records);
  await saveState(app);
}

/** Assumes that every recorded alert is pending when the system's list is unavailable. */
async function readPendingIds({ ports, store }: App): Promise<string[]> {
  const ids = await ports.scheduler
    .getPendingIds()
    .catch(() => store.get(alertRecordsAtom).map(({ id }) => id));
  return ids.filter((id) => id !== TEST_ALERT_ID);
}
