import { once } from 'node:events';
import { serve } from '@hono/node-server';
import { expect, onTestFinished, test } from 'vitest';
import { getForecastPath } from '../backend/api-paths.ts';
import { findCity, startTestBackend } from '../backend/test-backend.ts';
import { startNginx } from './nginx-process.ts';

const FORECAST_PATH = getForecastPath(findCity('Lisbon'));

/** The replica's clock stands at `time`, which sets the s-maxage of its responses. */
async function startReplicaBehindNginx(time) {
  const backend = await startTestBackend({ time });
  const server = serve({ fetch: (request) => backend.request(request), hostname: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  const stopReplica = () => server.close().closeAllConnections();
  onTestFinished(stopReplica);
  const replica = { origin: `http://127.0.0.1:${server.address().port}` };
  return { stopReplica, nginx: await startNginx([replica, replica]) };
}

test('nginx serves a repeated request from its cache', async () => {
  const { nginx } = await startReplicaBehindNginx('2027-09-23T12:00:00Z');

  await nginx.request(FORECAST_PATH);
  const { body } = await nginx.request(FORECAST_PATH);

  expect(JSON.parse(body).forecast.forecastday).toHaveLength(7);
  await expect.poll(nginx.readLogs).toContain('"cache":"HIT"');
});

test('nginx serves an expired entry when no replica responds', async () => {
  const { stopReplica, nginx } = await startReplicaBehindNginx('2027-09-23T12:14:59Z');
  await nginx.request(FORECAST_PATH);

  stopReplica();

  await expect
    .poll(() => nginx.request(FORECAST_PATH).then(nginx.readLogs), { interval: 200, timeout: 20_000 })
    .toMatch(/"status":"200".*"cache":"STALE"/);
});
