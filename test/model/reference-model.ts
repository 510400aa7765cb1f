import { applyAlertRule, listQualifyingAlerts } from './alert-rule.ts';

function hasId(alerts, id) {
  return alerts.some((alert) => alert.id === id);
}

/** Returns `preferred`, and those of `others` whose id it lacks. */
function mergeById(preferred, others) {
  return [...preferred, ...others.filter(({ id }) => !hasId(preferred, id))];
}

/** What the app should know and what the system should hold. It imports nothing from the app. */
export class ReferenceModel {
  /** Replaced on each change and never mutated, so that `disk` can share it. */
  memory = { settings: {}, forecastsByCityId: {}, records: [] };
  disk = this.memory;
  pending = [];
  isStorageWritable = true;
  isSchedulerFailing = false;
  hasRebuildFailed = false;
  /** Alerts whose record was unsaved when the process ended. Only these may notify twice. */
  lostRecordIds = new Set();

  updateMemory(changes) {
    this.memory = { ...this.memory, ...changes };
    this.saveMemory();
  }

  saveMemory() {
    if (this.isStorageWritable) this.disk = this.memory;
  }

  restartProcess() {
    for (const { id, fireAt } of this.memory.records) {
      const isSaved = this.disk.records.some((record) => record.id === id && record.fireAt === fireAt);
      if (!isSaved) this.lostRecordIds.add(id);
    }
    this.memory = this.disk;
  }

  changeSettings(changes, now) {
    this.updateMemory({ settings: { ...this.memory.settings, ...changes } });
    this.rebuildAlerts(now);
  }

  clearCache() {
    this.updateMemory({ forecastsByCityId: {} });
  }

  handleMinuteTick(now) {
    if (this.hasRebuildFailed) this.rebuildAlerts(now);
    this.saveMemory();
  }

  /** `forecast` is null for a failed request. */
  receiveResponse({ city, forecast }, now) {
    if (forecast)
      this.updateMemory({ forecastsByCityId: { ...this.memory.forecastsByCityId, [city.id]: forecast } });
    if (city.id === this.memory.settings.selectedCityId) this.rebuildAlerts(now);
  }

  deliverDue(now) {
    this.pending = this.pending.filter(({ fireAt }) => fireAt > now);
  }

  getSelectedForecast() {
    return this.memory.forecastsByCityId[this.memory.settings.selectedCityId] ?? { events: [] };
  }

  /** The selected city's recorded events by key, each replaced by its cached version if there is one. */
  getKnownEvents() {
    const { records, settings } = this.memory;
    const recordedEvents = records
      .map(({ event }) => event)
      .filter(({ city }) => city.id === settings.selectedCityId);
    return new Map(
      [...recordedEvents, ...this.getSelectedForecast().events].map((event) => [event.key, event]),
    );
  }

  rebuildAlerts(now) {
    const eventsByKey = this.getKnownEvents();
    const { settings, records } = this.memory;
    const qualifying = listQualifyingAlerts(eventsByKey.values(), settings, now);
    const dueIds = records.filter(({ fireAt }) => fireAt <= now).map(({ id }) => id);
    const { scheduled, retained } = applyAlertRule({ qualifying, dueIds, pending: this.pending, now });

    const needsScheduler = scheduled.length > 0 || retained.length < this.pending.length;
    this.hasRebuildFailed = this.isSchedulerFailing && needsScheduler;
    if (!this.hasRebuildFailed) this.pending = [...scheduled, ...retained];

    const previous = records
      .filter(({ id }) => dueIds.includes(id) || hasId(this.pending, id) || hasId(scheduled, id))
      .map((record) => ({ ...record, event: eventsByKey.get(record.event.key) ?? record.event }));
    this.updateMemory({
      records: this.hasRebuildFailed ? mergeById(previous, scheduled) : mergeById(scheduled, previous),
    });
  }
}
