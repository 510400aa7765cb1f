import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasWeatherFor, type CityForecast } from '../../domain/forecast/city-forecast.ts';
import type { EventForecast } from '../../domain/forecast/event-forecast.ts';
import type { EventSlot } from '../../domain/forecast/focus.ts';
import { getBand } from '../../domain/scores/band.ts';
import { isPolarNight } from '../../domain/sun/sun-times.ts';
import { nowAtom } from '../../state/atoms/now.ts';
import { describeOutlook } from '../../text/sky-color.ts';
import { formatTime } from '../../text/time.ts';
import { describeConditions, formatCountdown, formatWindow, TODAY_TEXT } from '../../text/today.ts';
import { SkyBackdrop } from '../../ui/graphics/sky-backdrop.tsx';
import { Card } from '../../ui/layout/card.tsx';
import { SplitRow } from '../../ui/layout/row.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { useTimeFormat } from '../shell/use-time-format.ts';
import { EventTitle } from './event-title.tsx';
import { PredictionScore } from './prediction-score.tsx';
import { WeatherNotes } from './weather-notes.tsx';

interface FocusCardProps {
  slot: EventSlot;
  forecast: CityForecast;
  isLoading: boolean;
}

export function FocusCard({ slot, forecast, isLoading }: FocusCardProps): ReactNode {
  const now = useAtomValue(nowAtom);
  const format = useTimeFormat(forecast);
  const { event } = slot;
  if (!event) return <PolarCard slot={slot} forecast={forecast} isLoading={isLoading} />;

  const [digits, period] = formatTime(event.time, format).split(' ');
  return (
    <Card testID="focus-card" isFullBleed>
      <SkyBackdrop band={event.predictionScore === null ? null : getBand(event.predictionScore)}>
        <SplitRow align="flex-start" style={styles.summary}>
          <View style={styles.timeColumn}>
            <EventTitle slot={slot} forecast={forecast} />
            <Text variant="hero" isNumeric>
              {digits}
              {period !== undefined && (
                <Text variant="value" style={styles.period}>
                  {' '}
                  {period}
                </Text>
              )}
            </Text>
            <Text>{formatCountdown(event, now)}</Text>
          </View>
          <View style={styles.scoreColumn}>
            <Text variant="small">{TODAY_TEXT.prediction}</Text>
            <PredictionScore event={event} size="hero" isLoading={isLoading} />
          </View>
        </SplitRow>
      </SkyBackdrop>
      <View style={styles.details}>
        <SplitRow align="baseline">
          <Text weight="medium">{TODAY_TEXT.shootingWindow}</Text>
          <Text variant="value" isNumeric>
            {formatWindow(event, format)}
          </Text>
        </SplitRow>
        <ReasonLine event={event} forecast={forecast} isLoading={isLoading} />
        <WeatherNotes event={event} />
      </View>
    </Card>
  );
}

function ReasonLine({
  event,
  forecast,
  isLoading,
}: Omit<FocusCardProps, 'slot'> & { event: EventForecast }): ReactNode {
  if (event.skyColor) return <Text testID="sky-colour-verdict">{describeOutlook(event.skyColor)}</Text>;
  if (event.predictionScore !== null) return <Text color="soft">{describeConditions(event)}</Text>;
  if (isLoading) return <Text color="soft">{TODAY_TEXT.loading}</Text>;
  return <Text>{hasWeatherFor(forecast, event.date) ? TODAY_TEXT.noWeather : TODAY_TEXT.noForecast}</Text>;
}

function PolarCard({ slot, forecast, isLoading }: FocusCardProps): ReactNode {
  const isNight = isPolarNight(forecast.city, slot.date, forecast.utcOffsets);
  return (
    <Card testID="focus-card" isFullBleed>
      <SkyBackdrop band={isNight ? null : 'good'}>
        <EventTitle slot={slot} forecast={forecast} variant="title" />
      </SkyBackdrop>
      <View style={styles.details}>
        <Text color="soft">{isNight ? TODAY_TEXT.polarNight : TODAY_TEXT.polarDay}</Text>
        {!isLoading && !hasWeatherFor(forecast, slot.date) && <Text>{TODAY_TEXT.noForecast}</Text>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The minimum height keeps the card still when the score arrives.
  summary: { minHeight: 102, rowGap: spacing.sm },
  timeColumn: { maxWidth: '100%' },
  scoreColumn: { flexGrow: 1, alignItems: 'flex-end', paddingTop: 1 },
  // Android applies a nested line height to the whole line.
  period: { lineHeight: undefined },
  details: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
