import { atom } from 'jotai/vanilla';
import type { LocationFailure } from '../../domain/location-failure.ts';
import { buildCityForecast, getCityDate } from '../../domain/forecast/city-forecast.ts';
import { compareCities } from '../../domain/forecast/comparison.ts';
import { findSnapshot } from '../../domain/weather/forecast-snapshot.ts';
import type { CityCatalog } from '../city-catalog.ts';
import { nowAtom, quarterHourAtom } from './now.ts';
import { alertMetricAtom, savedCitiesAtom, selectedCityAtom } from './settings.ts';
import { snapshotsAtom } from './stored.ts';

export const cityCatalogAtom = atom<CityCatalog | 'loading' | 'failed'>('loading');

export const locationStatusAtom = atom<'idle' | 'locating' | LocationFailure>('idle');

const savedForecastsAtom = atom((get) =>
  get(savedCitiesAtom).map((city) => {
    const snapshot = findSnapshot(get(snapshotsAtom), city.id);
    return buildCityForecast(city, snapshot, getCityDate(city, snapshot, get(quarterHourAtom)));
  }),
);

export const comparisonAtom = atom((get) =>
  compareCities(get(savedForecastsAtom), get(alertMetricAtom), get(nowAtom)),
);

/** The selected city, unless it is already listed among the saved ones. */
export const unsavedSelectedCityAtom = atom((get) => {
  const city = get(selectedCityAtom);
  return get(savedCitiesAtom).some(({ id }) => id === city?.id) ? null : city;
});
