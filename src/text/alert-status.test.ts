import { expect, test } from 'vitest';
import { getZoneOffsets } from '../domain/time/zone-table.ts';
import { formatAlertStatus, formatCoverage } from './alert-status.ts';

const FORMAT = { utcOffsets: getZoneOffsets('Europe/Lisbon'), clockFormat: '24h' };

test('the next alert is named by the day and time of its notification', () => {
  const nextAlert = {
    kind: 'sunset',
    channel: 'event',
    time: Date.parse('2027-09-23T19:33+01:00'),
    fireAt: Date.parse('2027-09-23T18:33+01:00'),
    utcOffsets: FORMAT.utcOffsets,
  };
  expect(formatAlertStatus({ type: 'scheduled', nextAlert }, '2027-09-22', FORMAT).title).toContain(
    'Sunset tomorrow, 18:33',
  );
});

test("coverage is given on the city's clock", () => {
  expect(formatCoverage(Date.parse('2027-09-24T23:30Z'), FORMAT).title).toContain('Sat 00:30');
});

test('the next alert follows its own offsets when the bundled zone table is outdated', () => {
  const nextAlert = {
    kind: 'sunset',
    channel: 'event',
    time: Date.parse('2027-09-23T20:33+02:00'),
    fireAt: Date.parse('2027-09-23T19:33+02:00'),
    utcOffsets: { initial: 120, transitions: [] },
  };
  expect(formatAlertStatus({ type: 'scheduled', nextAlert }, '2027-09-23', FORMAT).title).toContain(
    'today, 19:33',
  );
});
