import type { ReactNode } from 'react';
import type { EventForecast } from '../../domain/forecast/event-forecast.ts';
import { METRIC_LABELS } from '../../text/labels.ts';
import { NO_SCORE } from '../../text/score.ts';
import { Score } from '../../ui/score/score.tsx';
import { Text } from '../../ui/text.tsx';

interface PredictionScoreProps {
  event: EventForecast;
  size: 'hero' | 'large';
  isLoading: boolean;
}

export function PredictionScore({ event, size, isLoading }: PredictionScoreProps): ReactNode {
  if (event.predictionScore !== null) {
    return (
      <Score
        testID="prediction-score"
        name={METRIC_LABELS.predictionScore}
        score={event.predictionScore}
        size={size}
      />
    );
  }
  return (
    !isLoading && (
      <Text variant={size === 'hero' ? 'value' : 'body'} color="soft">
        {NO_SCORE}
      </Text>
    )
  );
}
