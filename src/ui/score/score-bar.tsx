import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SplitRow } from '../layout/row.tsx';
import { Text } from '../text.tsx';
import { colors, radius, spacing } from '../tokens.ts';
import { getScoreColor, Score } from './score.tsx';

interface ScoreBarProps {
  name: string;
  score: number | null;
  testID: string;
}

export function ScoreBar({ name, score, testID }: ScoreBarProps): ReactNode {
  return (
    <View style={styles.container}>
      <SplitRow align="baseline" gap="xs">
        <Text aria-hidden>{name}</Text>
        <Score name={name} score={score} testID={testID} />
      </SplitRow>
      <View style={styles.track}>
        <View
          style={[styles.fill, { width: `${score ?? 0}%`, backgroundColor: colors[getScoreColor(score)] }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  track: { borderRadius: radius.pill, backgroundColor: colors.line },
  fill: { height: 6, borderRadius: radius.pill },
});
