import type { DistanceUnit } from '../domain/settings.ts';
import type { TimeRange } from '../domain/time/instant.ts';
import type { CloudLayers } from '../domain/weather/event-weather.ts';
import { formatDirection } from './compass.ts';
import { formatTimeRange, type TimeFormat } from './time.ts';
import { formatDistance } from './units.ts';

export function listAxisLabels(azimuthDeg: number, unit: DistanceUnit): string[] {
  return ['You', formatDistance(200, unit), `${formatDistance(400, unit)} ${formatDirection(azimuthDeg)}`];
}

export function describeDiagram({ low, mid, high }: CloudLayers): string {
  return `Side view of the sky toward the sun. Cloud above you: low ${low}%, mid ${mid}%, high ${high}%.`;
}

export function formatColorPeak(peak: TimeRange, format: TimeFormat): string {
  return `Any colour should peak ${formatTimeRange(peak, format)}.`;
}
