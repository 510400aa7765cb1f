import { expect, test } from 'vitest';
import { formatDistance, formatSpeed, formatTemperature } from './units.ts';

test.each([
  [18.4, 'C', '18°C'],
  [-0.4, 'C', '0°C'],
  [0, 'F', '32°F'],
  [-40, 'F', '-40°F'],
])('%d °C in °%s is "%s"', (tempC, unit, expected) => {
  expect(formatTemperature(tempC, unit)).toBe(expected);
});

test.each([
  [0.8, 'km', '0.8 km'],
  [9.96, 'km', '10 km'],
  [50, 'mi', '31 mi'],
])('%d km in %s is "%s"', (km, unit, expected) => {
  expect(formatDistance(km, unit)).toBe(expected);
});

test('speed follows the distance unit', () => {
  expect([formatSpeed(80, 'km'), formatSpeed(80, 'mi')]).toEqual(['80 km/h', '50 mph']);
});
