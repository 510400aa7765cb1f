import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildSky, PROPERTY_OPTIONS, skyArbitrary } from '../../../test/support/sky-color-input.ts';
import { computeSkyColorOutlook } from './outlook.ts';

const computeScore = (input) => computeSkyColorOutlook(input).score;
const computeOutlook = (sky) => computeSkyColorOutlook(buildSky(sky));

describe('reference situations', () => {
  const situations = parse(readFileSync(new URL('../../../test/cases/situations.csv', import.meta.url)), {
    columns: true,
    cast: true,
  });
  const orderings = situations.flatMap(({ id, must_beat }) =>
    must_beat
      .split(' ')
      .filter(Boolean)
      .map((lowerId) => [id, lowerId]),
  );

  function scoreSituation(id) {
    const row = situations.find((situation) => situation.id === id);
    return computeOutlook({
      local: [row.cloud_low, row.cloud_mid, row.cloud_high],
      sunward: [row.sunward_low, row.sunward_mid, row.sunward_high],
      aod: row.aod,
      precipMm: row.precip_mm,
    }).score;
  }

  test('the file holds 27 orderings', () => {
    expect(orderings).toHaveLength(27);
  });

  test.each(orderings)('%s scores higher than %s', (higherId, lowerId) => {
    expect(scoreSituation(higherId)).toBeGreaterThan(scoreSituation(lowerId));
  });

  test('steady rain has the minimum score', () => {
    expect(scoreSituation('O')).toBe(0);
  });
});

describe('score', () => {
  test('is the product of canvas, view, light path, air and rain', () => {
    const sky = { local: [20, 0, 100], sunward: [20, 10, 50], aod: 0.4, precipMm: 0.05 };
    // 0.9 × 0.85 × (0.85 × 0.81 × 0.85) × exp(−0.2) / 1.5 = 0.244
    expect(computeOutlook(sky).score).toBe(24);
  });

  test('treats unknown aerosol and precipitation as neutral', () => {
    expect(computeOutlook({ local: [0, 0, 100], aod: null, precipMm: null }).score).toBe(90);
  });

  test('a sunward low deck shades mid cloud fully and high cloud partly', () => {
    expect(computeOutlook({ local: [0, 80, 0], sunward: [100, 0, 0] }).score).toBe(0);
    expect(computeOutlook({ local: [0, 0, 80], sunward: [100, 0, 0] }).score).toBe(18); // 0.72 × 0.25
  });

  test('a missing light path is not treated as clear', () => {
    const input = buildSky({ local: [0, 100, 0] });
    expect(computeSkyColorOutlook(input)).toMatchObject({ verdict: 'best', hasLightPath: true });
    expect(computeSkyColorOutlook({ ...input, lightPath: [] })).toMatchObject({
      verdict: 'little',
      hasLightPath: false,
    });
  });
});

describe('verdict', () => {
  // With only high cloud and a clear path, the score is 0.9 × cover.
  test.each([
    [4, 'cloudless'],
    [5, 'little'],
    [10, 'little'],
    [11, 'some'],
    [38, 'some'],
    [39, 'best'],
  ])('high cover of %i percent gives %s', (high, expected) => {
    expect(computeOutlook({ local: [0, 0, high] }).verdict).toBe(expected);
  });

  test('is not cloudless in rain', () => {
    expect(computeOutlook({ local: [0, 0, 0], precipMm: 1 }).verdict).toBe('little');
  });
});

test.each([
  ['cirrus with a clear path', null, { local: [0, 0, 90] }],
  ['sparse cirrus', 'canvas', { local: [0, 0, 15] }],
  ['broken stratus', 'view', { local: [45, 0, 0], sunward: [45, 0, 0] }],
  ['low overcast under cirrus', 'view', { local: [90, 0, 100], sunward: [100, 100, 0] }],
  ['continuous altostratus', 'lightPath', { local: [0, 100, 0], sunward: [0, 100, 0] }],
  ['cirrus in haze', 'air', { local: [0, 0, 90], aod: 0.9 }],
  ['steady rain', 'rain', { local: [100, 100, 100], sunward: [100, 100, 100], precipMm: 2 }],
])('the limiting factor of %s is %s', (_name, expected, sky) => {
  expect(computeOutlook(sky).limitingFactor).toBe(expected);
});

test.each([
  [[0, 20, 80], 'high'],
  [[0, 60, 10], 'mid'],
  [[0, 100, 100], 'mid'],
  [[80, 4, 4], null],
])('the canvas layer of cover %j is %s', (local, expected) => {
  expect(computeOutlook({ local }).canvasLayer).toBe(expected);
});

describe('properties', () => {
  const increaseArbitrary = fc.integer({ min: 1, max: 100 });

  test('the score is an integer from 0 to 100', () => {
    fc.assert(
      fc.property(skyArbitrary, (input) => {
        expect(computeScore(input)).toSatisfy(
          (score) => Number.isInteger(score) && score >= 0 && score <= 100,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([50, 150, 250, 400])('more low cloud at %i km never raises the score', (distanceKm) => {
    fc.assert(
      fc.property(skyArbitrary, increaseArbitrary, (input, increase) => {
        const lightPath = input.lightPath.map((point) =>
          point.distanceKm === distanceKm
            ? { distanceKm, cloud: { ...point.cloud, low: Math.min(100, point.cloud.low + increase) } }
            : point,
        );
        expect(computeScore({ ...input, lightPath })).toBeLessThanOrEqual(computeScore(input));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each(['aod', 'precipMm'])('a higher %s never raises the score', (field) => {
    fc.assert(
      fc.property(skyArbitrary, increaseArbitrary, (input, increase) => {
        const increased = { ...input, [field]: (input[field] ?? 0) + increase / 100 };
        expect(computeScore(increased)).toBeLessThanOrEqual(computeScore(input));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('without a canvas layer, the verdict gives colour no chance', () => {
    fc.assert(
      fc.property(skyArbitrary, (input) => {
        const { canvasLayer, verdict } = computeSkyColorOutlook(input);
        fc.pre(canvasLayer === null);
        expect(['little', 'cloudless']).toContain(verdict);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
