import { expect, test } from 'vitest';
import { setDeviceZone } from '../../test/support/device-zone.ts';
import { formatDateRange, formatLongDate, formatRelativeDay } from './date.ts';

test.each(['Pacific/Honolulu', 'Pacific/Kiritimati'])(
  'a date reads the same on a phone in %s',
  (timeZone) => {
    setDeviceZone(timeZone);
    expect(formatLongDate('2027-09-23')).toBe('Thursday 23 September');
  },
);

test.each([
  ['2026-12-30', 'yesterday'],
  ['2026-12-31', 'today'],
  ['2027-01-01', 'tomorrow'],
  ['2027-01-02', 'Saturday'],
])('on 31 December 2026, %s is "%s"', (date, expected) => {
  expect(formatRelativeDay(date, '2026-12-31')).toBe(expected);
});

test('a range names each month once', () => {
  expect(formatDateRange('2027-09-16', '2027-09-22')).toBe('16–22 September');
  expect(formatDateRange('2027-09-28', '2027-10-04')).toBe('28 September – 4 October');
});
