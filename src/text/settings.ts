import { NIGHT_BEFORE_TIME_OF_DAY_MS } from '../domain/alerts/plan-alerts.ts';
import type { Metric } from '../domain/forecast/metric.ts';
import type { Permission } from '../domain/ports.ts';
import type { ClockFormat, DistanceUnit, TemperatureUnit } from '../domain/settings.ts';
import { BEST_VERDICT_MIN_SCORE, type SkyColorVerdict } from '../domain/sky-color/outlook.ts';
import type { EventKind } from '../domain/sun/sun-event.ts';
import { EVENT_LABELS } from './labels.ts';
import { formatWallTime } from './time.ts';

export const SETTINGS_TEXT = {
  thresholdPrefix: 'From',
  nightBeforeNotice: 'Night-before notice',
  nightBeforeBlocked: "Night-before notices can't reach you",
  nightBeforeBlockedDetail: 'They are turned off in system settings.',
  alertMetric: 'Alert me for',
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

export function formatAlertMetricDetail(metric: Metric): string {
  const detail = 'Also picks the best day and place.';
  return metric === 'skyColor'
    ? `${detail} Sky colour runs low: its best chance starts at ${BEST_VERDICT_MIN_SCORE}.`
    : detail;
}

export function formatNightBeforeDetail(clockFormat: ClockFormat): string {
  return `At ${formatWallTime(NIGHT_BEFORE_TIME_OF_DAY_MS, clockFormat)}, if sunrise meets its threshold`;
}

export const SKY_COLOR_BAND_LABELS: Record<SkyColorVerdict, string> = {
  best: 'Best',
  some: 'Some',
  little: 'Little',
  cloudless: 'Clear',
};
