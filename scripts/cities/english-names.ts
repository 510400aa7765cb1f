import { createPlaceFinder, type PlaceReference } from './place-finder.ts';
import { renamePlace, type Place } from './place.ts';

/** Well-known cities whose GeoNames name is not the usual English one. Model-supplied. */
const ENGLISH_NAMES: Record<string, PlaceReference> = {
  Aarhus: ['Århus', 'DK'],
  Basra: ['Basrah', 'IQ'],
  Bruges: ['Brugge', 'BE'],
  Cologne: ['Köln', 'DE'],
  Fez: ['Fes', 'MA'],
  Ghent: ['Gent', 'BE'],
  Hanover: ['Hannover', 'DE'],
  Heraklion: ['Irákleion', 'GR'],
  'Kryvyi Rih': ['Kryvyy Rih', 'UA'],
  Lucerne: ['Luzern', 'CH'],
  Mecca: ['Makkah', 'SA'],
  Medina: ['Madinah', 'SA'],
  Montreal: ['Montréal', 'CA'],
  Mykolaiv: ['Mykolayiv', 'UA', 'Mykolaiv'],
  'Nizhny Novgorod': ['Nizhniy Novgorod', 'RU'],
  Patras: ['Pátra', 'GR'],
  'Quebec City': ['Québec', 'CA'],
  'Rostov-on-Don': ['Rostov-na-Donu', 'RU'],
  Seville: ['Sevilla', 'ES'],
  Thessaloniki: ['Thessaloníki', 'GR'],
  Ulaanbaatar: ['Ulan Bator', 'MN'],
  Zaporizhzhia: ['Zaporizhzhya', 'UA'],
  Zurich: ['Zürich', 'CH'],
};

/** Model-supplied. */
const ABBREVIATIONS: Record<string, PlaceReference> = {
  DC: ['Washington', 'US', 'District of Columbia'],
  LA: ['Los Angeles', 'US'],
  NYC: ['New York City', 'US'],
  SF: ['San Francisco', 'US'],
};

export function applyEnglishNames(places: readonly Place[]): Place[] {
  const findPlace = createPlaceFinder(places);
  const indexByPlace = (references: Record<string, PlaceReference>): Map<Place, string> =>
    new Map(Object.entries(references).map(([name, reference]) => [findPlace(reference), name]));
  const englishNames = indexByPlace(ENGLISH_NAMES);
  const abbreviations = indexByPlace(ABBREVIATIONS);

  return places.map((place) => {
    const abbreviation = abbreviations.get(place);
    if (abbreviation) return { ...place, primaryNames: [...place.primaryNames, abbreviation] };
    const englishName = englishNames.get(place);
    return englishName ? renamePlace(place, englishName) : place;
  });
}
