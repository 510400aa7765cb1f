import Slider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../layout/row.tsx';
import { useLayout } from '../layout/use-layout.ts';
import { colors, sizes, type ColorName } from '../tokens.ts';
import { createKeyboardProps } from './keyboard-props';

const MAX_SCORE = 100;
const THUMB_SIZE = 24;
const READOUT_WIDTH = 108;

// Only the web implementation reads this prop. Its touch target is as tall as the thumb's margin box.
const WEB_THUMB_PROPS = {
  thumbStyle: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    marginVertical: (sizes.touchTarget - THUMB_SIZE) / 2,
  },
};

interface ScoreSliderProps {
  label: string;
  value: number;
  step: number;
  /** Called once at the end of a drag, and once per keyboard or screen reader step. */
  onChange: (value: number) => void;
  getTrackColor: (value: number) => ColorName;
  renderReadout: (value: number) => ReactNode;
}

export function ScoreSlider({
  label,
  value,
  step,
  onChange,
  getTrackColor,
  renderReadout,
}: ScoreSliderProps): ReactNode {
  const { textScale } = useLayout();
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const displayedValue = draggedValue ?? value;

  function commitValue(nextValue: number): void {
    const clampedValue = Math.min(Math.max(Math.round(nextValue), 0), MAX_SCORE);
    setDraggedValue(null);
    if (clampedValue !== value) onChange(clampedValue);
  }

  return (
    <Row wraps>
      <View aria-hidden style={{ width: READOUT_WIDTH * textScale }}>
        {renderReadout(displayedValue)}
      </View>
      <Slider
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={MAX_SCORE}
        aria-valuenow={displayedValue}
        accessibilityLabel={label}
        value={value}
        step={step}
        maximumValue={MAX_SCORE}
        tapToSeek
        onSlidingStart={setDraggedValue}
        onValueChange={draggedValue === null ? commitValue : setDraggedValue}
        onSlidingComplete={commitValue}
        minimumTrackTintColor={colors[getTrackColor(displayedValue)]}
        maximumTrackTintColor={colors.line}
        thumbTintColor={colors.text}
        style={styles.slider}
        {...WEB_THUMB_PROPS}
        {...createKeyboardProps({
          ArrowLeft: () => commitValue(value - step),
          ArrowDown: () => commitValue(value - step),
          ArrowRight: () => commitValue(value + step),
          ArrowUp: () => commitValue(value + step),
          Home: () => commitValue(0),
          End: () => commitValue(MAX_SCORE),
        })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  slider: { flexGrow: 1, flexBasis: 130, height: sizes.touchTarget },
});
