import type { LocationFailure } from '../domain/location-failure.ts';

export const LOCATING = 'Finding your city…';

export const LOCATION_FAILURE_TEXT: Record<LocationFailure, { title: string; detail: string }> = {
  denied: {
    title: 'Location permission was denied',
    detail: 'It is only used to find your nearest city. Allow it in system settings, or choose a city below.',
  },
  unavailable: {
    title: "Couldn't find your location",
    detail: 'Check that location services are on, or choose a city below.',
  },
  noCityNearby: { title: 'No supported city near you', detail: 'Search for the closest town instead.' },
};
