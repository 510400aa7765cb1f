import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../layout/row.tsx';
import { useLayout } from '../layout/use-layout.ts';
import { colors, type ColorName } from '../tokens.ts';
import { Slider } from './slider';

const MAX_SCORE = 100;
const READOUT_WIDTH = 108;

interface ScoreSliderProps {
  label: string;
  value: number;
  step: number;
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
    setDraggedValue(null);
    if (nextValue !== value) onChange(Math.round(nextValue));
  }

  return (
    <Row wraps>
      <View aria-hidden style={{ width: READOUT_WIDTH * textScale }}>
        {renderReadout(displayedValue)}
      </View>
      <View style={styles.slider}>
        <Slider
          label={label}
          value={value}
          draggedValue={draggedValue}
          maxValue={MAX_SCORE}
          step={step}
          trackColor={colors[getTrackColor(displayedValue)]}
          onDrag={setDraggedValue}
          onCommit={commitValue}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  slider: { flexGrow: 1, flexBasis: 130 },
});
