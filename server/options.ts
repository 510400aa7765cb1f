import type { Logger } from 'pino';
import { SECOND_MS, type Instant } from '../src/domain/time/instant.ts';
import type { CallLimits } from './quota/call-budget.ts';
import type { WeatherSource } from './sources/source.ts';

export interface Timeouts {
  /** Limits one provider request, and a client's wait for a city that has no cached weather. */
  requiredMs: number;
  /** Limits the delay that a refresh, a light path or an aerosol request adds to a forecast. */
  optionalMs: number;
}

/** Their sum is the slowest response. It must stay below the app's timeout of 10 s. */
export const DEFAULT_TIMEOUTS: Timeouts = { requiredMs: 6 * SECOND_MS, optionalMs: 2 * SECOND_MS };

/** Everything that an entry point passes to createApp. */
export interface BackendOptions {
  source: WeatherSource;
  limits: CallLimits;
  timeouts: Timeouts;
  logger: Logger;
  now: () => Instant;
}
