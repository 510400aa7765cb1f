import { MINUTE_MS, SECOND_MS, type Instant } from '../../src/domain/time/instant.ts';
import type { Dataset, Failure } from '../sources/source.ts';

const MAX_DELAY_MS = 5 * MINUTE_MS;

export interface Backoff {
  recordSuccess(dataset: Dataset): void;
  recordFailure(dataset: Dataset, failure: Failure): void;
  /** The failure that suspends requests for `dataset`, or null when one may be sent. */
  getActiveFailure(dataset: Dataset): Failure | null;
}

/** A weather failure suspends every dataset. Any other failure suspends only its own. */
export function createBackoff(now: () => Instant): Backoff {
  const states = new Map<Dataset, { failure: Failure; failureCount: number; retryAt: Instant }>();

  function getOwnFailure(dataset: Dataset): Failure | null {
    const state = states.get(dataset);
    return state && now() < state.retryAt ? { ...state.failure, retryAt: state.retryAt } : null;
  }

  return {
    recordSuccess(dataset) {
      states.delete(dataset);
    },
    recordFailure(dataset, failure) {
      const previousCount = states.get(dataset)?.failureCount ?? 0;
      // 0, 1, 3, 7 s and so on. The first delay is 0, so that the app's one retry reaches the provider.
      const delayMs = Math.min((2 ** previousCount - 1) * SECOND_MS, MAX_DELAY_MS);
      const retryAt = Math.max(failure.retryAt ?? 0, now() + delayMs);
      states.set(dataset, { failure, failureCount: previousCount + 1, retryAt });
    },
    getActiveFailure: (dataset) => getOwnFailure('weather') ?? getOwnFailure(dataset),
  };
}
