/** A point matches a city up to and including this distance. */
export const MAX_MATCH_DISTANCE_KM = 50;
