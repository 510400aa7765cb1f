import type { Permission } from '../domain/ports.ts';
import type { ClockFormat, DistanceUnit, TemperatureUnit } from '../domain/settings.ts';
import type { SkyColorVerdict } from '../domain/sky-color/outlook.ts';
import type { EventKind } from '../domain/sun/sun-event.ts';
import { EVENT_LABELS } from './labels.ts';

export const SETTINGS_TEXT = {
  thresholdPrefix: 'From',
  nightBeforeNotice: 'Night-before notice',
  alertMetric: 'Alert me for',
  alertMetricDetail: 'Also picks the best day and place',
  systemSettings: 'System settings',
  lateAlerts: 'Alerts can be late',
  lateAlertsDetail: 'Android may hold them for an hour or more unless you allow alarms and reminders.',
  allowExactAlarms: 'Allow exact alarms',
  testAlert: 'Send a test alert',
  testAlertDetail: 'Check that it reaches you with the phone locked',
  temperature: 'Temperature',
  distance: 'Distance',
  clock: 'Clock',
  clearCache: 'Clear cached data',
  clearCacheDetail: 'Keeps your cities and settings',
  about: 'About',
  privacy: 'No account, no data collected.',
  derivedData: 'Scores are derived from these sources:',
};

export const TEMPERATURE_UNIT_LABELS: Record<TemperatureUnit, string> = { C: '°C', F: '°F' };
export const DISTANCE_UNIT_LABELS: Record<DistanceUnit, string> = { km: 'km', mi: 'mi' };
export const CLOCK_FORMAT_LABELS: Record<ClockFormat, string> = { '24h': '24-hour', '12h': '12-hour' };

export const PERMISSION_TEXT: Record<Permission, { title: string; detail: string }> = {
  granted: { title: 'Notifications on', detail: 'Alerts arrive 1 hour before' },
  denied: { title: 'Notifications off', detail: 'Allow them to get alerts' },
  unknown: { title: 'Notifications not set up', detail: 'Asked with your first alert' },
};

export function formatAlertSwitchLabel(kind: EventKind): string {
  return `${EVENT_LABELS[kind]} alert`;
}

export function formatThresholdLabel(kind: EventKind): string {
  return `${EVENT_LABELS[kind]} threshold`;
}

export function formatNightBeforeDetail(clockFormat: ClockFormat): string {
  return `At ${clockFormat === '24h' ? '21:00' : '9:00 PM'}, if sunrise meets its threshold`;
}

export const SKY_COLOR_BAND_LABELS: Record<SkyColorVerdict, string> = {
  best: 'Best',
  some: 'Some',
  little: 'Little',
  cloudless: 'Clear',
};
