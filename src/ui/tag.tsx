import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text.tsx';
import { colors, radius, spacing } from './tokens.ts';

export function Tag({ label }: { label: string }): ReactNode {
  return (
    <View style={styles.tag}>
      <Text variant="caption" weight="medium">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm - 1,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.edge,
  },
});
