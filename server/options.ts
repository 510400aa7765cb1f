import type { Logger } from 'pino';
import { SECOND_MS, type Instant } from '../src/domain/time/instant.ts';
import type { CallLimits } from './quota/call-budget.ts';
import type { WeatherSource } from './sources/source.ts';

export interface Timeouts {
  /** Limits one provider request. */
  providerRequestMs: number;
  /** Limits the delay that a refresh, a light path or an aerosol request adds to a forecast. */
  refreshWaitMs: number;
  /** Limits a client's whole wait. It must exceed `providerRequestMs` and stay below the app's 10 s. */
  totalWaitMs: number;
}

export const DEFAULT_TIMEOUTS: Timeouts = {
  providerRequestMs: 6 * SECOND_MS,
  refreshWaitMs: 2 * SECOND_MS,
  totalWaitMs: 8 * SECOND_MS,
};

/** Everything that an entry point passes to createApp. */
export interface BackendOptions {
  source: WeatherSource;
  limits: CallLimits;
  timeouts: Timeouts;
  logger: Logger;
  now: () => Instant;
}
