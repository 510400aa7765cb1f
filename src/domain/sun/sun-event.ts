import * as v from 'valibot';
import { InstantSchema, MINUTE_MS, type TimeRange } from '../time/instant.ts';
import { LocalDateSchema } from '../time/local-date.ts';

export const EVENT_KINDS = ['sunrise', 'sunset'] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

export const SunEventSchema = v.object({
  /** The date of the event's solar noon. Near the poles, `time` can fall on an adjacent date. */
  date: LocalDateSchema,
  kind: v.picklist(EVENT_KINDS),
  time: InstantSchema,
});
export type SunEvent = v.InferOutput<typeof SunEventSchema>;

const WINDOW_MINUTES = {
  sunrise: { before: 30, after: 45 },
  sunset: { before: 45, after: 30 },
};

export function getShootingWindow({ kind, time }: Pick<SunEvent, 'kind' | 'time'>): TimeRange {
  const { before, after } = WINDOW_MINUTES[kind];
  return { start: time - before * MINUTE_MS, end: time + after * MINUTE_MS };
}
