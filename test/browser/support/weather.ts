import { SCORE_82 } from '../../support/responses.ts';
import { buildSky } from '../../support/sky-color-input.ts';

/** Prediction 7 + 1.2 + 18 = 26, Soft Light 95, Dramatic Sky 11, Moody Street 61, photography 61. */
const SCORE_26 = { cloudPct: 88, visKm: 0.8, rainChancePct: 10, humidityPct: 95 };

/** Each day has a foggy sunrise that scores 26 and a sunset that scores 82. */
export const DEFAULT_WEATHER = {
  sunrise: '07:26 AM',
  sunset: '07:33 PM',
  morningConditions: SCORE_26,
  conditions: SCORE_82,
  current: { temp_c: 23, cloud: 31, vis_km: 16 },
};

export const POLAR_WEATHER = { sunrise: 'No sunrise', sunset: 'No sunset' };

function buildDetails(sky) {
  const { cloud, lightPath, aod, precipMm } = buildSky(sky);
  return {
    temp_c: 20,
    wind_kph: 16,
    precip_mm: precipMm,
    aod,
    cloud,
    light_path: lightPath.map((point) => ({ distance_km: point.distanceKm, cloud: point.cloud })),
  };
}

export const LIT_CIRRUS = buildDetails({ local: [0, 0, 60] });
export const SHADED_CIRRUS = buildDetails({ local: [0, 0, 60], sunward: [100, 100, 0] });
export const LOW_STRATUS = buildDetails({ local: [45, 0, 0] });
export const CLOUDLESS = buildDetails({ local: [0, 0, 0] });
