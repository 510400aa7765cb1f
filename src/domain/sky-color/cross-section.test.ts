import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildSky, PROPERTY_OPTIONS, skyArbitrary } from '../../../test/support/sky-color-input.ts';
import { buildCrossSection } from './cross-section.ts';
import { computeSkyColorOutlook } from './outlook.ts';

const buildSection = (input) => buildCrossSection(input, computeSkyColorOutlook(input));

test('lists visible layers only, with the canvas lit and low cloud unlit', () => {
  expect(buildSection(buildSky({ local: [10, 4, 90] })).clouds).toEqual([
    { distanceKm: 0, layer: 'low', coverPct: 10, isLit: false },
    { distanceKm: 0, layer: 'high', coverPct: 90, isLit: true },
    { distanceKm: 50, layer: 'low', coverPct: 10, isLit: false },
    { distanceKm: 50, layer: 'high', coverPct: 90, isLit: true },
  ]);
});

test('the ray reaches the canvas through a clear path', () => {
  expect(buildSection(buildSky({ local: [0, 60, 0] })).ray).toEqual({ targetLayer: 'mid', blockedAt: null });
});

test('a blocked ray stops at the most opaque sunward cloud', () => {
  const input = buildSky({ local: [0, 100, 0], sunward: [20, 70, 100] });
  input.lightPath.find(({ distanceKm }) => distanceKm === 250).cloud.mid = 90;
  expect(buildSection(input).ray.blockedAt).toEqual({ distanceKm: 250, layer: 'mid' });
});

test('there is no ray without a canvas', () => {
  expect(buildSection(buildSky({ local: [45, 0, 0] })).ray).toBeNull();
});

test('there is no ray without light path data', () => {
  expect(buildSection({ ...buildSky({ local: [0, 0, 90] }), lightPath: [] }).ray).toBeNull();
});

test('some cloud is lit exactly when the verdict gives colour a chance', () => {
  fc.assert(
    fc.property(skyArbitrary, (input) => {
      const hasColor = ['best', 'some'].includes(computeSkyColorOutlook(input).verdict);
      expect(buildSection(input).clouds.some(({ isLit }) => isLit)).toBe(hasColor);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the ray stops at a cloud exactly when the outlook has a blocked path', () => {
  fc.assert(
    fc.property(skyArbitrary, (input) => {
      const { ray } = buildSection(input);
      fc.pre(ray !== null);
      expect(ray.blockedAt !== null).toBe(computeSkyColorOutlook(input).pathState === 'blocked');
    }),
    PROPERTY_OPTIONS,
  );
});
