const displayNames = new Intl.DisplayNames('en-GB', { type: 'region', fallback: 'none' });

/** Shorter names than CLDR's, which has "Hong Kong SAR China" and "Congo - Kinshasa". */
const NAME_OVERRIDES: Record<string, string> = {
  CD: 'DR Congo',
  CG: 'Republic of the Congo',
  HK: 'Hong Kong',
  MM: 'Myanmar',
  MO: 'Macao',
};

/** Other names that narrow a search. Model-supplied. */
export const COUNTRY_ALIASES: Record<string, string[]> = {
  CD: ['Democratic Republic of the Congo', 'DRC'],
  CI: ['Ivory Coast'],
  CV: ['Cabo Verde'],
  CZ: ['Czech Republic'],
  GB: ['Great Britain'],
  MM: ['Burma'],
  NL: ['The Netherlands', 'Holland'],
  SZ: ['Swaziland'],
  TL: ['East Timor'],
  TR: ['Turkey'],
  US: ['United States of America', 'USA'],
};

export function getCountryName(code: string): string {
  const name = NAME_OVERRIDES[code] ?? displayNames.of(code);
  if (name === undefined) throw new Error(`Country code "${code}" has no English name`);
  return name.replace('&', 'and');
}
