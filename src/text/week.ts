import type { CityForecast } from '../domain/forecast/city-forecast.ts';
import type { EventForecast } from '../domain/forecast/event-forecast.ts';
import type { WeekCell } from '../domain/forecast/week-outlook.ts';
import type { LocalDate } from '../domain/time/local-date.ts';
import { formatShortWeekday } from './date.ts';
import { formatEventDay, formatSlotName } from './event-name.ts';
import { describeScore } from './score.ts';
import { VERDICT_LABELS } from './sky-color.ts';

const DAYS_WITH_POSSESSIVE = ['today', 'tomorrow'];

export const WEEK_TEXT = {
  title: 'Next 7 days',
  legend: 'Sunrise above, sunset below. Later days are less sure.',
  absentEvent: 'None',
};

export function formatDayHeading(date: LocalDate, today: LocalDate): string {
  return date === today ? 'Today' : formatShortWeekday(date);
}

/** "Best: Saturday sunrise" or "Best: today's sunset". */
export function formatBestEvent(event: EventForecast, { days, utcOffsets }: CityForecast): string {
  const day = formatEventDay(event, days[0].date, utcOffsets);
  return `Best: ${DAYS_WITH_POSSESSIVE.includes(day) ? `${day}'s` : day} ${event.kind}`;
}

/** "Best sunrise: Saturday". */
export function formatBestOfKind(event: EventForecast, { days, utcOffsets }: CityForecast): string {
  return `Best ${event.kind}: ${formatEventDay(event, days[0].date, utcOffsets)}`;
}

export function describeWeekCell(cell: WeekCell, forecast: CityForecast): string {
  const name = formatSlotName(cell, forecast);
  if (!cell.event) return name;
  return [
    describeScore(name, cell.score),
    cell.hasBestColorChance && VERDICT_LABELS.best,
    cell.isBest && 'best of the week',
    !cell.isUpcoming && 'past',
  ]
    .filter(Boolean)
    .join(', ');
}
