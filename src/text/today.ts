import type { CityForecast } from '../domain/forecast/city-forecast.ts';
import type { EventForecast, ScoredEvent } from '../domain/forecast/event-forecast.ts';
import { HOUR_MS, type Instant } from '../domain/time/instant.ts';
import { formatShortDate, formatShortWeekday } from './date.ts';
import { toLocalDate } from '../domain/time/utc-offsets.ts';
import { EVENT_LABELS } from './labels.ts';
import { formatBand } from './score.ts';
import { VERDICT_LABELS } from './sky-color.ts';
import { formatDuration, formatTime, formatTimeRange, type TimeFormat } from './time.ts';

const COUNTDOWN_HORIZON_MS = 12 * HOUR_MS;

export const TODAY_TEXT = {
  refresh: 'Refresh forecast',
  prediction: 'Prediction',
  shootingWindow: 'Shooting window',
  window: 'Window',
  photoScore: 'Photography score',
  usesCurrentConditions: 'with current conditions',
  now: 'Now',
  temperature: 'Temperature',
  cloudCover: 'Cloud cover',
  visibility: 'Visibility',
  upNext: 'Up next',
  showEventHint: 'Shows its ratings and light',
  backToNow: 'Back to now',
  loading: 'Loading the forecast…',
  noForecast: 'No forecast yet. Connect to load.',
  noWeather: 'The forecast has no weather for this hour.',
  polarDay: 'Midnight sun: it stays above the horizon.',
  polarNight: 'Polar night: the sun stays below the horizon.',
};

export function formatChangeCityAction(cityName: string): string {
  return `${cityName}, change city`;
}

export function formatShareAction({ kind }: EventForecast): string {
  return `Share this ${kind}`;
}

export function formatWindow({ windowStart, windowEnd }: EventForecast, format: TimeFormat): string {
  return formatTimeRange({ start: windowStart, end: windowEnd }, format);
}

/** "in 3 h 53 min" or "Window open now". Null for an event more than 12 hours away. */
export function formatCountdown({ time, windowStart }: EventForecast, now: Instant): string | null {
  if (now >= windowStart) return 'Window open now';
  return time - now <= COUNTDOWN_HORIZON_MS ? `in ${formatDuration(time - now)}` : null;
}

/** Explains a prediction score when the backend sent no cloud layers for a sky colour verdict. */
export function describeConditions({ cloudPct, visKm, rainChancePct }: ScoredEvent): string {
  if (rainChancePct >= 50) return 'Rain may hide the sun.';
  if (visKm < 5) return 'Poor visibility will mute the light.';
  if (cloudPct > 70) return 'Heavy cloud may hide the sun.';
  if (cloudPct < 20) return 'Little cloud to catch colour.';
  return rainChancePct < 10
    ? 'Enough cloud to catch colour, and no rain.'
    : 'Enough cloud to catch colour, if it stays dry.';
}

/** One line with a calendar date, because the recipient may read it on another day. */
export function formatShareText(event: EventForecast, { city }: CityForecast, format: TimeFormat): string {
  const date = toLocalDate(event.time, format.utcOffsets);
  return [
    `${EVENT_LABELS[event.kind]} in ${city.name}, ${formatShortWeekday(date)} ${formatShortDate(date)} at ${formatTime(event.time, format)}`,
    event.predictionScore !== null && `score ${event.predictionScore} ${formatBand(event.predictionScore)}`,
    event.skyColor && VERDICT_LABELS[event.skyColor.verdict],
    `shooting window ${formatWindow(event, format)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}
