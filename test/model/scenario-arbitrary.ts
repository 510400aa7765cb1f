import * as fc from 'fast-check';
import { CITIES } from './model-weather.ts';

/** One to two days before the clocks change in Lisbon (March, October) or Wellington (April, September). */
const START_TIMES = ['2026-03-27T16:00Z', '2026-10-24T04:00Z', '2026-04-03T09:00Z', '2026-09-25T12:00Z'];

const rarelyTrue = fc.constantFrom(false, false, false, true);
const usuallyTrue = fc.constantFrom(true, true, true, false);
const threshold = fc.constantFrom(0, 50, 70, 85, 100);
const city = fc.constantFrom(...CITIES);

const weather = fc.record({
  maxDayCount: fc.constantFrom(7, 7, 3, 1),
  shiftMinutes: fc.integer({ min: -6, max: 6 }),
  skyIndexes: fc.array(fc.constantFrom(0, 0, 1, 1, 2, 3), { minLength: 1, maxLength: 3 }),
});

const SETTING_ARBITRARIES = {
  sunriseAlertOn: usuallyTrue,
  sunsetAlertOn: usuallyTrue,
  nightBeforeNoticeOn: usuallyTrue,
  sunriseThreshold: threshold,
  sunsetThreshold: threshold,
  alertMetric: fc.constantFrom('predictionScore', 'softLight', 'dramaticSky'),
  clockFormat: fc.constantFrom('24h', '12h'),
  savedCities: fc.subarray(CITIES),
};
const singleSetting = fc.oneof(
  ...Object.entries(SETTING_ARBITRARIES).map(([name, value]) => fc.record({ [name]: value })),
);

/** With `isResponseLate`, the requests in flight stay unanswered into the next step. */
function defineStep(name, weight, parameters = {}) {
  return {
    weight,
    arbitrary: fc.record({ name: fc.constant(name), isResponseLate: rarelyTrue, ...parameters }),
  };
}

const step = fc.oneof(
  defineStep('refreshManually', 6, { weather }),
  defineStep('setFetchFailure', 2, { reason: fc.constantFrom(null, null, null, 'offline', 'invalid') }),
  defineStep('selectCity', 2, { city }),
  defineStep('changeSettings', 4, { changes: singleSetting }),
  defineStep('showScreen', 1, { screen: fc.constantFrom('today', 'cities', 'history', 'settings') }),
  defineStep('clearCache', 3),
  defineStep('openApp', 3, { isNewProcess: fc.boolean() }),
  defineStep('runBackgroundTask', 2, { isNewProcess: fc.boolean(), weather }),
  defineStep('emitMinuteTick', 2),
  defineStep('setStorageWritable', 2, { isWritable: usuallyTrue }),
  defineStep('setSchedulerFailing', 2, { isFailing: rarelyTrue }),
  defineStep('advanceTime', 3, {
    minutes: fc.constantFrom(1, 29, 31, 200, 600, 1440, 4000),
    isDeliveryDelayed: rarelyTrue,
  }),
  defineStep('advanceToNextAlert', 6, {
    offsetMinutes: fc.integer({ min: -2, max: 3 }),
    isDeliveryDelayed: rarelyTrue,
  }),
);

export const scenarioArbitrary = fc.record({
  startTime: fc.constantFrom(...START_TIMES),
  weather,
  city,
  settings: fc.record(SETTING_ARBITRARIES),
  steps: fc.array(step, { maxLength: 50, size: 'max' }),
});
