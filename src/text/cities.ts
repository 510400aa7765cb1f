import type { CityMatch } from '../domain/cities/city-match.ts';
import type { City } from '../domain/cities/city.ts';
import { MAX_MATCH_DISTANCE_KM } from '../domain/cities/match-distance.ts';
import type { ComparisonRow } from '../domain/forecast/comparison.ts';
import { getDisplayedMetric, type Metric } from '../domain/forecast/metric.ts';
import type { ClockFormat, DistanceUnit } from '../domain/settings.ts';
import type { EventKind } from '../domain/sun/sun-event.ts';
import { formatCityArea } from './country.ts';
import { formatAbsentEvent, formatEventDay, formatSlotName } from './event-name.ts';
import { EVENT_LABELS } from './labels.ts';
import { describeScore } from './score.ts';
import { formatTime } from './time.ts';
import { formatDistance } from './units.ts';

export const CITIES_TEXT = {
  matchLocation: 'Match my location',
  search: 'Search cities',
  clearSearch: 'Clear search',
  saved: 'Saved',
  savedHint: 'Star places to compare their next sunrise and sunset.',
  allCities: 'All cities',
  noMatch: 'No matching supported city',
  noMatchHint: 'Check the spelling, or try the nearest town.',
  loading: 'Loading cities…',
  loadFailed: "Couldn't load the city list. Check your connection.",
  best: 'Best',
};

export function formatMatchHint(unit: DistanceUnit): string {
  return `Nearest supported city within ${formatDistance(MAX_MATCH_DISTANCE_KM, unit)}`;
}

export function formatDestination(destination: string): string {
  return `For ${destination}`;
}

export function formatStarAction(city: City, isSaved: boolean): string {
  return isSaved ? `Remove ${city.name} from saved places` : `Save ${city.name}`;
}

export function describeCityMatch({ city, destination }: CityMatch, isSelected: boolean): string {
  return [
    city.name,
    formatCityArea(city),
    destination && formatDestination(destination),
    isSelected && 'selected',
  ]
    .filter(Boolean)
    .join(', ');
}

/** The day of a compared event on its own city's clock, or null when the event does not occur. */
export function formatComparedDay({ forecast, cells }: ComparisonRow, kind: EventKind): string | null {
  const { event } = cells[kind];
  return event && formatEventDay(event, forecast.days[0].date, forecast.utcOffsets);
}

/** The day that all events of a column share, or null when they differ. */
export function findSharedDay(rows: readonly ComparisonRow[], kind: EventKind): string | null {
  const [firstDay = null, ...otherDays] = rows.flatMap((row) => formatComparedDay(row, kind) ?? []);
  return otherDays.every((day) => day === firstDay) ? firstDay : null;
}

export function formatColumnHeading(kind: EventKind, sharedDay: string | null): string {
  return sharedDay ? `${EVENT_LABELS[kind]}\n${sharedDay}` : `Next\n${kind}`;
}

export function describeComparedEvent(
  { forecast, cells }: ComparisonRow,
  kind: EventKind,
  metric: Metric,
  clockFormat: ClockFormat,
): string {
  const { event, isBest } = cells[kind];
  if (!event) return formatAbsentEvent(kind);
  const time = formatTime(event.time, { utcOffsets: forecast.utcOffsets, clockFormat });
  const description = describeScore(
    `${formatSlotName(cells[kind], forecast)} at ${time}`,
    event[getDisplayedMetric(metric)],
  );
  return isBest ? `${description}, best` : description;
}
