import type { Coordinates } from '../../src/domain/cities/city.ts';
import type { Instant } from '../../src/domain/time/instant.ts';
import type { BackendOptions } from '../options.ts';
import type { Dataset, Result } from '../sources/source.ts';
import { hasValuesFrom, type HourlySeries } from '../weather/hourly-series.ts';
import { createBackoff } from './backoff.ts';
import { createCallBudget, type CallLimits } from './call-budget.ts';

/** In order of priority. */
const JOB_KINDS = ['firstForecast', 'refresh', 'lightPath', 'aerosol'] as const;
export type JobKind = (typeof JOB_KINDS)[number];

export const MAX_WAITING_JOBS_PER_KIND = 200;
/** A batch takes no further job once it has this many points. */
const BATCH_POINT_COUNT = 50;

interface Job {
  points: readonly Coordinates[];
  resolve(result: Result<HourlySeries[]>): void;
}

export interface ProviderStatus {
  remainingCalls: CallLimits;
  lastSuccessAt: Instant | null;
}

export interface ProviderQueue {
  enqueueJob(kind: JobKind, points: readonly Coordinates[]): Promise<Result<HourlySeries[]>>;
  getStatus(): ProviderStatus;
}

export function getDataset(kind: JobKind): Dataset {
  return kind === 'firstForecast' || kind === 'refresh' ? 'weather' : kind;
}

/** Sends one provider request at a time, within the budget. Waiting jobs of one kind share a request. */
export function createProviderQueue({
  source,
  limits,
  timeouts,
  logger,
  now,
}: BackendOptions): ProviderQueue {
  const budget = createCallBudget(limits, now);
  const backoff = createBackoff(now);
  const waitingJobs: Record<JobKind, Job[]> = { firstForecast: [], refresh: [], lightPath: [], aerosol: [] };
  let isRequestInFlight = false;
  let lastSuccessAt: Instant | null = null;

  async function enqueueJob(kind: JobKind, points: readonly Coordinates[]): Promise<Result<HourlySeries[]>> {
    if (waitingJobs[kind].length >= MAX_WAITING_JOBS_PER_KIND) return { ok: false, code: 'queue_full' };

    return new Promise((resolve) => {
      waitingJobs[kind].push({ points, resolve });
      void drainQueue();
    });
  }

  async function drainQueue(): Promise<void> {
    while (!isRequestInFlight) {
      const kind = JOB_KINDS.find((candidate) => waitingJobs[candidate].length > 0);
      if (!kind) return;
      const batch = takeBatch(kind);
      if (batch.length > 0) resolveBatch(batch, await sendRequest(getDataset(kind), listPoints(batch)));
    }
  }

  /** Charges the budget for each job that it takes, and fails the jobs that may not be sent. */
  function takeBatch(kind: JobKind): Job[] {
    const dataset = getDataset(kind);
    const batch: Job[] = [];
    while (listPoints(batch).length < BATCH_POINT_COUNT) {
      const job = waitingJobs[kind].shift();
      if (!job) break;
      const weight = job.points.length * source.getCallWeight(dataset);
      const refusal =
        backoff.getActiveFailure(dataset) ?? budget.spendCalls(weight, kind !== 'firstForecast');
      if (refusal) job.resolve(refusal);
      else batch.push(job);
    }
    return batch;
  }

  async function sendRequest(dataset: Dataset, points: Coordinates[]): Promise<Result<HourlySeries[]>> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeouts.providerRequestMs);
    isRequestInFlight = true;
    const result = await source.fetchSeries(dataset, points, controller.signal);
    isRequestInFlight = false;
    clearTimeout(timer);

    const logFields = { dataset, pointCount: points.length };
    if (!result.ok) {
      backoff.recordFailure(dataset, result);
      logger.warn({ ...logFields, code: result.code, detail: result.detail }, 'Provider request failed');
      return backoff.getActiveFailure(dataset) ?? result;
    }
    // Nulls can be specific to a point, so they do not raise the backoff that all points share.
    backoff.recordSuccess(dataset);
    if (result.value.some((series) => hasValuesFrom(series, now()))) lastSuccessAt = now();
    logger.info(logFields, 'Provider request succeeded');
    return result;
  }

  function resolveBatch(batch: readonly Job[], result: Result<HourlySeries[]>): void {
    if (!result.ok) return batch.forEach((job) => job.resolve(result));
    const remainingSeries = [...result.value];
    for (const job of batch) job.resolve({ ok: true, value: remainingSeries.splice(0, job.points.length) });
  }

  return { enqueueJob, getStatus: () => ({ remainingCalls: budget.getRemainingCalls(), lastSuccessAt }) };
}

function listPoints(batch: readonly Job[]): Coordinates[] {
  return batch.flatMap((job) => job.points);
}
