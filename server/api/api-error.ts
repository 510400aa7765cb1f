import { SECOND_MS, type Instant } from '../../src/domain/time/instant.ts';
import type { Failure, FailureCode } from '../sources/source.ts';

type ErrorStatus = 400 | 404 | 500 | 502 | 503 | 504;

const DEFAULT_RETRY_DELAY_MS = 5 * SECOND_MS;

const FAILURES: Record<FailureCode, { status: ErrorStatus; message: string }> = {
  provider_unreachable: { status: 502, message: 'The connection to the weather provider failed.' },
  provider_error: { status: 502, message: 'The weather provider returned an error status.' },
  provider_invalid_response: { status: 502, message: 'The weather provider returned no usable data.' },
  provider_rate_limited: { status: 503, message: "The weather provider's rate limit is reached." },
  budget_exhausted: { status: 503, message: 'The budget of weather provider calls is exhausted.' },
  queue_full: { status: 503, message: 'Too many cities are waiting for the weather provider.' },
  provider_timeout: { status: 504, message: 'The weather provider timed out.' },
};

/** An error whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
  readonly status: ErrorStatus;
  readonly code: string;
  readonly headers: Record<string, string>;

  constructor(status: ErrorStatus, code: string, message: string, headers: Record<string, string> = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.headers = headers;
  }
}

export function toApiError({ code, retryAt }: Failure, now: Instant): ApiError {
  const { status, message } = FAILURES[code];
  const delayMs = retryAt === undefined ? DEFAULT_RETRY_DELAY_MS : Math.max(retryAt - now, 0);
  return new ApiError(status, code, message, { 'Retry-After': String(Math.ceil(delayMs / SECOND_MS)) });
}
