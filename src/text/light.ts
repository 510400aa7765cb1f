import type { EventKey } from '../domain/forecast/focus.ts';
import type { DistanceUnit, TemperatureUnit } from '../domain/settings.ts';
import { LIGHT_PERIODS, type LightPeriod, type LightTimeline } from '../domain/sun/light-timeline.ts';
import type { EventKind } from '../domain/sun/sun-event.ts';
import type { TimeRange } from '../domain/time/instant.ts';
import type { LocalDate } from '../domain/time/local-date.ts';
import type { EventDetails } from '../domain/weather/event-weather.ts';
import { formatBearing } from './compass.ts';
import { formatRelativeDay } from './date.ts';
import { formatTimeRange, type TimeFormat } from './time.ts';
import { formatSpeed, formatTemperature } from './units.ts';

const LIGHT_TITLES: Record<EventKind, string> = { sunrise: 'Morning light', sunset: 'Evening light' };

export const LIGHT_PERIOD_LABELS: Record<LightPeriod, string> = {
  window: 'Window',
  golden: 'Golden hour',
  blue: 'Blue hour',
};

export const NO_LIGHT_PERIODS = 'No golden or blue hour: the sun stays far from the horizon.';

/** Names the day unless it is today, because the focus card is out of view here. */
export function formatLightTitle({ date, kind }: EventKey, today: LocalDate): string {
  return date > today ? `${LIGHT_TITLES[kind]} ${formatRelativeDay(date, today)}` : LIGHT_TITLES[kind];
}

export function formatLightPeriod(range: TimeRange | null, format: TimeFormat): string {
  return range ? formatTimeRange(range, format) : 'None';
}

export function describeLightTimeline(timeline: LightTimeline, format: TimeFormat): string {
  const periods = LIGHT_PERIODS.map(
    (period) => `${LIGHT_PERIOD_LABELS[period]} ${formatLightPeriod(timeline[period], format)}`,
  );
  return `Light timeline: ${periods.join(', ')}`;
}

export function formatEventBearing(kind: EventKind, azimuthDeg: number): string {
  return `${kind === 'sunrise' ? 'Rises' : 'Sets'} at ${formatBearing(azimuthDeg)}`;
}

/** "At sunset: 18°C, wind 12 km/h". Null when neither value is known. */
export function formatEventWeather(
  kind: EventKind,
  { tempC, windKph }: EventDetails,
  tempUnit: TemperatureUnit,
  distUnit: DistanceUnit,
): string | null {
  const parts = [
    tempC !== null && formatTemperature(tempC, tempUnit),
    windKph !== null && `wind ${formatSpeed(windKph, distUnit)}`,
  ].filter(Boolean);
  return parts.length > 0 ? `At ${kind}: ${parts.join(', ')}` : null;
}
