import type { ReactNode } from 'react';
import type { HistoryRow } from '../../domain/forecast/history-rows.ts';
import { RATINGS } from '../../domain/scores/scores.ts';
import { EVENT_KINDS } from '../../domain/sun/sun-event.ts';
import { EVENT_LABELS, METRIC_LABELS } from '../../text/labels.ts';
import { MISSING_VALUE } from '../../text/score.ts';
import { VERDICT_LABELS } from '../../text/sky-color.ts';
import { TableRow } from '../../ui/layout/table-row.tsx';
import { Score } from '../../ui/score/score.tsx';
import { Text } from '../../ui/text.tsx';
import { EventCell } from './event-cell.tsx';

export function HistoryDayDetails({ row }: { row: HistoryRow }): ReactNode {
  const hasVerdict = EVENT_KINDS.some((kind) => row[kind]?.skyColor);
  return (
    <>
      {RATINGS.map((rating) => (
        <TableRow
          key={rating}
          label={
            <Text variant="small" color="soft">
              {METRIC_LABELS[rating]}
            </Text>
          }
          columns={EVENT_KINDS}
        >
          {(kind) => (
            <EventCell kind={kind}>
              <Score
                name={`${EVENT_LABELS[kind]} ${METRIC_LABELS[rating]}`}
                score={row[kind]?.[rating] ?? null}
                size="small"
              />
            </EventCell>
          )}
        </TableRow>
      ))}
      {hasVerdict && (
        <TableRow
          label={
            <Text variant="small" color="soft">
              {METRIC_LABELS.skyColor}
            </Text>
          }
          columns={EVENT_KINDS}
        >
          {(kind) => {
            const verdict = row[kind]?.skyColor?.verdict;
            return (
              <EventCell kind={kind}>
                <Text variant="small">{verdict ? VERDICT_LABELS[verdict] : MISSING_VALUE}</Text>
              </EventCell>
            );
          }}
        </TableRow>
      )}
    </>
  );
}
