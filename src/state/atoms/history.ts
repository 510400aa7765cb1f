import { atom } from 'jotai/vanilla';
import { buildHistoryRows } from '../../domain/forecast/history-rows.ts';
import type { FetchFailure } from '../../domain/ports.ts';
import { cityDateAtom } from './forecast.ts';
import { selectedCityAtom } from './settings.ts';
import { historyDaysAtom } from './stored.ts';

export type HistoryStatus = 'idle' | 'loading' | FetchFailure;

export const historyStatusByCityAtom = atom<Readonly<Record<string, HistoryStatus>>>({});

export const historyStatusAtom = atom((get) => {
  const city = get(selectedCityAtom);
  return (city && get(historyStatusByCityAtom)[city.id]) ?? 'idle';
});

export const historyRowsAtom = atom((get) => {
  const city = get(selectedCityAtom);
  const date = get(cityDateAtom);
  return city && date ? buildHistoryRows(city, get(historyDaysAtom), date) : [];
});
