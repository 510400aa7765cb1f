import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useLayout } from '../layout/use-layout.ts';
import { colors } from '../tokens.ts';
import { getScoreColor, Score } from './score.tsx';

const WIDTH = 124;
const HEIGHT = 112;
const STROKE_WIDTH = 9;
const CENTER = WIDTH / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const SWEEP_DEG = 270;

interface ScoreDialProps {
  name: string;
  score: number | null;
  testID: string;
}

export function ScoreDial({ name, score, testID }: ScoreDialProps): ReactNode {
  const scale = Math.min(useLayout().textScale, 1.75);
  return (
    <View
      style={[
        styles.dial,
        { width: WIDTH * scale, height: HEIGHT * scale, paddingTop: 2 * (WIDTH - HEIGHT) * scale },
      ]}
    >
      <Svg aria-hidden viewBox={`0 0 ${WIDTH} ${HEIGHT}`} style={StyleSheet.absoluteFill}>
        <G fill="none" strokeWidth={STROKE_WIDTH} strokeLinecap="round">
          <Path d={buildArcPath(100)} stroke={colors.line} />
          {score !== null && <Path d={buildArcPath(score)} stroke={colors[getScoreColor(score)]} />}
        </G>
      </Svg>
      <Score name={name} score={score} size="dial" testID={testID} />
    </View>
  );
}

function buildArcPath(score: number): string {
  const sweepDeg = (SWEEP_DEG * score) / 100;
  const largeArcFlag = sweepDeg > 180 ? 1 : 0;
  return `M ${formatArcPoint(0)} A ${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${formatArcPoint(sweepDeg)}`;
}

function formatArcPoint(sweepDeg: number): string {
  const angleFromTop = ((sweepDeg - SWEEP_DEG / 2) * Math.PI) / 180;
  return `${CENTER + RADIUS * Math.sin(angleFromTop)} ${CENTER - RADIUS * Math.cos(angleFromTop)}`;
}

const styles = StyleSheet.create({
  dial: { justifyContent: 'center' },
});
