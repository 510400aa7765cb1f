import { atom } from 'jotai/vanilla';
import type { ScheduledAlert } from '../../domain/alerts/scheduled-alert.ts';
import { DEFAULT_SETTINGS } from '../../domain/settings.ts';
import type { ForecastSnapshot } from '../../domain/weather/forecast-snapshot.ts';
import type { HistoryDay } from '../../domain/weather/history-day.ts';

// loadState fills these atoms from storage, and saveState writes their changes back.
export const settingsAtom = atom(DEFAULT_SETTINGS);
export const alertRecordsAtom = atom<readonly ScheduledAlert[]>([]);
export const snapshotsAtom = atom<readonly ForecastSnapshot[]>([]);
export const historyDaysAtom = atom<readonly HistoryDay[]>([]);

export const isLoadedAtom = atom(false);
