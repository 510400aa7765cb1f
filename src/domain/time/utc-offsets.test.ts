import { expect, test } from 'vitest';
import { extendOffsets, toInstant, toLastInstant } from './utc-offsets.ts';
import { getZoneOffsets } from './zone-table.ts';

const NEW_YORK_OFFSETS = getZoneOffsets('America/New_York');

test.each([
  ['an ordinary time', '2025-11-02T03:00', '-05:00', '-05:00'],
  ['a repeated time', '2025-11-02T01:30', '-04:00', '-05:00'],
  ['a skipped time', '2026-03-08T02:30', '-05:00', '-05:00'],
  ['the minute before a change', '2025-11-02T00:59', '-04:00', '-04:00'],
])('resolves the first and last occurrence of %s', (_name, text, firstOffset, lastOffset) => {
  const wallTime = Date.parse(`${text}Z`);
  expect(toInstant(wallTime, NEW_YORK_OFFSETS)).toBe(Date.parse(text + firstOffset));
  expect(toLastInstant(wallTime, NEW_YORK_OFFSETS)).toBe(Date.parse(text + lastOffset));
});

test('extendOffsets takes only the fallback transitions after the preferred range', () => {
  const fallback = {
    initial: 0,
    transitions: [
      [1000, 60],
      [3000, 0],
    ],
  };
  expect(extendOffsets({ initial: 120, transitions: [] }, 2000, fallback)).toEqual({
    initial: 120,
    transitions: [[3000, 0]],
  });
});
