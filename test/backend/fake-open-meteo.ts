import { EventEmitter, once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Dataset } from '../../server/sources/source.ts';
import type { Coordinates } from '../../src/domain/cities/city.ts';
import { DAY_MS, HOUR_MS, SECOND_MS, type Instant } from '../../src/domain/time/instant.ts';
import { getConstantValue, type ValueGenerator } from './fake-values.ts';

export interface ProviderRequest {
  url: URL;
  headers: IncomingMessage['headers'];
  dataset: Dataset;
  points: Coordinates[];
  names: string[];
  times: Instant[];
  /** The calls that Open-Meteo counts for the request. */
  weight: number;
  /** Sends the regular response. A test calls it to end a `hang` fault. */
  sendValues(): void;
}

export type Fault = (response: ServerResponse, request: ProviderRequest) => void;

export interface FakeOpenMeteo {
  /** Serves both /v1/forecast and /v1/air-quality. */
  origin: string;
  getValue: ValueGenerator;
  /** A fault replaces the regular response for its dataset. */
  faults: Partial<Record<Dataset, Fault>>;
  onRequest(listener: (request: ProviderRequest) => void): void;
  /** Resolves when the next request for `dataset` arrives. */
  waitForRequest(dataset: Dataset): Promise<ProviderRequest>;
  close(): void;
}

/** Starts a loopback server that responds in Open-Meteo's format, for the UTC days around `now`. */
export async function startFakeOpenMeteo(
  now: () => Instant,
  getValue: ValueGenerator = getConstantValue,
): Promise<FakeOpenMeteo> {
  const emitter = new EventEmitter();
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');

  const provider: FakeOpenMeteo = {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    getValue,
    faults: {},
    onRequest: (listener) => emitter.on('request', listener),
    waitForRequest: async (dataset) => (await once(emitter, dataset))[0],
    close: () => server.close().closeAllConnections(),
  };

  server.on('request', (incoming, response) => {
    const request: ProviderRequest = {
      ...parseUrl(new URL(incoming.url ?? '/', provider.origin), now()),
      headers: incoming.headers,
      sendValues: () => sendJson(response, 200, buildBody(request, provider.getValue)),
    };
    const fault = provider.faults[request.dataset];
    if (fault) fault(response, request);
    else request.sendValues();
    emitter.emit('request', request);
    emitter.emit(request.dataset, request);
  });
  return provider;
}

export function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

export function buildBody({ points, names, times }: ProviderRequest, getValue: ValueGenerator): unknown {
  const locations = points.map((point) => ({
    latitude: point.lat,
    longitude: point.lon,
    hourly: {
      time: times.map((time) => time / SECOND_MS),
      ...Object.fromEntries(names.map((name) => [name, times.map((time) => getValue(name, time, point))])),
    },
  }));
  return locations.length === 1 ? locations[0] : locations;
}

function parseUrl(url: URL, now: Instant): Omit<ProviderRequest, 'headers' | 'sendValues'> {
  const getList = (name: string): string[] => url.searchParams.get(name)?.split(',') ?? [];
  const longitudes = getList('longitude');
  const points = getList('latitude').map((lat, index) => ({
    lat: Number(lat),
    lon: Number(longitudes[index]),
  }));
  const names = getList('hourly');

  const pastDayCount = Number(url.searchParams.get('past_days'));
  const dayCount = pastDayCount + Number(url.searchParams.get('forecast_days'));
  const start = (Math.floor(now / DAY_MS) - pastDayCount) * DAY_MS;
  const times = Array.from({ length: dayCount * 24 }, (_, index) => start + index * HOUR_MS);

  const weight = points.length * Math.max(1, names.length / 10, (names.length * dayCount) / 140);
  return { url, dataset: inferDataset(url, names), points, names, times, weight };
}

function inferDataset(url: URL, names: readonly string[]): Dataset {
  if (url.pathname === '/v1/air-quality') return 'aerosol';
  return names.includes('visibility') ? 'weather' : 'lightPath';
}
