import { expect, test } from 'vitest';
import { openApp } from '../../../test/support/open-app.ts';
import { recordToasts } from '../../../test/support/read-app.ts';
import { TOASTS } from '../../text/toasts.ts';
import { shareText } from './share-text.ts';

test.each([
  ['shared', []],
  ['copied', [TOASTS.copied]],
  ['failed', [TOASTS.shareFailed]],
])('the outcome "%s" shows the toasts %j', async (outcome, expectedToasts) => {
  const { app, sharer } = await openApp();
  const toasts = recordToasts(app);
  sharer.outcome = outcome;
  await shareText(app, 'Sunset in Lisbon');
  expect(sharer.sharedTexts).toEqual(['Sunset in Lisbon']);
  expect(toasts).toEqual(expectedToasts);
});
