import { getDistance } from 'geolib';
import { compareByPopulation, isCapital, type ListedPlace, type Place } from './place.ts';
import { SpatialIndex } from './spatial-index.ts';

const MIN_CITY_POPULATION = 15_000;
const MAX_GAP_M = 15_000;
const MIN_METROPOLIS_POPULATION = 500_000;
const MIN_METROPOLIS_TO_DISTRICT_RATIO = 3;
const RADIUS_AT_ONE_MILLION_M = 5_000;
const MAX_METROPOLIS_RADIUS_M = 12_000;

/** GeoNames marks only some districts as such: Manhattan and Westminster have other feature codes. */
function isMarkedAsDistrict(place: Place): boolean {
  return place.featureCode === 'PPLX';
}

/** The radius of a city whose area is proportional to its population. */
function estimateRadiusM({ population }: Place): number {
  return Math.min(MAX_METROPOLIS_RADIUS_M, RADIUS_AT_ONE_MILLION_M * Math.sqrt(population / 1_000_000));
}

function isDistrictOf(place: ListedPlace, metropolis: Place): boolean {
  return (
    !isCapital(place) &&
    place.destinationNames.length === 0 &&
    place.country === metropolis.country &&
    place.timeZone === metropolis.timeZone &&
    metropolis.population >= MIN_METROPOLIS_POPULATION &&
    metropolis.population >= MIN_METROPOLIS_TO_DISTRICT_RATIO * place.population &&
    getDistance(place, metropolis) <= estimateRadiusM(metropolis)
  );
}

/** Returns the `places` that are not districts, and adds each other one to its metropolis's `districts`. */
function foldDistricts(places: readonly ListedPlace[]): ListedPlace[] {
  const cities: ListedPlace[] = [];
  const cityIndex = new SpatialIndex<ListedPlace>();
  for (const place of places) {
    const metropolis = cityIndex
      .findWithin(place, MAX_METROPOLIS_RADIUS_M)
      .find((city) => isDistrictOf(place, city));
    if (metropolis) {
      metropolis.districts.push(place);
    } else if (!isMarkedAsDistrict(place)) {
      cities.push(place);
      cityIndex.add(place);
    }
  }
  return cities;
}

/** Selects each village that has no city or previously selected village within MAX_GAP_M. */
function selectGapFillers(villages: readonly ListedPlace[], cities: readonly ListedPlace[]): ListedPlace[] {
  const gapFillers: ListedPlace[] = [];
  const selectedIndex = new SpatialIndex(cities);
  for (const village of villages) {
    if (isMarkedAsDistrict(village) || selectedIndex.findWithin(village, MAX_GAP_M).length > 0) continue;
    gapFillers.push(village);
    selectedIndex.add(village);
  }
  return gapFillers;
}

/** The backend identifies a city by its coordinates, so the first of `places` at a point absorbs the rest. */
function mergeCoincidentPlaces(places: readonly ListedPlace[]): ListedPlace[] {
  const placesByPoint = new Map<string, ListedPlace>();
  for (const place of places) {
    const point = `${place.lat},${place.lon}`;
    const firstPlace = placesByPoint.get(point);
    if (firstPlace) firstPlace.districts.push(place, ...place.districts);
    else placesByPoint.set(point, place);
  }
  return [...placesByPoint.values()];
}

/** A hundredth of a degree is at most 1.1 km, or 2.4 s of sun time. */
function roundCoordinates(place: ListedPlace): ListedPlace {
  return { ...place, lat: Math.round(place.lat * 100) / 100, lon: Math.round(place.lon * 100) / 100 };
}

/** Selects the listed places, largest first. Every place in `destinationNamesById` is kept. */
export function selectPlaces(
  places: readonly Place[],
  destinationNamesById: ReadonlyMap<string, string[]>,
): ListedPlace[] {
  const candidates = places
    .map((place): ListedPlace => ({
      ...place,
      districts: [],
      destinationNames: destinationNamesById.get(place.id) ?? [],
    }))
    .sort(compareByPopulation);
  const isCity = (place: Place): boolean => isCapital(place) || place.population >= MIN_CITY_POPULATION;

  const cities = foldDistricts(candidates.filter(isCity));
  const villages = candidates.filter((place) => !isCity(place));
  const gapFillers = selectGapFillers(villages, cities);
  const destinationPlaces = candidates.filter(({ id }) => destinationNamesById.has(id));

  const selectedPlaces = [...new Set([...cities, ...gapFillers, ...destinationPlaces])];
  return mergeCoincidentPlaces(selectedPlaces.sort(compareByPopulation).map(roundCoordinates));
}
