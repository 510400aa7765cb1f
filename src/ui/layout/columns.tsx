import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../tokens.ts';
import { useLayout } from './use-layout.ts';

/** Lays its Column children side by side on a wide screen, and one below the other elsewhere. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  const { isWide } = useLayout();
  return <View style={isWide ? styles.sideBySide : styles.stack}>{children}</View>;
}

export function Column({ children }: { children: ReactNode }): ReactNode {
  const { isWide } = useLayout();
  return <View style={[styles.stack, isWide && styles.half]}>{children}</View>;
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  stack: { gap: spacing.sm },
  half: { flex: 1 },
});
