import type { ComponentProps, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Touchable } from './touchable.tsx';

interface DescribedTouchableProps extends ComponentProps<typeof Touchable> {
  description: string;
  children: ReactNode;
}

/** A button around table cells. A screen reader speaks `description` instead of the bare values. */
export function DescribedTouchable({ description, children, ...props }: DescribedTouchableProps): ReactNode {
  if (Platform.OS !== 'web') {
    return (
      <Touchable {...props} aria-label={description}>
        <View aria-hidden>{children}</View>
      </Touchable>
    );
  }
  // On the web, an aria-label on the button would have to repeat the visible text verbatim (WCAG 2.5.3).
  return (
    <Touchable {...props}>
      <View role="img" aria-label={description}>
        {children}
      </View>
    </Touchable>
  );
}
