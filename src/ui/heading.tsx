import type { ReactNode } from 'react';
import { Text } from './text.tsx';

/** The heading of a card or section, one level below the screen title. */
export function Heading({ children }: { children: string }): ReactNode {
  return (
    <Text variant="heading" role="heading" aria-level={2}>
      {children}
    </Text>
  );
}
