import { afterEach, expect, test, vi } from 'vitest';
import { sharer } from './sharer.web.ts';

const TEXT = 'Sunset in Lisbon at 19:33';

afterEach(() => vi.unstubAllGlobals());

test('uses the share sheet when the browser has one', async () => {
  vi.stubGlobal('navigator', { share: vi.fn() });

  expect(await sharer.shareText(TEXT)).toBe('shared');
  expect(navigator.share).toHaveBeenCalledWith({ text: TEXT });
});

test('copies the text when the browser has no share sheet', async () => {
  vi.stubGlobal('navigator', { clipboard: { writeText: vi.fn() } });

  expect(await sharer.shareText(TEXT)).toBe('copied');
  expect(navigator.clipboard.writeText).toHaveBeenCalledWith(TEXT);
});

test.each([
  ['AbortError', 'shared'],
  ['NotAllowedError', 'failed'],
])("maps a share sheet's %s to '%s'", async (errorName, result) => {
  vi.stubGlobal('navigator', { share: () => Promise.reject(new DOMException('', errorName)) });

  expect(await sharer.shareText(TEXT)).toBe(result);
});
