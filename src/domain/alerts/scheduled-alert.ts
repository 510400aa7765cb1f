import * as v from 'valibot';
import { METRICS } from '../forecast/metric.ts';
import { SKY_COLOR_VERDICTS } from '../sky-color/outlook.ts';
import { SunEventSchema } from '../sun/sun-event.ts';
import { InstantSchema } from '../time/instant.ts';
import { UtcOffsetsSchema } from '../time/utc-offsets.ts';

/** All that is needed to plan and word an alert, so that alerts can be rebuilt without a snapshot. */
const AlertEventSchema = v.object({
  ...SunEventSchema.entries,
  cityId: v.string(),
  scores: v.object(v.entriesFromList(METRICS, v.nullable(v.number()))),
  verdict: v.nullable(v.picklist(SKY_COLOR_VERDICTS)),
  utcOffsets: UtcOffsetsSchema,
});
export type AlertEvent = v.InferOutput<typeof AlertEventSchema>;

export const ScheduledAlertSchema = v.object({
  ...AlertEventSchema.entries,
  /** The system notification id: "cityId:date:kind", with ":eve" appended for a night-before notice. */
  id: v.string(),
  channel: v.picklist(['event', 'nightBefore']),
  fireAt: InstantSchema,
  metric: v.picklist(METRICS),
  /** The event's score in `metric`. */
  score: v.number(),
});
export type ScheduledAlert = v.InferOutput<typeof ScheduledAlertSchema>;
