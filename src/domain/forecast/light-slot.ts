import { computeLightTimeline } from '../sun/light-timeline.ts';
import type { Instant } from '../time/instant.ts';
import type { CityForecast } from './city-forecast.ts';
import type { EventSlot } from './focus.ts';

/** The light timeline follows the focus, except after the last twilight of a day in the polar night. */
export function getLightSlot(
  focusSlot: EventSlot,
  { city, days, utcOffsets }: CityForecast,
  now: Instant,
): EventSlot {
  if (focusSlot.event || focusSlot.kind === 'sunrise') return focusSlot;

  const timeline = computeLightTimeline(city, { ...focusSlot, time: null }, utcOffsets);
  if (!timeline || now < timeline.span.end) return focusSlot;

  const [, tomorrow] = days;
  return { date: tomorrow.date, kind: 'sunrise', event: tomorrow.sunrise };
}
