import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBand } from '../../domain/scores/band.ts';
import { describeScore, formatBand, MISSING_VALUE } from '../../text/score.ts';
import { Text } from '../text.tsx';
import { spacing, type ColorName, type TextVariant } from '../tokens.ts';

interface ScoreStyle {
  number: TextVariant;
  band: TextVariant;
  layout: keyof typeof styles;
}

const SCORE_STYLES = {
  hero: { number: 'hero', band: 'heading', layout: 'stackedEnd' },
  dial: { number: 'dial', band: 'body', layout: 'stacked' },
  cell: { number: 'heading', band: 'caption', layout: 'stacked' },
  large: { number: 'value', band: 'small', layout: 'inline' },
  medium: { number: 'heading', band: 'small', layout: 'inline' },
  small: { number: 'small', band: 'small', layout: 'inline' },
} satisfies Record<string, ScoreStyle>;

interface ScoreProps {
  /** What is scored, for screen readers: "Soft Light". */
  name: string;
  score: number | null;
  size?: keyof typeof SCORE_STYLES;
  /** Greys the score of a past event. */
  isMuted?: boolean;
  testID?: string;
}

/** A score's number, band word and colour, which always appear together. */
export function Score({ name, score, size = 'medium', isMuted = false, testID }: ScoreProps): ReactNode {
  const { number, band, layout } = SCORE_STYLES[size];
  const color = isMuted ? 'soft' : getScoreColor(score);
  return (
    <View accessible role="img" aria-label={describeScore(name, score)} style={styles[layout]}>
      <Text testID={score === null ? undefined : testID} variant={number} color={color} isNumeric>
        {score ?? MISSING_VALUE}
      </Text>
      {score !== null && (
        <Text variant={band} weight="medium" color={color}>
          {formatBand(score)}
        </Text>
      )}
    </View>
  );
}

export function getScoreColor(score: number | null): ColorName {
  return score === null ? 'soft' : getBand(score);
}

const styles = StyleSheet.create({
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
    flexShrink: 1,
  },
  stacked: { alignItems: 'center' },
  stackedEnd: { alignItems: 'flex-end' },
});
