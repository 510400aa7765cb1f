import * as fc from 'fast-check';
import { LIGHT_PATH_DISTANCES_KM } from '../../src/domain/sky-color/light-path.ts';

export const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

const toCloudLayers = ([low, mid, high]) => ({ low, mid, high });

/** A SkyColorInput from [low, mid, high] covers: `local` at 0 and 50 km, `sunward` beyond. */
export function buildSky({ local, sunward = [0, 0, 0], aod = 0.1, precipMm = 0 }) {
  const lightPath = LIGHT_PATH_DISTANCES_KM.map((distanceKm) => ({
    distanceKm,
    cloud: toCloudLayers(distanceKm <= 50 ? local : sunward),
  }));
  return { cloud: toCloudLayers(local), lightPath, aod, precipMm };
}

// Uniform values would score 0 almost every time, so small values are drawn more often.
const coverArbitrary = fc.oneof(fc.constant(0), fc.nat(15), fc.nat(100));
const amountArbitrary = fc.option(
  fc.oneof(fc.constant(0), fc.nat(15), fc.nat(300)).map((value) => value / 100),
);
const cloudArbitrary = fc.record({ low: coverArbitrary, mid: coverArbitrary, high: coverArbitrary });
const pointArbitraries = LIGHT_PATH_DISTANCES_KM.map((distanceKm) =>
  fc.option(
    cloudArbitrary.map((cloud) => ({ distanceKm, cloud })),
    { freq: 3 },
  ),
);

/** Any SkyColorInput, with any subset of the light path. */
export const skyArbitrary = fc.record({
  cloud: cloudArbitrary,
  lightPath: fc.tuple(...pointArbitraries).map((points) => points.filter((point) => point !== null)),
  aod: amountArbitrary,
  precipMm: amountArbitrary,
});
