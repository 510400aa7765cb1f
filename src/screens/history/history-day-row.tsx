import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HistoryRow } from '../../domain/forecast/history-rows.ts';
import { EVENT_KINDS, type EventKind } from '../../domain/sun/sun-event.ts';
import type { LocalDate } from '../../domain/time/local-date.ts';
import { formatWeekdayAndDay } from '../../text/date.ts';
import { formatAbsentEvent } from '../../text/event-name.ts';
import { describeHistoryRow, HISTORY_TEXT } from '../../text/history.ts';
import { EVENT_LABELS } from '../../text/labels.ts';
import { NO_SCORE } from '../../text/score.ts';
import { formatTime } from '../../text/time.ts';
import { formatPercent } from '../../text/units.ts';
import { DescribedTouchable } from '../../ui/controls/described-touchable.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Row } from '../../ui/layout/row.tsx';
import { TableRow } from '../../ui/layout/table-row.tsx';
import { useLayout } from '../../ui/layout/use-layout.ts';
import { Score } from '../../ui/score/score.tsx';
import { Text } from '../../ui/text.tsx';
import { colors, spacing } from '../../ui/tokens.ts';
import { useTimeFormat } from '../shell/use-time-format.ts';
import { EventCell } from './event-cell.tsx';
import { HistoryDayDetails } from './history-day-details.tsx';

/** The right padding leaves room for the chevron. */
export const ROW_PADDING = {
  paddingLeft: spacing.lg,
  paddingRight: 2 * spacing.lg,
  paddingTop: spacing.sm,
  paddingBottom: spacing.sm,
};

interface HistoryDayRowProps {
  row: HistoryRow;
  isExpanded: boolean;
  onToggle: (date: LocalDate) => void;
}

export function HistoryDayRow({ row, isExpanded, onToggle }: HistoryDayRowProps): ReactNode {
  const { clockFormat } = useTimeFormat(row);
  const dayLabel = (
    <Text weight="medium" color={row.hasData ? 'text' : 'soft'}>
      {formatWeekdayAndDay(row.date)}
    </Text>
  );

  if (!row.hasData) {
    return (
      <View testID="history-row" accessible style={styles.summary}>
        <TableRow label={dayLabel} columns={EVENT_KINDS}>
          {(kind) => kind === 'sunrise' && <Text color="soft">{HISTORY_TEXT.noData}</Text>}
        </TableRow>
      </View>
    );
  }

  return (
    <View testID="history-row" style={isExpanded && styles.expanded}>
      <DescribedTouchable
        description={describeHistoryRow(row, clockFormat)}
        aria-expanded={isExpanded}
        pressedColor="raised"
        onPress={() => onToggle(row.date)}
      >
        <View style={styles.summary}>
          <TableRow label={dayLabel} columns={EVENT_KINDS}>
            {(kind) => <EventSummary row={row} kind={kind} />}
          </TableRow>
          <View style={styles.chevron}>
            <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} size={18} color="soft" />
          </View>
        </View>
      </DescribedTouchable>
      {isExpanded && (
        <View style={styles.details}>
          <HistoryDayDetails row={row} />
        </View>
      )}
    </View>
  );
}

function EventSummary({ row, kind }: { row: HistoryRow; kind: EventKind }): ReactNode {
  const format = useTimeFormat(row);
  const { isSmall } = useLayout();
  const event = row[kind];
  if (!event)
    return (
      <Text variant="small" color="soft">
        {formatAbsentEvent(kind)}
      </Text>
    );

  return (
    <EventCell kind={kind}>
      {event.predictionScore === null ? (
        <Text color="soft">{NO_SCORE}</Text>
      ) : (
        <Score name={EVENT_LABELS[kind]} score={event.predictionScore} />
      )}
      <Row wraps gap="xs" style={(isSmall || format.clockFormat === '12h') && styles.stacked}>
        <Text variant="small" color="soft" isNumeric>
          {formatTime(event.time, format)}
        </Text>
        {event.cloudPct !== null && (
          <Row gap="xxs">
            <Icon name="cloud" size={14} color="soft" />
            <Text variant="small" color="soft" isNumeric>
              {formatPercent(event.cloudPct)}
            </Text>
          </Row>
        )}
      </Row>
    </EventCell>
  );
}

const styles = StyleSheet.create({
  summary: { ...ROW_PADDING, minHeight: 55, justifyContent: 'center' },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  expanded: { backgroundColor: colors.raised },
  chevron: { position: 'absolute', top: 0, bottom: 0, right: spacing.md, justifyContent: 'center' },
  details: { ...ROW_PADDING, paddingTop: 0, paddingBottom: spacing.md, gap: spacing.sm },
});
