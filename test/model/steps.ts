// Each step starts a real action and tells the model. None awaits its action, whose response may be held.
import { MINUTE_MS } from '../../src/domain/time/instant.ts';
import { changeSettings } from '../../src/state/actions/change-settings.ts';
import { clearCache } from '../../src/state/actions/clear-cache.ts';
import { handleScreenShown } from '../../src/state/actions/handle-screen-shown.ts';
import { refreshWeather } from '../../src/state/actions/refresh-weather.ts';
import { selectCity } from '../../src/state/actions/select-city.ts';
import { handleAppOpened, handleMinuteTick, runBackgroundRefresh } from '../../src/state/lifecycle.ts';

export const STEPS = {
  refreshManually(simulation, { weather }) {
    simulation.weather = weather;
    void refreshWeather(simulation.app, 'manual');
  },

  setFetchFailure(simulation, { reason }) {
    simulation.fetchFailure = reason;
  },

  selectCity({ app, model, now }, { city }) {
    void selectCity(app, city);
    model.changeSettings({ selectedCityId: city.id, selectedCity: city }, now);
  },

  changeSettings({ app, model, now }, { changes }) {
    void changeSettings(app, changes);
    model.changeSettings(changes, now);
  },

  showScreen({ app }, { screen }) {
    void handleScreenShown(app, screen);
  },

  clearCache(simulation) {
    void clearCache(simulation.app);
    simulation.model.clearCache();
    simulation.inFlightResponses = [];
  },

  openApp(simulation, { isNewProcess }) {
    if (isNewProcess) simulation.startProcess();
    void handleAppOpened(simulation.app);
    simulation.model.rebuildAlerts(simulation.now);
  },

  runBackgroundTask(simulation, { isNewProcess, weather }) {
    if (isNewProcess) simulation.startProcess();
    simulation.weather = weather;
    void runBackgroundRefresh(simulation.app);
    simulation.model.rebuildAlerts(simulation.now);
  },

  emitMinuteTick({ app, model, now }) {
    void handleMinuteTick(app);
    model.handleMinuteTick(now);
  },

  setStorageWritable(simulation, { isWritable }) {
    simulation.ports.storage.isWritable = isWritable;
    simulation.model.isStorageWritable = isWritable;
    // The next tick retries the failed writes.
    STEPS.emitMinuteTick(simulation);
  },

  setSchedulerFailing({ ports, model }, { isFailing }) {
    ports.scheduler.isFailing = isFailing;
    model.isSchedulerFailing = isFailing;
  },

  advanceTime(simulation, { minutes, isDeliveryDelayed }) {
    simulation.advanceTime(minutes * MINUTE_MS, isDeliveryDelayed);
  },

  /** Doubled and lost alerts arise within minutes of a fire time, which a random duration rarely hits. */
  advanceToNextAlert(simulation, { offsetMinutes, isDeliveryDelayed }) {
    const delaysMs = simulation.model.pending
      .map(({ fireAt }) => fireAt + offsetMinutes * MINUTE_MS - simulation.now)
      .filter((delayMs) => delayMs > 0);
    if (delaysMs.length > 0) simulation.advanceTime(Math.min(...delaysMs), isDeliveryDelayed);
  },
};
