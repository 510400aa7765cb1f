export type CityCatalog = typeof import('../domain/cities/city-catalog.ts');

/** The city list is several megabytes, so it is loaded on first use. On the web this can fail offline. */
export function importCityCatalog(): Promise<CityCatalog | null> {
  return import('../domain/cities/city-catalog.ts').catch(() => null);
}
