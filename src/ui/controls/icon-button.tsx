import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../icon.tsx';
import { radius, sizes } from '../tokens.ts';
import { Touchable } from './touchable.tsx';

interface IconButtonProps extends ComponentProps<typeof Icon> {
  label: string;
  onPress: () => void;
}

export function IconButton({ label, onPress, ...iconProps }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon {...iconProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
