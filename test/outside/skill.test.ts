import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { IDEAS } from '../../bench/skill/candidate-model.ts';
import { crossValidateByMonth } from '../../bench/skill/cross-validation.ts';
import { DatedRowSchema, isGoodEvent, parseEventFile } from '../../bench/skill/event-file.ts';
import { computeAuc, countGoodInTop } from '../../bench/skill/metrics.ts';
import { computeRowOutlook, computeRowOutlookWithoutPath, scoreBaseline } from '../../bench/skill/scorers.ts';
import { describeVerdictRate } from '../../src/text/sky-color.ts';

const BASELINE_AUC = 0.83;

const rows = parseEventFile(
  readFileSync(new URL('../../../shared/outside/shanghai.csv', import.meta.url)),
  DatedRowSchema,
);
const predictRows = (scoreRow) => rows.map((row) => ({ score: scoreRow(row), isGood: isGoodEvent(row) }));

test('the record has 743 events, 80 of them good', () => {
  expect([rows.length, rows.filter(isGoodEvent).length]).toEqual([743, 80]);
});

test.each([
  ['the baseline', scoreBaseline, BASELINE_AUC, 34],
  ['SunsetBot', (row) => row.sunsetbot_grade, 0.85, 49],
])('the metrics reproduce the independently measured skill of %s', (_name, scoreRow, auc, goodCount) => {
  const predictions = predictRows(scoreRow);
  expect(computeAuc(predictions)).toBeCloseTo(auc, 2);
  expect(countGoodInTop(predictions, 85)).toBe(goodCount);
});

test('model selection beats the baseline on held-out months', () => {
  const auc = computeAuc(crossValidateByMonth(rows, Object.values(IDEAS).flat()));
  expect(auc).toBeGreaterThan(computeAuc(predictRows(scoreBaseline)));
});

describe.each([
  ['with the light path', computeRowOutlook],
  ['without the light path', computeRowOutlookWithoutPath],
])('the outlook %s', (_name, computeOutlook) => {
  function computeGoodRate(verdict) {
    const verdictRows = rows.filter((row) => computeOutlook(row).verdict === verdict);
    return verdictRows.filter(isGoodEvent).length / verdictRows.length;
  }

  test('reaches the baseline AUC', () => {
    expect(computeAuc(predictRows((row) => computeOutlook(row).score))).toBeGreaterThanOrEqual(BASELINE_AUC);
  });

  test.each(['best', 'some', 'little'])('the stated rate of %s overstates by under one point', (verdict) => {
    const [, denominator] = describeVerdictRate(verdict).match(/1 in (\d+)/);
    expect(1 / Number(denominator)).toBeLessThan(computeGoodRate(verdict) + 0.01);
  });

  test('calls no good event cloudless', () => {
    expect(computeGoodRate('cloudless')).toBe(0);
  });
});
