import { expect, jest, test } from '@jest/globals';
import { Share } from 'react-native';
import { sharer } from '../../../src/adapters/sharer.ts';

const TEXT = 'Sunset in Lisbon at 19:33';

test('opens the share sheet with the text', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  expect(await sharer.shareText(TEXT)).toBe('shared');
  expect(Share.share).toHaveBeenCalledWith({ message: TEXT });
});

test('reports a share sheet that fails to open', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity'));

  expect(await sharer.shareText(TEXT)).toBe('failed');
});
