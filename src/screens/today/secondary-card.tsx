import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CityForecast } from '../../domain/forecast/city-forecast.ts';
import type { EventKey, EventSlot } from '../../domain/forecast/focus.ts';
import { nowAtom } from '../../state/atoms/now.ts';
import { describeOutlook } from '../../text/sky-color.ts';
import { formatTime } from '../../text/time.ts';
import { formatCountdown, formatWindow, TODAY_TEXT } from '../../text/today.ts';
import { Touchable } from '../../ui/controls/touchable.tsx';
import { Card } from '../../ui/layout/card.tsx';
import { Row, SplitRow } from '../../ui/layout/row.tsx';
import { Tag } from '../../ui/tag.tsx';
import { Text } from '../../ui/text.tsx';
import { colors, radius, spacing } from '../../ui/tokens.ts';
import { useTimeFormat } from '../shell/use-time-format.ts';
import { EventTitle } from './event-title.tsx';
import { PredictionScore } from './prediction-score.tsx';
import { WeatherNotes } from './weather-notes.tsx';

interface SecondaryCardProps {
  slot: EventSlot;
  forecast: CityForecast;
  isNext: boolean;
  isLoading: boolean;
  onSelect: (key: EventKey) => void;
}

export function SecondaryCard({
  slot,
  forecast,
  isNext,
  isLoading,
  onSelect,
}: SecondaryCardProps): ReactNode {
  const now = useAtomValue(nowAtom);
  const format = useTimeFormat(forecast);
  const { event } = slot;
  if (!event) {
    return (
      <Card testID="secondary-card">
        <EventTitle slot={slot} forecast={forecast} />
      </Card>
    );
  }

  return (
    <Touchable
      testID="secondary-card"
      accessibilityHint={TODAY_TEXT.showEventHint}
      pressedColor="raised"
      onPress={() => onSelect(slot)}
      style={styles.card}
    >
      <SplitRow>
        <EventTitle slot={slot} forecast={forecast} />
        {isNext && <Tag label={TODAY_TEXT.upNext} />}
      </SplitRow>
      <SplitRow align="baseline">
        <Row wraps align="baseline">
          <Text variant="value" isNumeric>
            {formatTime(event.time, format)}
          </Text>
          <Text variant="small" color="soft">
            {formatCountdown(event, now)}
          </Text>
        </Row>
        <PredictionScore event={event} size="large" isLoading={isLoading} />
      </SplitRow>
      <SplitRow>
        <Text variant="small" color="soft" isNumeric>
          {TODAY_TEXT.window} {formatWindow(event, format)}
        </Text>
        <WeatherNotes event={event} />
      </SplitRow>
      {event.skyColor && (
        <Text testID="sky-colour-verdict" variant="small">
          {describeOutlook(event.skyColor)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
