import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';
import type { CityMatch } from '../../domain/cities/city-match.ts';
import type { City } from '../../domain/cities/city.ts';
import { loadCityCatalog } from '../../state/actions/load-city-catalog.ts';
import { cityCatalogAtom, unsavedSelectedCityAtom } from '../../state/atoms/cities.ts';
import { useApp } from '../shell/app-provider.tsx';

const PAGE_SIZE = 25;

/** Lists the search results for `query`, or all cities when it is empty, one page at a time. */
export function useCityMatches(query: string): { matches: CityMatch[]; loadMore: () => void } {
  const app = useApp();
  const catalog = useAtomValue(cityCatalogAtom);
  const pinnedCity = useAtomValue(unsavedSelectedCityAtom);
  const [page, setPage] = useState({ query, limit: PAGE_SIZE });
  useEffect(() => void loadCityCatalog(app), [app]);

  const limit = page.query === query ? page.limit : PAGE_SIZE;
  const loadMore = (): void => setPage({ query, limit: limit + PAGE_SIZE });
  if (typeof catalog === 'string') return { matches: [], loadMore };

  const matches =
    query === '' ? pinCity(catalog.listLargestCities(limit), pinnedCity) : catalog.searchCities(query, limit);
  return { matches, loadMore };
}

function pinCity(cities: readonly City[], pinnedCity: City | null): CityMatch[] {
  const orderedCities = pinnedCity
    ? [pinnedCity, ...cities.filter(({ id }) => id !== pinnedCity.id)]
    : cities;
  return orderedCities.map((city) => ({ city, destination: null }));
}
