import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../tokens.ts';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: 'center' | 'baseline' | 'flex-start' | 'flex-end' | 'stretch';
  wraps?: boolean;
}

export function Row({ gap = 'sm', align = 'center', wraps, style, ...props }: RowProps): ReactNode {
  return (
    <View
      {...props}
      style={[styles.row, wraps && styles.wrapping, { columnGap: spacing[gap], alignItems: align }, style]}
    />
  );
}

/** Pushes its children to opposite ends, and wraps when large text leaves no room. */
export function SplitRow({ style, ...props }: RowProps): ReactNode {
  return <Row wraps {...props} style={[styles.split, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', maxWidth: '100%' },
  wrapping: { flexWrap: 'wrap' },
  split: { justifyContent: 'space-between' },
});
