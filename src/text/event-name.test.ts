import { expect, test } from 'vitest';
import { formatEventName } from './event-name.ts';

test.each([
  ['2026-06-21', 'sunset', '2026-06-21T23:50Z', 'Sunset today'],
  ['2026-06-21', 'sunset', '2026-06-22T00:04Z', 'Sunset Sunday night'],
  ['2026-06-20', 'sunset', '2026-06-21T00:04Z', 'Sunset tonight'],
  ['2026-06-23', 'sunset', '2026-06-24T00:04Z', 'Sunset Tuesday night'],
  ['2026-06-22', 'sunrise', '2026-06-21T23:36Z', 'Sunrise Sunday night'],
])('on 21 June, the %s %s at %s is "%s"', (date, kind, time, expected) => {
  const event = { date, kind, time: Date.parse(time) };
  expect(formatEventName(event, '2026-06-21', { initial: 0, transitions: [] })).toBe(expected);
});
