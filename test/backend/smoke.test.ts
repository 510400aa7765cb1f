import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { DAY_MS } from '../../src/domain/time/instant.ts';
import { startFakeOpenMeteo } from './fake-open-meteo.ts';
import { getConstantValue, overrideValues } from './fake-values.ts';
import { resetConnection } from './provider-faults.ts';
import { startBackendProcess } from './server-process.ts';

function runSmoke(url) {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', 'scripts/smoke.ts', url]);
}

async function checkDeployment(getValue) {
  const provider = await startFakeOpenMeteo(Date.now, getValue);
  onTestFinished(provider.close);
  const backend = await startBackendProcess(provider.origin);
  onTestFinished(() => backend.stop());
  return runSmoke(backend.origin);
}

test('the smoke command passes on a working deployment', async () => {
  const { stdout } = await checkDeployment(getConstantValue);

  expect(stdout.match(/^PASS .* all 7 past days have scores$/gm)).toHaveLength(3);
});

test('the smoke command fails when a past day has no score', async () => {
  const cutoff = Date.now() - 4 * DAY_MS;

  const run = checkDeployment(overrideValues({ visibility: (time) => (time < cutoff ? null : 20_000) }));

  await expect(run).rejects.toMatchObject({
    code: 1,
    stdout: expect.stringContaining('FAIL Lisbon history: A score is missing on'),
  });
});

test('the smoke command prints the cause of a failed connection', async () => {
  const server = createServer((_request, response) => resetConnection(response)).listen(0, '127.0.0.1');
  onTestFinished(() => server.close());
  await once(server, 'listening');

  const run = runSmoke(`http://127.0.0.1:${server.address().port}`);

  await expect(run).rejects.toMatchObject({ stdout: expect.stringContaining('ECONNRESET') });
});
