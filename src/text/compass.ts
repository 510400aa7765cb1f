const COMPASS_POINTS = [
  'N',
  'NNE',
  'NE',
  'ENE',
  'E',
  'ESE',
  'SE',
  'SSE',
  'S',
  'SSW',
  'SW',
  'WSW',
  'W',
  'WNW',
  'NW',
  'NNW',
];
const DIRECTIONS = ['north', 'east', 'south', 'west'];

function selectSector(sectors: readonly string[], azimuthDeg: number): string {
  return sectors[Math.round((azimuthDeg / 360) * sectors.length) % sectors.length]!;
}

/** "270° W". */
export function formatBearing(azimuthDeg: number): string {
  return `${Math.round(azimuthDeg) % 360}° ${selectSector(COMPASS_POINTS, azimuthDeg)}`;
}

/** "west". */
export function formatDirection(azimuthDeg: number): string {
  return selectSector(DIRECTIONS, azimuthDeg);
}
