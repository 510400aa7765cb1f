import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { colors, sizes } from '../tokens.ts';

export interface SliderProps {
  label: string;
  value: number;
  /** The last value passed to onDrag during a drag, otherwise null. */
  draggedValue: number | null;
  maxValue: number;
  step: number;
  trackColor: string;
  onDrag: (value: number) => void;
  /** Called once at the end of a drag, and once per keyboard or screen reader step. */
  onCommit: (value: number) => void;
}

export function Slider({
  label,
  value,
  draggedValue,
  maxValue,
  step,
  trackColor,
  onDrag,
  onCommit,
}: SliderProps): ReactNode {
  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    onCommit(
      nativeEvent.actionName === 'increment' ? Math.min(value + step, maxValue) : Math.max(value - step, 0),
    );
  }

  // VoiceOver cannot adjust the native slider, so the view around it is the accessibility element.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={label}
      accessibilityValue={{ text: String(value) }}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <NativeSlider
        testID="slider"
        importantForAccessibility="no"
        value={value}
        maximumValue={maxValue}
        step={step}
        tapToSeek
        onSlidingStart={onDrag}
        // A hardware keyboard changes the value without a drag.
        onValueChange={draggedValue === null ? onCommit : onDrag}
        onSlidingComplete={onCommit}
        minimumTrackTintColor={trackColor}
        maximumTrackTintColor={colors.line}
        thumbTintColor={colors.text}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The library styles a wrapper view. As a row it stretches the control, whose height is fixed only on iOS.
  slider: {
    flexDirection: 'row',
    alignItems: Platform.OS === 'ios' ? 'center' : 'stretch',
    height: sizes.touchTarget,
  },
});
