import { createReplayGenerator } from './open-meteo-replay.ts';

const HOUR_MS = 3_600_000;

/**
 * The scores of an event at `eventTime` while `fileName` is replayed. It shares no code with the app: each
 * formula is multiplied out to one fraction of integers.
 */
export function computeExpectedScores(fileName, eventTime) {
  const getValue = createReplayGenerator(fileName);
  const nearestHour = Math.floor((eventTime + HOUR_MS / 2) / HOUR_MS) * HOUR_MS;
  const cloud = getValue('cloud_cover', nearestHour);
  const rain = getValue('precipitation_probability', nearestHour);
  const humidity = getValue('relative_humidity_2m', nearestHour);
  const visibilityM = Math.min(getValue('visibility', nearestHour), 20_000);
  const cloudFit = Math.max(0, 100 - 2 * Math.abs(cloud - 45));

  return {
    predictionScore: roundHalfUp(1000 * cloudFit + 3 * visibilityM + 400 * (100 - rain), 2000),
    dramaticSky: roundHalfUp(1400 * cloudFit + 3 * visibilityM, 2000),
    softLight: roundHalfUp(70 * Math.min(cloud, 90) + 27 * (100 - rain), 90),
    moodyStreet: roundHalfUp(800 * rain + 600 * humidity + 3 * (20_000 - visibilityM), 2000),
  };
}

function roundHalfUp(numerator, denominator) {
  return Math.floor((2 * numerator + denominator) / (2 * denominator));
}
