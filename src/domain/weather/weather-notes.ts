import type { EventForecast } from '../forecast/event-forecast.ts';

export type WeatherNote = 'fog' | 'mist' | 'rain' | 'wind' | 'frost';

interface CondensationLimits {
  maxDewPointSpreadC: number;
  maxWindKph: number;
}

// The wind limits are 2 and 4 m/s: more wind mixes the damp surface air with drier air above.
const FOG_LIMITS: CondensationLimits = { maxDewPointSpreadC: 1, maxWindKph: 7.2 };
const MIST_LIMITS: CondensationLimits = { maxDewPointSpreadC: 2.5, maxWindKph: 14.4 };
const FOG_VISIBILITY_KM = 1;
const CLEAR_NIGHT_MAX_CLOUD_PCT = 30;
const RAIN_MIN_CHANCE_PCT = 60;
const RAIN_MIN_PRECIP_MM = 0.5;
const STRONG_WIND_MIN_KPH = 39; // Beaufort force 6.
const FROST_MAX_TEMP_C = 0;

const MAGNUS_SLOPE = 17.625;
const MAGNUS_OFFSET_C = 243.04;

/** Most important first. A note whose inputs are unknown is left out. */
export function listWeatherNotes(event: EventForecast): WeatherNote[] {
  const hasRain = isRainLikely(event);
  // Rain also saturates the air and lowers visibility, which would otherwise read as fog or mist.
  const hasFog = !hasRain && isFogLikely(event);
  const hasMist = !hasRain && !hasFog && isDampCalmSunrise(event, MIST_LIMITS);

  const notes: WeatherNote[] = [];
  if (hasRain) notes.push('rain');
  if (hasFog) notes.push('fog');
  if (isAtLeast(event.details?.windKph, STRONG_WIND_MIN_KPH)) notes.push('wind');
  if (isAtMost(event.details?.tempC, FROST_MAX_TEMP_C)) notes.push('frost');
  if (hasMist) notes.push('mist');
  return notes;
}

function isRainLikely({ rainChancePct, details }: EventForecast): boolean {
  return isAtLeast(rainChancePct, RAIN_MIN_CHANCE_PCT) || isAtLeast(details?.precipMm, RAIN_MIN_PRECIP_MM);
}

function isFogLikely(event: EventForecast): boolean {
  if (event.visKm !== null && event.visKm < FOG_VISIBILITY_KM) return true;
  return (
    isDampCalmSunrise(event, FOG_LIMITS) && isAtMost(event.details?.priorCloudPct, CLEAR_NIGHT_MAX_CLOUD_PCT)
  );
}

/** Ground fog and mist form as the ground cools overnight, so a damp sunset does not qualify. */
function isDampCalmSunrise(
  { kind, humidityPct, details }: EventForecast,
  limits: CondensationLimits,
): boolean {
  if (kind !== 'sunrise' || humidityPct === null || details === null || details.tempC === null) return false;
  const spreadC = details.tempC - computeDewPoint(details.tempC, humidityPct);
  return spreadC <= limits.maxDewPointSpreadC && isAtMost(details.windKph, limits.maxWindKph);
}

/** The Magnus formula, in °C. */
function computeDewPoint(tempC: number, humidityPct: number): number {
  const gamma = Math.log(humidityPct / 100) + (MAGNUS_SLOPE * tempC) / (MAGNUS_OFFSET_C + tempC);
  return MAGNUS_OFFSET_C / (MAGNUS_SLOPE / gamma - 1);
}

function isAtLeast(value: number | null | undefined, minimum: number): boolean {
  return typeof value === 'number' && value >= minimum;
}

function isAtMost(value: number | null | undefined, maximum: number): boolean {
  return typeof value === 'number' && value <= maximum;
}
