import type { HistoryRow } from '../domain/forecast/history-rows.ts';
import type { FetchFailure } from '../domain/ports.ts';
import type { ClockFormat } from '../domain/settings.ts';
import { EVENT_KINDS } from '../domain/sun/sun-event.ts';
import { formatDateRange, formatLongDate, formatWeekday } from './date.ts';
import { formatAbsentEvent } from './event-name.ts';
import { EVENT_LABELS } from './labels.ts';
import { describeScore } from './score.ts';
import { formatTime } from './time.ts';
import { formatPercent } from './units.ts';

export const HISTORY_TEXT = { day: 'Day', noData: 'No data', loading: 'Loading the past week…' };

export function formatHistorySubtitle(cityName: string, rows: readonly HistoryRow[]): string {
  const [first] = rows;
  const last = rows.at(-1);
  return first && last ? `${cityName} · ${formatDateRange(first.date, last.date)}` : cityName;
}

export function formatHistoryFailure(reason: FetchFailure): string {
  return reason === 'offline' ? 'Connect to load the missing days.' : "Couldn't load every day.";
}

export function describeHistoryChart(rows: readonly HistoryRow[]): string {
  const days = rows.map((row) => {
    const scores = EVENT_KINDS.map((kind) => `${kind} ${row[kind]?.predictionScore ?? 'none'}`);
    return `${formatWeekday(row.date)}: ${scores.join(', ')}.`;
  });
  return `Prediction scores of the last 7 days. ${days.join(' ')}`;
}

export function describeHistoryRow(row: HistoryRow, clockFormat: ClockFormat): string {
  const events = EVENT_KINDS.map((kind) => {
    const event = row[kind];
    if (!event) return formatAbsentEvent(kind);
    const time = formatTime(event.time, { utcOffsets: row.utcOffsets, clockFormat });
    const score = describeScore(`${EVENT_LABELS[kind]} ${time}`, event.predictionScore);
    return event.cloudPct === null ? score : `${score}, cloud ${formatPercent(event.cloudPct)}`;
  });
  return [formatLongDate(row.date), ...events].join('. ');
}
