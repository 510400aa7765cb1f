import type { Sharer } from '../domain/ports.ts';

export const sharer: Sharer = {
  async shareText(text) {
    try {
      if (navigator.share) {
        await navigator.share({ text });
        return 'shared';
      }
      await navigator.clipboard.writeText(text);
      return 'copied';
    } catch (error) {
      const isDismissed = error instanceof DOMException && error.name === 'AbortError';
      return isDismissed ? 'shared' : 'failed';
    }
  },
};
