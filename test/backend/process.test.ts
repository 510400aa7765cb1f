import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { startFakeOpenMeteo } from './fake-open-meteo.ts';
import { hang } from './provider-faults.ts';
import { startBackendProcess } from './server-process.ts';

const FORECAST_PATH = '/forecast?lat=38.7213&lon=-9.1417&days=2';

async function startProvider() {
  const provider = await startFakeOpenMeteo(Date.now);
  onTestFinished(provider.close);
  return provider;
}

test('SIGTERM finishes the request in flight, and the process exits with code 0', async () => {
  const provider = await startProvider();
  provider.faults.weather = hang;
  const backend = await startBackendProcess(provider.origin);
  const response = fetch(backend.origin + FORECAST_PATH);
  const providerRequest = await provider.waitForRequest('weather');

  const exitCode = backend.stop();
  const getConnectionError = () => fetch(`${backend.origin}/health`).catch((error) => error.cause.code);
  await expect.poll(getConnectionError, { timeout: 5000 }).toBe('ECONNREFUSED');
  providerRequest.sendValues();

  expect((await (await response).json()).forecast.forecastday).toHaveLength(2);
  expect(await exitCode).toBe(0);
});

test('SIGTERM to `npm run server` stops the backend', async () => {
  const { origin } = await startProvider();
  const variables = { HOST: '127.0.0.1', PORT: '0', OPEN_METEO_URL: origin, OPEN_METEO_AIR_URL: origin };
  const npm = spawn('npm', ['run', '--silent', 'server'], { env: { ...process.env, ...variables } });
  const { pid } = JSON.parse((await once(npm.stdout, 'data'))[0]);

  npm.kill('SIGTERM');
  await once(npm, 'exit');

  // If the backend is still running, this ends it and fails the test.
  expect(() => process.kill(pid)).toThrow('ESRCH');
});

test("logs are JSON lines with neither the client's address nor its query", async () => {
  const backend = await startBackendProcess((await startProvider()).origin);

  await fetch(backend.origin + FORECAST_PATH);
  await backend.stop();

  const [startRecord, ...records] = backend
    .getOutput()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(startRecord.msg).toBe(`Listening on ${backend.origin}`);
  expect(records[0]).toMatchObject({ msg: 'Provider request succeeded', dataset: 'weather', pointCount: 1 });
  expect(JSON.stringify(records)).not.toMatch(/127\.0\.0\.1|38\.7213/);
});

test('an invalid setting stops the start with a message that names it', async () => {
  const start = startBackendProcess((await startProvider()).origin, { PORT: 'eighty' });

  await expect(start).rejects.toThrow(
    'code 1: The backend cannot start: PORT must be an integer from 0 to 65535.',
  );
});

test('a port that is in use stops the start with a message', async () => {
  const { origin } = await startProvider();

  const start = startBackendProcess(origin, { PORT: new URL(origin).port });

  await expect(start).rejects.toThrow(/code 1: The backend cannot start: .*address already in use/);
});
