import { writeFileSync } from 'node:fs';
import { getCountryName } from './country-names.ts';
import { DESTINATIONS } from './destinations.ts';
import { encodeCityData } from './encode-city-data.ts';
import { applyEnglishNames } from './english-names.ts';
import { MultiMap } from './multi-map.ts';
import { createPlaceFinder } from './place-finder.ts';
import { readPlaces } from './read-places.ts';
import { selectPlaces } from './select-places.ts';

const CITIES_FILE = new URL('../../src/domain/cities/cities.generated.json', import.meta.url);
const COUNTRY_NAMES_FILE = new URL('../../src/text/country-names.generated.json', import.meta.url);

const places = applyEnglishNames(readPlaces());

const findPlace = createPlaceFinder(places);
const destinationNamesById = new MultiMap<string, string>();
for (const { name, reference } of DESTINATIONS) destinationNamesById.add(findPlace(reference).id, name);

const listedPlaces = selectPlaces(places, destinationNamesById);
const countryCodes = [...new Set(listedPlaces.map(({ country }) => country))].sort();
const countryNames = Object.fromEntries(countryCodes.map((code) => [code, getCountryName(code)]));

writeFileSync(CITIES_FILE, `${JSON.stringify(encodeCityData(listedPlaces))}\n`);
writeFileSync(COUNTRY_NAMES_FILE, `${JSON.stringify(countryNames)}\n`);
console.log(`Wrote ${listedPlaces.length} of ${places.length} places, in ${countryCodes.length} countries`);
