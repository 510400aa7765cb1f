import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { colors, type ColorName } from '../tokens.ts';
import { createKeyboardProps } from './keyboard-props';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  pressedColor?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** A Pressable that shows a press by its background, so that its text keeps its contrast. */
export function Touchable({
  role = 'button',
  pressedColor = 'line',
  onPress,
  style,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      {...props}
      {...(['switch', 'radio', 'tab'].includes(role) ? createKeyboardProps({ ' ': onPress }) : null)}
      role={role}
      onPress={onPress}
      style={({ pressed }) => [style, pressed && { backgroundColor: colors[pressedColor] }]}
    />
  );
}
