import { expect, test } from 'vitest';
import { computeLocalCloud, computeSunwardCloud, estimateSunwardCloud } from './light-path.ts';

const buildPoint = (distanceKm, low) => ({ distanceKm, cloud: { low, mid: 0, high: 0 } });
const FULL_PATH = [buildPoint(50, 80), buildPoint(150, 100), buildPoint(250, 50), buildPoint(400, 10)];

test('local cloud is the mean of the city and the 50 km point', () => {
  expect(computeLocalCloud({ low: 20, mid: 40, high: 60 }, FULL_PATH)).toEqual({
    low: 50,
    mid: 20,
    high: 30,
  });
});

test('sunward cloud weights 150, 250 and 400 km by 0.5, 0.3 and 0.2', () => {
  expect(computeSunwardCloud(FULL_PATH).low).toBe(50 + 15 + 2);
});

test('a missing point is excluded from the mean', () => {
  expect(computeSunwardCloud([buildPoint(250, 100), buildPoint(400, 50)]).low).toBe(60 + 20);
});

test('the 50 km point alone is not a light path', () => {
  expect(computeSunwardCloud([buildPoint(50, 80)])).toBeNull();
});

test('the estimate moves each local cover a quarter of the way to 30%', () => {
  expect(estimateSunwardCloud({ low: 0, mid: 30, high: 100 })).toEqual({ low: 7.5, mid: 30, high: 82.5 });
});
