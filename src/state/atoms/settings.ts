import { atom } from 'jotai/vanilla';
import { settingsAtom } from './stored.ts';

// One atom per field, so that a component re-renders only for the settings that it displays.
export const selectedCityAtom = atom((get) => get(settingsAtom).selectedCity);
export const hasSelectedCityAtom = atom((get) => get(selectedCityAtom) !== null);
export const savedCitiesAtom = atom((get) => get(settingsAtom).savedCities);
export const alertMetricAtom = atom((get) => get(settingsAtom).alertMetric);
export const tempUnitAtom = atom((get) => get(settingsAtom).tempUnit);
export const distUnitAtom = atom((get) => get(settingsAtom).distUnit);
export const clockFormatAtom = atom((get) => get(settingsAtom).clockFormat);
