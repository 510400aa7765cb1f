import { getFocus } from '../../src/domain/forecast/focus.ts';
import type { App } from '../../src/state/app.ts';
import { cityForecastAtom } from '../../src/state/atoms/forecast.ts';
import { nowAtom } from '../../src/state/atoms/now.ts';
import { toastAtom } from '../../src/state/atoms/toast.ts';
import { formatSlotName } from '../../src/text/event-name.ts';
import { formatTime } from '../../src/text/time.ts';
import { formatWindow } from '../../src/text/today.ts';
import type { InMemoryScheduler } from '../fakes/in-memory-scheduler.ts';

/** The values that Today derives from the store. */
export function readToday({ store }: App) {
  const forecast = store.get(cityForecastAtom);
  const format = { utcOffsets: forecast.utcOffsets, clockFormat: '24h' } as const;
  const { primary, secondary } = getFocus(forecast, store.get(nowAtom));
  const readCard = (slot) => ({
    name: formatSlotName(slot, forecast),
    time: slot.event && formatTime(slot.event.time, format),
    window: slot.event && formatWindow(slot.event, format),
    score: slot.event && slot.event.predictionScore,
    cloudPct: slot.event && slot.event.cloudPct,
  });
  return {
    cityId: forecast.city.id,
    date: forecast.days[0].date,
    tempC: forecast.snapshot?.currentTempC ?? null,
    primary: readCard(primary),
    secondary: readCard(secondary),
  };
}

/** The fire times of the pending notifications, earliest first, as "2026-05-03T18:30Z". */
export function listFireTimes(scheduler: InMemoryScheduler): string[] {
  return scheduler.listPending().map(({ fireAt }) => new Date(fireAt).toISOString().replace(':00.000', ''));
}

export function listAlertCityIds(scheduler: InMemoryScheduler): string[] {
  return [...new Set(scheduler.listPending().map(({ id }) => id.split(':')[0]))];
}

/** Returns an array that receives the message of each later toast. */
export function recordToasts({ store }: App): string[] {
  const messages = [];
  store.sub(toastAtom, () => messages.push(store.get(toastAtom).message));
  return messages;
}
