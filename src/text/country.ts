import type { City } from '../domain/cities/city.ts';
import { isSameName } from '../domain/cities/fold-name.ts';
import generatedNames from './country-names.generated.json' with { type: 'json' };

// Hermes does not implement Intl.DisplayNames.
const COUNTRY_NAMES: Record<string, string> = generatedNames;

/** The English name for an ISO 3166-1 alpha-2 code, or the code itself when it is unknown. */
export function formatCountry(code: string): string {
  return COUNTRY_NAMES[code] ?? code;
}

/** "Oregon, United States", or only the country when the region is empty or repeats either name. */
export function formatCityArea({ name, region, country }: Pick<City, 'name' | 'region' | 'country'>): string {
  const countryName = formatCountry(country);
  const isRegionRedundant = region === '' || isSameName(region, name) || isSameName(region, countryName);
  return isRegionRedundant ? countryName : `${region}, ${countryName}`;
}
