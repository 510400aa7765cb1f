import pLimit from 'p-limit';
import { expect, onTestFinished, test } from 'vitest';
import { listLargestCities } from '../../src/domain/cities/city-catalog.ts';
import { getForecastPath } from '../backend/api-paths.ts';
import { startFakeOpenMeteo } from '../backend/fake-open-meteo.ts';
import { startBackendProcess } from '../backend/server-process.ts';
import { startNginx } from './nginx-process.ts';

const CITIES = listLargestCities(200);
const FORECAST_PATH = getForecastPath(CITIES[0]);

async function startDeployment() {
  const provider = await startFakeOpenMeteo(Date.now);
  onTestFinished(provider.close);
  const startReplica = () => startBackendProcess(provider.origin, { REPLICA_COUNT: '2' });
  const replicas = await Promise.all([startReplica(), startReplica()]);
  const stopReplicas = () => Promise.all(replicas.map((replica) => replica.stop('SIGKILL')));
  onTestFinished(stopReplicas);
  return { replicas, stopReplicas, nginx: await startNginx(replicas) };
}

test.each(['SIGTERM', 'SIGKILL'])('no request fails when %s ends a replica under load', async (signal) => {
  const { replicas, nginx } = await startDeployment();
  // Each path is distinct, so nginx's cache cannot hide a failure.
  const paths = [1, 2, 3, 4, 5, 6, 7].flatMap((dayCount) =>
    CITIES.map((city) => getForecastPath(city, dayCount)),
  );

  const responses = await pLimit(32).map(paths, (path, index) => {
    if (index === 500) void replicas[0].stop(signal);
    return nginx.request(path, `127.0.1.${1 + (index % 50)}`);
  });

  expect(responses.filter((response) => response.status !== 200)).toEqual([]);
  expect(nginx.readLogs()).toContain('"replica_status":"502, 200"');
});

test('each city is cached by exactly one of the replicas', async () => {
  const { replicas, nginx } = await startDeployment();

  for (const city of CITIES.slice(0, 40)) {
    await nginx.request(getForecastPath(city, 1));
    await nginx.request(getForecastPath(city, 2));
  }

  const [firstCount, secondCount] = await Promise.all(
    replicas.map(async ({ origin }) => (await (await fetch(`${origin}/health`)).json()).cache.cities),
  );
  expect(firstCount + secondCount).toBe(40);
  expect(Math.min(firstCount, secondCount)).toBeGreaterThan(0);
});

test('a client over the rate limit gets a JSON 429, and other clients do not', async () => {
  const { nginx } = await startDeployment();

  const responses = await pLimit(16).map(Array(400).fill('/health'), (path) =>
    nginx.request(path, '127.0.1.1'),
  );
  const otherResponse = await nginx.request('/health', '127.0.1.2');

  const refusal = responses.find((response) => response.status === 429);
  expect(JSON.parse(refusal.body).error.code).toBe('rate_limited');
  expect(otherResponse.status).toBe(200);
});

test.each([
  ['down', 'SIGKILL', 502, 'backend_unreachable'],
  ['hung', 'SIGSTOP', 504, 'backend_timeout'],
])(
  'when every replica is %s, the error is JSON that any origin may read',
  async (_state, signal, status, code) => {
    const { replicas, nginx } = await startDeployment();
    for (const replica of replicas) void replica.stop(signal);

    const response = await nginx.request(FORECAST_PATH);

    expect(response).toMatchObject({ status, headers: { 'access-control-allow-origin': '*' } });
    expect(JSON.parse(response.body).error.code).toBe(code);
  },
);

test('no log contains a client address, even when every replica is down', async () => {
  const { replicas, stopReplicas, nginx } = await startDeployment();

  await nginx.request(FORECAST_PATH, '127.0.1.77');
  await stopReplicas();
  await nginx.request('/health', '127.0.1.77');

  await expect.poll(nginx.readLogs).toContain('"status":"502"');
  const logs = [nginx.readLogs(), ...replicas.map((replica) => replica.getOutput())].join();
  expect(logs).not.toContain('127.0.1.77');
});
