import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HistoryRow } from '../../domain/forecast/history-rows.ts';
import { EVENT_KINDS } from '../../domain/sun/sun-event.ts';
import type { LocalDate } from '../../domain/time/local-date.ts';
import { HISTORY_TEXT } from '../../text/history.ts';
import { EVENT_LABELS } from '../../text/labels.ts';
import { BarSwatch } from '../../ui/graphics/history-chart.tsx';
import { Card, Divider } from '../../ui/layout/card.tsx';
import { Row } from '../../ui/layout/row.tsx';
import { TableRow } from '../../ui/layout/table-row.tsx';
import { useLayout } from '../../ui/layout/use-layout.ts';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { HistoryDayRow, ROW_PADDING } from './history-day-row.tsx';

export function HistoryList({ rows }: { rows: readonly HistoryRow[] }): ReactNode {
  const [expandedDate, setExpandedDate] = useState<LocalDate | null>(null);
  const { isNarrow } = useLayout();
  const toggleDate = (date: LocalDate): void =>
    setExpandedDate((current) => (current === date ? null : date));

  return (
    <View>
      <TableRow
        style={styles.headings}
        label={
          !isNarrow && (
            <Text variant="small" color="soft">
              {HISTORY_TEXT.day}
            </Text>
          )
        }
        columns={EVENT_KINDS}
      >
        {(kind) => (
          <Row gap="xs">
            <BarSwatch kind={kind} />
            <Text variant="small" color="soft">
              {EVENT_LABELS[kind]}
            </Text>
          </Row>
        )}
      </TableRow>
      <Card isFullBleed>
        {rows.toReversed().map((row, index) => (
          <Fragment key={row.date}>
            {index > 0 && <Divider />}
            <HistoryDayRow row={row} isExpanded={row.date === expandedDate} onToggle={toggleDate} />
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  headings: { ...ROW_PADDING, paddingTop: spacing.xs },
});
