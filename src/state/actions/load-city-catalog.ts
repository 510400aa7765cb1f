import type { App } from '../app.ts';
import { cityCatalogAtom } from '../atoms/cities.ts';
import { importCityCatalog, type CityCatalog } from '../city-catalog.ts';

export async function loadCityCatalog({ store }: App): Promise<CityCatalog | null> {
  if (store.get(cityCatalogAtom) === 'failed') store.set(cityCatalogAtom, 'loading');
  const catalog = await importCityCatalog();
  store.set(cityCatalogAtom, catalog ?? 'failed');
  return catalog;
}
