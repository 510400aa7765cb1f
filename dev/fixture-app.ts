import type { Hono } from 'hono';
import { pino } from 'pino';
import { createApp } from '../server/app.ts';
import { DEFAULT_TIMEOUTS } from '../server/options.ts';
import { NO_LIMITS } from '../server/quota/call-budget.ts';
import type { Instant } from '../src/domain/time/instant.ts';
import { createSampleSource } from './sample-source.ts';

/** The real backend on sample weather. It has no quota and logs only warnings and errors. */
export function createFixtureApp(now: () => Instant): Hono {
  return createApp({
    source: createSampleSource(now),
    limits: NO_LIMITS,
    timeouts: DEFAULT_TIMEOUTS,
    logger: pino({ level: 'warn' }),
    now,
  });
}
