import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../icon.tsx';
import { Text } from '../text.tsx';
import { colors, radius, sizes, spacing } from '../tokens.ts';
import { Touchable } from './touchable.tsx';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'compact';
  icon?: IconName;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  isBusy = false,
}: ButtonProps): ReactNode {
  const contentColor = variant === 'primary' ? 'page' : 'text';
  return (
    <Touchable
      onPress={onPress}
      disabled={isBusy}
      aria-busy={isBusy}
      pressedColor={variant === 'primary' ? 'soft' : 'line'}
      style={[styles.button, styles[variant]]}
    >
      {icon && <Icon name={icon} size={18} color={contentColor} />}
      <Text
        variant={variant === 'compact' ? 'small' : 'heading'}
        weight="semibold"
        color={contentColor}
        isCentered
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  primary: { minHeight: sizes.button, backgroundColor: colors.text },
  secondary: { minHeight: sizes.button, backgroundColor: colors.raised },
  compact: { minHeight: sizes.touchTarget, backgroundColor: colors.raised },
});
