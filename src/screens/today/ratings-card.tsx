import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EventForecast } from '../../domain/forecast/event-forecast.ts';
import { getPhotoScore } from '../../domain/forecast/photo-score.ts';
import { RATINGS, type Rating } from '../../domain/scores/scores.ts';
import type { ForecastSnapshot } from '../../domain/weather/forecast-snapshot.ts';
import { nowAtom } from '../../state/atoms/now.ts';
import { METRIC_LABELS } from '../../text/labels.ts';
import { TODAY_TEXT } from '../../text/today.ts';
import { Card } from '../../ui/layout/card.tsx';
import { useLayout } from '../../ui/layout/use-layout.ts';
import { ScoreBar } from '../../ui/score/score-bar.tsx';
import { ScoreDial } from '../../ui/score/score-dial.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/tokens.ts';

const RATING_TEST_IDS: Record<Rating, string> = {
  softLight: 'rating-soft-light',
  dramaticSky: 'rating-dramatic-sky',
  moodyStreet: 'rating-moody-street',
};

interface RatingsCardProps {
  event: EventForecast | null;
  snapshot: ForecastSnapshot | null;
  isLoading: boolean;
}

export function RatingsCard({ event, snapshot, isLoading }: RatingsCardProps): ReactNode {
  const now = useAtomValue(nowAtom);
  const { isNarrow } = useLayout();
  if (!event) return null;

  const photoScore = snapshot && event.predictionScore !== null ? getPhotoScore(event, snapshot, now) : null;
  if (!photoScore && !isLoading) return null;

  return (
    <Card style={[styles.card, !isNarrow && styles.sideBySide]}>
      <View style={styles.dial}>
        <ScoreDial testID="photo-score" name={TODAY_TEXT.photoScore} score={photoScore?.score ?? null} />
        <Text aria-hidden variant="small" color="soft" isCentered>
          {TODAY_TEXT.photoScore}
        </Text>
        {photoScore?.usesCurrentConditions && (
          <Text variant="caption" color="soft" isCentered>
            {TODAY_TEXT.usesCurrentConditions}
          </Text>
        )}
      </View>
      <View style={[styles.bars, !isNarrow && styles.barsBesideDial]}>
        {RATINGS.map((rating) => (
          <ScoreBar
            key={rating}
            testID={RATING_TEST_IDS[rating]}
            name={METRIC_LABELS[rating]}
            score={event[rating]}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingVertical: spacing.md },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  dial: { alignItems: 'center', paddingTop: spacing.xs },
  bars: { gap: spacing.md, paddingBottom: spacing.xs },
  barsBesideDial: { flex: 1 },
});
