import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CityForecast } from '../../domain/forecast/city-forecast.ts';
import type { EventSlot } from '../../domain/forecast/focus.ts';
import { formatSlotName } from '../../text/event-name.ts';
import { METRIC_LABELS } from '../../text/labels.ts';
import { formatTime } from '../../text/time.ts';
import { Row, SplitRow } from '../../ui/layout/row.tsx';
import { useLayout } from '../../ui/layout/use-layout.ts';
import { Score } from '../../ui/score/score.tsx';
import { Text } from '../../ui/text.tsx';
import { colors, spacing } from '../../ui/tokens.ts';
import { useTimeFormat } from '../shell/use-time-format.ts';
import { CityButton } from './city-button.tsx';

/** Names the city and the event that the lower cards describe, once the focus card has scrolled away. */
export function CompactHeader({ slot, forecast }: { slot: EventSlot; forecast: CityForecast }): ReactNode {
  const format = useTimeFormat(forecast);
  // With large text it would cover much of the screen.
  if (useLayout().isNarrow) return null;

  const { event } = slot;
  const name = formatSlotName(slot, forecast);
  return (
    <SplitRow style={styles.header}>
      <CityButton name={forecast.city.name} variant="heading" />
      <Row align="baseline" style={styles.event}>
        <Text variant="small" color="soft">
          {event ? `${name} ${formatTime(event.time, format)}` : name}
        </Text>
        {event && <Score name={METRIC_LABELS.predictionScore} score={event.predictionScore} />}
      </Row>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.page,
  },
  event: { padding: spacing.xs },
});
