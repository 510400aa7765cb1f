import { expect, test } from 'vitest';
import { getBand } from './band.ts';

test.each([
  ['poor', 0, 54],
  ['fair', 55, 69],
  ['good', 70, 84],
  ['great', 85, 100],
])('%s runs from %i to %i', (band, minScore, maxScore) => {
  expect([getBand(minScore), getBand(maxScore)]).toEqual([band, band]);
});
