import { expect, test } from 'vitest';
import { formatNotification } from './notification.ts';

const ALERT = {
  date: '2026-05-04',
  kind: 'sunrise',
  time: Date.parse('2026-05-04T06:35+01:00'),
  fireAt: Date.parse('2026-05-04T05:35+01:00'),
  utcOffsets: { initial: 60, transitions: [] },
  channel: 'event',
  metric: 'predictionScore',
  score: 82,
  verdict: null,
};

test.each([
  ['Sunrise in 1 hour in Lisbon · score 82', {}],
  ['Sunset in 1 hour in Lisbon · score 82', { kind: 'sunset' }],
  ['Sunrise in 1 hour in Lisbon · Soft Light 82', { metric: 'softLight' }],
  [
    'Sunrise tomorrow at 06:35 in Lisbon · score 82',
    { channel: 'nightBefore', fireAt: Date.parse('2026-05-03T21:00+01:00') },
  ],
])('the body is "%s"', (expected, changes) => {
  expect(formatNotification({ ...ALERT, ...changes }, 'Lisbon', '24h').body).toBe(expected);
});

test('the title carries the sky colour verdict and the time in the chosen format', () => {
  expect(formatNotification({ ...ALERT, verdict: 'best' }, 'Lisbon', '12h').title).toBe(
    'Best chance of colour · Sunrise 6:35 AM',
  );
});
