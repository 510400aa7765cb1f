import { atom } from 'jotai/vanilla';
import { getAlertStatus, type AlertStatus, type RebuildResult } from '../../domain/alerts/alert-status.ts';
import { isAnyAlertOn } from '../../domain/alerts/plan-alerts.ts';
import { cityForecastAtom } from './forecast.ts';
import { nowAtom } from './now.ts';
import { alertRecordsAtom, settingsAtom } from './stored.ts';

export const areAlertsSupportedAtom = atom(true);
export const hasExactAlarmsAtom = atom(true);
export const isNightBeforeBlockedAtom = atom(false);
export const lastRebuildAtom = atom<RebuildResult | null>(null);

export const needsExactAlarmsAtom = atom(
  (get) => !get(hasExactAlarmsAtom) && isAnyAlertOn(get(settingsAtom)),
);

export const alertStatusAtom = atom((get): AlertStatus => {
  const forecast = get(cityForecastAtom);
  if (!get(areAlertsSupportedAtom)) return { type: 'inactive', reason: 'unsupported' };
  if (!forecast) return { type: 'inactive', reason: 'noForecast' };
  return getAlertStatus({
    forecast,
    settings: get(settingsAtom),
    records: get(alertRecordsAtom),
    lastRebuild: get(lastRebuildAtom),
    now: get(nowAtom),
  });
});
