import { DAY_MS, SECOND_MS, type Instant } from '../time/instant.ts';
import type { ScheduledAlert } from './scheduled-alert.ts';

/** Replacing an alert that is about to fire could deliver both the old and the new one. */
const IMMINENT_MS = 5 * SECOND_MS;
const RECORD_RETENTION_MS = DAY_MS;

interface AlertState {
  planned: readonly ScheduledAlert[];
  /** The alerts that earlier rebuilds handed to the system. */
  records: readonly ScheduledAlert[];
  /** The ids that the system has not delivered yet. */
  pendingIds: readonly string[];
  now: Instant;
}

export interface AlertChanges {
  /** Includes unchanged alerts, because Android still lists an alert after a force-stop drops its alarm. */
  alertsToSchedule: ScheduledAlert[];
  idsToCancel: string[];
  nextRecords: ScheduledAlert[];
}

/**
 * An id whose recorded fire time has passed is never scheduled again, so no event notifies twice.
 * A planned id is never cancelled, so an overdue alert that the system is delaying still arrives.
 */
export function reconcileAlerts({ planned, records, pendingIds, now }: AlertState): AlertChanges {
  const plannedIds = new Set(planned.map((alert) => alert.id));
  const isStillPending = ({ id }: ScheduledAlert): boolean => plannedIds.has(id) && pendingIds.includes(id);
  const isDue = (record: ScheduledAlert): boolean =>
    record.fireAt <= now + (isStillPending(record) ? IMMINENT_MS : 0);

  const dueIds = new Set(records.filter(isDue).map((record) => record.id));
  const alertsToSchedule = planned.filter((alert) => alert.fireAt > now && !dueIds.has(alert.id));
  const scheduledIds = new Set(alertsToSchedule.map((alert) => alert.id));

  const retainedRecords = records
    .filter((record) => !scheduledIds.has(record.id) && now < record.time + RECORD_RETENTION_MS)
    .filter((record) => isDue(record) || isStillPending(record));

  return {
    alertsToSchedule,
    idsToCancel: pendingIds.filter((id) => !plannedIds.has(id)),
    nextRecords: [...retainedRecords, ...alertsToSchedule],
  };
}

/** After a failed schedule or cancel call the system still holds the previous alert, so its record stays. */
export function revertFailedRecords(
  nextRecords: readonly ScheduledAlert[],
  previousRecords: readonly ScheduledAlert[],
  failedIds: readonly string[],
): ScheduledAlert[] {
  const revertedRecords = previousRecords.filter(({ id }) => failedIds.includes(id));
  const revertedIds = new Set(revertedRecords.map(({ id }) => id));
  return [...nextRecords.filter(({ id }) => !revertedIds.has(id)), ...revertedRecords];
}
