/** Why the device position was not matched to a city. */
export type LocationFailure = 'denied' | 'unavailable' | 'noCityNearby';
