import type { KeyboardEvent, ReactNode } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { colors, type ColorName } from '../tokens.ts';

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
      {...(Platform.OS === 'web' && role !== 'button' && createSpaceKeyProps(onPress))}
      role={role}
      onPress={onPress}
      style={({ pressed }) => [style, pressed && { backgroundColor: colors[pressedColor] }]}
    />
  );
}

/** react-native-web activates only buttons with the space bar, and not switches, radio buttons or tabs. */
function createSpaceKeyProps(onPress: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}
