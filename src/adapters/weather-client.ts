import { parseForecastResponse, parseHistoryResponse } from '../domain/api/parse-response.ts';
import type { Clock, Fetched, FetchFailure, NetworkMonitor, WeatherClient } from '../domain/ports.ts';
import { SECOND_MS } from '../domain/time/instant.ts';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

interface WeatherClientDependencies {
  backendUrl: string;
  clock: Pick<Clock, 'now'>;
  network: Pick<NetworkMonitor, 'isConnected'>;
}

type Attempt =
  | { outcome: 'success'; body: string }
  | { outcome: 'clientError' | 'serverError' | 'timeout' | 'connectionError' };

async function sendRequest(url: string): Promise<Attempt> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, { signal: controller.signal, credentials: 'omit' });
    if (!response.ok) return { outcome: response.status >= 500 ? 'serverError' : 'clientError' };
    return { outcome: 'success', body: await response.text() };
  } catch {
    // Expo's fetch rejects with a plain Error on abort, so only the signal identifies a timeout.
    return { outcome: controller.signal.aborted ? 'timeout' : 'connectionError' };
  } finally {
    clearTimeout(timer);
  }
}

async function sendRequestWithRetry(url: string): Promise<Attempt> {
  const attempt = await sendRequest(url);
  const isFinal = attempt.outcome === 'success' || attempt.outcome === 'clientError';
  return isFinal ? attempt : sendRequest(url);
}

function parseBody<Value>(body: string, parse: (json: unknown) => Value | null): Fetched<Value> {
  try {
    const value = parse(JSON.parse(body));
    return value === null ? createFailure('invalid') : { ok: true, value };
  } catch {
    return createFailure('invalid');
  }
}

function createFailure(reason: FetchFailure): Fetched<never> {
  return { ok: false, reason };
}

export function createWeatherClient({
  backendUrl,
  clock,
  network,
}: WeatherClientDependencies): WeatherClient {
  async function fetchJson<Value>(
    path: string,
    parse: (json: unknown) => Value | null,
  ): Promise<Fetched<Value>> {
    const attempt = await sendRequestWithRetry(backendUrl + path);
    if (attempt.outcome === 'success') return parseBody(attempt.body, parse);
    if (attempt.outcome === 'clientError') return createFailure('refused');
    if (attempt.outcome === 'serverError') return createFailure('failed');

    // The network state can be wrong, so it explains a failure but never prevents a request.
    if (!(await network.isConnected())) return createFailure('offline');
    return createFailure(attempt.outcome === 'timeout' ? 'timeout' : 'failed');
  }

  return {
    fetchForecast: (city, dayCount) =>
      fetchJson(`/forecast?lat=${city.lat}&lon=${city.lon}&days=${dayCount}`, (json) =>
        parseForecastResponse(json, city, clock.now()),
      ),
    fetchHistory: (city, date) =>
      fetchJson(`/history?lat=${city.lat}&lon=${city.lon}&dt=${date}`, (json) =>
        parseHistoryResponse(json, city, date, clock.now()),
      ),
  };
}
