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

export function applyEnglishNames(places: readonly Place[]): Place[] {
  const findPlace = createPlaceFinder(places);
  const namesByPlace = new Map(
    Object.entries(ENGLISH_NAMES).map(([name, reference]) => [findPlace(reference), name]),
  );
  return places.map((place) => {
    const englishName = namesByPlace.get(place);
    return englishName ? renamePlace(place, englishName) : place;
  });
}
