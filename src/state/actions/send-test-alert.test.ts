import { expect, test } from 'vitest';
import { OSLO } from '../../../test/support/cities.ts';
import { openApp } from '../../../test/support/open-app.ts';
import { recordToasts } from '../../../test/support/read-app.ts';
import { SECOND_MS } from '../../domain/time/instant.ts';
import { TOASTS } from '../../text/toasts.ts';
import { selectCity } from './select-city.ts';
import { sendTestAlert } from './send-test-alert.ts';

test('the test alert arrives after 10 s, even across a rebuild', async () => {
  const { app, clock, scheduler } = await openApp();
  await sendTestAlert(app);
  await selectCity(app, OSLO);
  expect(scheduler.listPending()).toMatchObject([
    { title: 'Test alert', channel: 'event', fireAt: clock.now() + 10 * SECOND_MS },
  ]);
});

test.each([
  ['permission is refused', { promptAnswer: 'denied' }, TOASTS.testAlertNotPermitted],
  ['scheduling fails', { isFailing: true }, TOASTS.testAlertFailed],
])('a toast explains when %s', async (_name, schedulerState, expectedToast) => {
  const { app, scheduler } = await openApp();
  const toasts = recordToasts(app);
  Object.assign(scheduler, schedulerState);
  await sendTestAlert(app);
  expect(toasts).toEqual([expectedToast]);
});
