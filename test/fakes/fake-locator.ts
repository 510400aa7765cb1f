import type { Coordinates } from '../../src/domain/cities/city.ts';
import type { Locator } from '../../src/domain/ports.ts';

export interface FakeLocator extends Locator {
  /** The user's answer to the permission prompt. */
  promptAnswer: 'granted' | 'denied';
  /** Null means that location services are off or timed out. A promise delays the result. */
  position: Coordinates | null | Promise<Coordinates | null>;
  callCount: number;
}

export function createFakeLocator(): FakeLocator {
  const locator: FakeLocator = {
    promptAnswer: 'granted',
    position: null,
    callCount: 0,
    async requestPermission() {
      locator.callCount += 1;
      return locator.promptAnswer;
    },
    async getPosition() {
      locator.callCount += 1;
      return locator.position;
    },
  };
  return locator;
}
