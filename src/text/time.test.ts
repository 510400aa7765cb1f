import { expect, test } from 'vitest';
import { MINUTE_MS } from '../domain/time/instant.ts';
import { formatDuration, formatTime, formatTimeRange } from './time.ts';

const UTC_OFFSETS = { initial: 0, transitions: [] };

function parseTime(time) {
  return Date.parse(`2026-05-03T${time}Z`);
}

test.each([
  ['00:04', '12:04 AM'],
  ['06:30', '6:30 AM'],
  ['12:00', '12:00 PM'],
  ['23:59', '11:59 PM'],
])('%s is %s on a 12-hour clock', (time, expected) => {
  expect(formatTime(parseTime(time), { utcOffsets: UTC_OFFSETS, clockFormat: '24h' })).toBe(time);
  expect(formatTime(parseTime(time), { utcOffsets: UTC_OFFSETS, clockFormat: '12h' })).toBe(expected);
});

test.each([
  ['18:42', '19:57', '24h', '18:42–19:57'],
  ['18:42', '19:57', '12h', '6:42–7:57 PM'],
  ['11:30', '12:45', '12h', '11:30 AM–12:45 PM'],
])('%s to %s in the %s format is "%s"', (start, end, clockFormat, expected) => {
  const range = { start: parseTime(start), end: parseTime(end) };
  expect(formatTimeRange(range, { utcOffsets: UTC_OFFSETS, clockFormat })).toBe(expected);
});

test.each([
  [233, '3 h 53 min'],
  [120, '2 h'],
  [59.5, '1 h'],
  [0.1, '1 min'],
])('%d minutes is "%s"', (minutes, expected) => {
  expect(formatDuration(minutes * MINUTE_MS)).toBe(expected);
});
