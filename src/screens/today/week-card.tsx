import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CityForecast } from '../../domain/forecast/city-forecast.ts';
import type { EventForecast } from '../../domain/forecast/event-forecast.ts';
import type { EventKey } from '../../domain/forecast/focus.ts';
import { buildWeekOutlook, RELIABLE_DAY_COUNT } from '../../domain/forecast/week-outlook.ts';
import { EVENT_KINDS } from '../../domain/sun/sun-event.ts';
import { nowAtom } from '../../state/atoms/now.ts';
import { alertMetricAtom } from '../../state/atoms/settings.ts';
import { formatMetricNote } from '../../text/score.ts';
import { VERDICT_LABELS } from '../../text/sky-color.ts';
import { formatBestEvent, formatBestOfKind, formatDayHeading, WEEK_TEXT } from '../../text/week.ts';
import { Heading } from '../../ui/heading.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Card } from '../../ui/layout/card.tsx';
import { Row, SplitRow } from '../../ui/layout/row.tsx';
import { useLayout } from '../../ui/layout/use-layout.ts';
import { Text } from '../../ui/text.tsx';
import { colors, spacing } from '../../ui/tokens.ts';
import { WEEK_CELL_HEIGHT, WeekCellButton } from './week-cell-button.tsx';

const MIN_DAY_WIDTH = 38;

interface WeekCardProps {
  forecast: CityForecast;
  /** The event that the user selected, if any. */
  focusEvent: EventForecast | null;
  onSelect: (key: EventKey) => void;
}

export function WeekCard({ forecast, focusEvent, onSelect }: WeekCardProps): ReactNode {
  const now = useAtomValue(nowAtom);
  const metric = useAtomValue(alertMetricAtom);
  const { textScale, isSmall, isNarrow } = useLayout();
  const { days, best, bestOfOtherKind } = buildWeekOutlook(forecast, metric, now);
  const hasColorMark = days.some((day) => day.sunrise.hasBestColorChance || day.sunset.hasBestColorChance);
  const metricNote = formatMetricNote(metric);

  return (
    <Card testID="week-card">
      <SplitRow align="flex-start">
        <Heading>{WEEK_TEXT.title}</Heading>
        <View style={styles.bestEvents}>
          {best && <Text weight="medium">{formatBestEvent(best, forecast)}</Text>}
          {bestOfOtherKind && (
            <Text variant="small" color="soft">
              {formatBestOfKind(bestOfOtherKind, forecast)}
            </Text>
          )}
        </View>
      </SplitRow>
      <View style={styles.grid}>
        {!isSmall && (
          <View style={styles.rowIcons}>
            {EVENT_KINDS.map((kind) => (
              <Row key={kind} style={{ height: WEEK_CELL_HEIGHT * textScale }}>
                <Icon name={kind} size={18} color="soft" />
              </Row>
            ))}
          </View>
        )}
        {days.map((day, index) => (
          <View
            key={day.date}
            style={[styles.day, { flexBasis: MIN_DAY_WIDTH * textScale, flexGrow: isNarrow ? 0 : 1 }]}
          >
            <View style={[styles.dayHeading, index >= RELIABLE_DAY_COUNT && styles.uncertain]}>
              <Text variant="small" color={index === 0 ? 'text' : 'soft'} isCentered>
                {formatDayHeading(day.date, forecast.days[0].date)}
              </Text>
            </View>
            {EVENT_KINDS.map((kind) => (
              <WeekCellButton
                key={kind}
                cell={day[kind]}
                forecast={forecast}
                isSelected={focusEvent !== null && day[kind].event === focusEvent}
                onSelect={onSelect}
              />
            ))}
          </View>
        ))}
      </View>
      {hasColorMark && (
        <Row gap="xs">
          <Icon name="skyColor" size={11} color="golden" isFilled />
          <Text variant="small" color="soft">
            {VERDICT_LABELS.best}
          </Text>
        </Row>
      )}
      <Text variant="caption" color="soft">
        {WEEK_TEXT.legend}
      </Text>
      {metricNote !== null && (
        <Text variant="caption" color="soft">
          {metricNote}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bestEvents: { alignItems: 'flex-end', maxWidth: '100%', paddingTop: spacing.xxs },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.sm,
    marginTop: spacing.xs,
  },
  rowIcons: {
    justifyContent: 'flex-end',
    gap: spacing.xxs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
  },
  day: { gap: spacing.xxs },
  dayHeading: {
    paddingBottom: spacing.xs,
    marginBottom: spacing.xxs,
    borderBottomWidth: 1,
    borderColor: colors.edge,
  },
  uncertain: { borderColor: colors.line },
});
