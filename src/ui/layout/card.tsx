import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, spacing } from '../tokens.ts';

interface CardProps extends ViewProps {
  /** Leaves out the padding, for rows and pictures that reach the card's edge. */
  isFullBleed?: boolean;
}

export function Card({ isFullBleed, style, ...props }: CardProps): ReactNode {
  return <View {...props} style={[styles.card, !isFullBleed && styles.padded, style]} />;
}

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radius.card, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.sm },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.line },
});
