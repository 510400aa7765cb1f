import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatChangeCityAction } from '../../text/today.ts';
import { Touchable } from '../../ui/controls/touchable.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { radius, sizes, spacing } from '../../ui/tokens.ts';

export function CityButton({ name, variant }: { name: string; variant: 'title' | 'heading' }): ReactNode {
  return (
    <Touchable
      aria-label={formatChangeCityAction(name)}
      onPress={() => router.navigate('/cities')}
      style={styles.button}
    >
      <Text variant={variant} role="heading">
        {name}
      </Text>
      <Icon name="chevronDown" color="soft" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.inner,
  },
});
