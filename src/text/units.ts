import type { DistanceUnit, TemperatureUnit } from '../domain/settings.ts';

const KM_PER_MILE = 1.609344;

function convertKm(km: number, unit: DistanceUnit): number {
  return unit === 'km' ? km : km / KM_PER_MILE;
}

/** "23°C" or "73°F". */
export function formatTemperature(tempC: number, unit: TemperatureUnit): string {
  return `${Math.round(unit === 'C' ? tempC : (tempC * 9) / 5 + 32)}°${unit}`;
}

/** "16 km" or "6.2 mi": one decimal under 10, where it tells fog from mist. */
export function formatDistance(km: number, unit: DistanceUnit): string {
  const distance = convertKm(km, unit);
  return `${distance < 10 ? Math.round(distance * 10) / 10 : Math.round(distance)} ${unit}`;
}

/** "12 km/h" or "7 mph". */
export function formatSpeed(kph: number, unit: DistanceUnit): string {
  return `${Math.round(convertKm(kph, unit))} ${unit === 'km' ? 'km/h' : 'mph'}`;
}

export function formatPercent(percent: number): string {
  return `${Math.round(percent)}%`;
}
