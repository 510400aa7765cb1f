import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { readCsv } from '../../../test/support/read-csv.ts';
import { computePhotoScore, computeScores } from './scores.ts';

test.each(readCsv('test/cases/scores.csv'))('scores.csv: $case', (row) => {
  const {
    cloudPct,
    visKm,
    rainChancePct,
    humidityPct,
    predictionScore,
    softLight,
    dramaticSky,
    moodyStreet,
  } = row;
  const scores = computeScores({ cloudPct, visKm, rainChancePct, humidityPct });
  expect(scores).toEqual({ predictionScore, softLight, dramaticSky, moodyStreet });
  expect(computePhotoScore(scores)).toBe(row.photoScore);
});

/** Adds [weight in tenths, numerator, denominator] terms as exact fractions, and rounds a half up. */
function roundExactSum(...terms) {
  let numerator = 0n;
  let denominator = 1n;
  for (const [weightTenths, termNumerator, termDenominator = 1] of terms) {
    numerator = numerator * BigInt(10 * termDenominator) + BigInt(weightTenths * termNumerator) * denominator;
    denominator *= BigInt(10 * termDenominator);
  }
  return Number((2n * numerator + denominator) / (2n * denominator));
}

test('every score equals its formula in exact arithmetic', () => {
  const property = fc.property(
    fc.nat(100),
    fc.nat(25_000),
    fc.nat(100),
    fc.nat(100),
    fc.constantFrom(1, 100),
    (cloudPct, rawVisibilityM, rainChancePct, humidityPct, resolutionM) => {
      // Exact halves are common only at the coarser resolution.
      const visibilityM = rawVisibilityM - (rawVisibilityM % resolutionM);
      const cappedVisibilityM = Math.min(visibilityM, 20_000);
      const cloudFit = Math.max(100 - 2 * Math.abs(cloudPct - 45), 0);
      expect(computeScores({ cloudPct, visKm: visibilityM / 1000, rainChancePct, humidityPct })).toEqual({
        predictionScore: roundExactSum([5, cloudFit], [3, cappedVisibilityM, 200], [2, 100 - rainChancePct]),
        softLight: roundExactSum([7, 10 * Math.min(cloudPct, 90), 9], [3, 100 - rainChancePct]),
        dramaticSky: roundExactSum([7, cloudFit], [3, cappedVisibilityM, 200]),
        moodyStreet: roundExactSum(
          [4, rainChancePct],
          [3, humidityPct],
          [3, 20_000 - cappedVisibilityM, 200],
        ),
      });
    },
  );
  fc.assert(property, { seed: 1, numRuns: 10_000 });
});
