import { Share } from 'react-native';
import type { Sharer } from '../domain/ports.ts';

export const sharer: Sharer = {
  async shareText(text) {
    try {
      await Share.share({ message: text });
      return 'shared';
    } catch {
      return 'failed';
    }
  },
};
