import { useDeferredValue, type ReactNode } from 'react';

/**
 * Renders `children` after the rest of the screen, in a render that input can interrupt.
 * The previous children stay visible until then, so give it a `key` where they must not.
 */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
