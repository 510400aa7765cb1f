import type { KeyboardEvent } from 'react';

/** Adds the keys that react-native-web does not handle for switches, radio buttons and sliders. */
export function createKeyboardProps(handlersByKey: Record<string, () => void>): object {
  return {
    tabIndex: 0,
    onKeyDown(event: KeyboardEvent): void {
      const handler = handlersByKey[event.key];
      if (!handler) return;
      event.preventDefault();
      handler();
    },
  };
}
