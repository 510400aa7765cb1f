import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createWeatherClient } from './weather-client.ts';

const LISBON = {
  id: '2267057',
  name: 'Lisbon',
  region: 'Lisbon',
  country: 'PT',
  lat: 38.725,
  lon: -9.15,
  timeZone: 'Europe/Lisbon',
};
const NOW = Date.parse('2025-05-03T12:00Z');
const BODY = JSON.stringify({
  current: { temp_c: 18.4, cloud: 40, vis_km: 10 },
  forecast: {
    forecastday: [
      {
        date: '2025-05-03',
        astro: { sunrise: '06:41 AM', sunset: '08:27 PM' },
        hour: [{ time: '2025-05-03 20:00', cloud: 48, vis_km: 10, humidity: 62, chance_of_rain: 0 }],
      },
    ],
  },
});

const sendWeather = (response) => response.end(BODY);
const sendStatus = (status) => (response) => response.writeHead(status).end();
const resetConnection = (response) => response.destroy();
const truncateBody = (response) => response.write(BODY.slice(0, 20), () => response.destroy());
const hangBeforeHeaders = () => {};
const hangDuringBody = (response) => response.write(BODY.slice(0, 20));

/** Starts a loopback backend that answers the first request with `firstHandler` and others with `laterHandler`. */
async function startBackend(firstHandler, { laterHandler = firstHandler, isConnected = true } = {}) {
  const requestUrls = [];
  const server = createServer((request, response) => {
    requestUrls.push(request.url);
    const handler = requestUrls.length === 1 ? firstHandler : laterHandler;
    handler(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const client = createWeatherClient({
    backendUrl: `http://127.0.0.1:${server.address().port}`,
    clock: { now: () => NOW },
    network: { isConnected: async () => isConnected },
  });
  return { client, requestUrls, server };
}

test("sends only the city's coordinates and the range", async () => {
  const { client, requestUrls } = await startBackend(sendWeather);

  await client.fetchForecast(LISBON, 7);
  await client.fetchHistory(LISBON, '2025-05-03');

  expect(requestUrls).toEqual([
    '/forecast?lat=38.725&lon=-9.15&days=7',
    '/history?lat=38.725&lon=-9.15&dt=2025-05-03',
  ]);
});

test('parses a forecast and records when it arrived', async () => {
  const { client } = await startBackend(sendWeather);

  expect(await client.fetchForecast(LISBON, 7)).toMatchObject({
    ok: true,
    value: { cityId: LISBON.id, fetchedAt: NOW, currentTempC: 18.4 },
  });
});

test('parses a history day', async () => {
  const { client } = await startBackend(sendWeather);

  expect(await client.fetchHistory(LISBON, '2025-05-03')).toMatchObject({
    ok: true,
    value: { cityId: LISBON.id, date: '2025-05-03', sunset: { kind: 'sunset' } },
  });
});

test('offline-1: loads the forecast when the network state wrongly says offline', async () => {
  const { client } = await startBackend(sendWeather, { isConnected: false });

  expect(await client.fetchForecast(LISBON, 7)).toMatchObject({ ok: true });
});

test("reports 'offline' when the connection fails and the network state agrees", async () => {
  const { client } = await startBackend(resetConnection, { isConnected: false });

  expect(await client.fetchForecast(LISBON, 7)).toEqual({ ok: false, reason: 'offline' });
});

test.each([
  ['a 503', sendStatus(503)],
  ['a connection reset', resetConnection],
  ['a truncated body', truncateBody],
])('recovers from %s by retrying', async (_, handler) => {
  const { client } = await startBackend(handler, { laterHandler: sendWeather });

  expect(await client.fetchForecast(LISBON, 7)).toMatchObject({ ok: true });
});

test.each([
  ['a 400', 'refused', 1, sendStatus(400)],
  ['a 401', 'refused', 1, sendStatus(401)],
  ['a 403', 'refused', 1, sendStatus(403)],
  ['a 429', 'refused', 1, sendStatus(429)],
  ['an HTML body', 'invalid', 1, (response) => response.end('<html>Sign in to Wi-Fi</html>')],
  ['a body that fails the schema', 'invalid', 1, (response) => response.end('{"forecast":{}}')],
  ['a 502', 'failed', 2, sendStatus(502)],
  ['a connection reset', 'failed', 2, resetConnection],
])("reports %s as '%s' after %i request(s)", async (_, reason, requestCount, handler) => {
  const { client, requestUrls } = await startBackend(handler);

  expect(await client.fetchForecast(LISBON, 7)).toEqual({ ok: false, reason });
  expect(requestUrls).toHaveLength(requestCount);
});

test.each([
  ['before the headers', hangBeforeHeaders],
  ['during the body', hangDuringBody],
])('aborts both attempts at 10 s when the backend hangs %s', async (_, handler) => {
  const { client, server } = await startBackend(handler);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  const fetchSpy = vi.spyOn(globalThis, 'fetch');
  onTestFinished(() => fetchSpy.mockRestore());
  const abortedAt9999Ms = [];
  server.on('request', async (_request, response) => {
    // Advance the clock only once the client has everything that the backend sent.
    if (response.headersSent) await fetchSpy.mock.results.at(-1).value;
    vi.advanceTimersByTime(9_999);
    abortedAt9999Ms.push(fetchSpy.mock.lastCall[1].signal.aborted);
    vi.advanceTimersByTime(1);
  });

  expect(await client.fetchForecast(LISBON, 7)).toEqual({ ok: false, reason: 'timeout' });
  expect(abortedAt9999Ms).toEqual([false, false]);
});
