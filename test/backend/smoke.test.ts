import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { DAY_MS } from '../../src/domain/time/instant.ts';
import { startFakeOpenMeteo } from './fake-open-meteo.ts';
import { getConstantValue, overrideValues } from './fake-values.ts';
import { startBackendProcess } from './server-process.ts';

async function runSmoke(getValue) {
  const provider = await startFakeOpenMeteo(Date.now, getValue);
  onTestFinished(provider.close);
  const backend = await startBackendProcess(provider.origin);
  onTestFinished(() => backend.stop());
  return promisify(execFile)(process.execPath, ['--import', 'tsx', 'scripts/smoke.ts', backend.origin]);
}

test('the smoke command passes on a working deployment', async () => {
  const { stdout } = await runSmoke(getConstantValue);

  expect(stdout.match(/^PASS .* all 7 past days have scores$/gm)).toHaveLength(3);
});

test('the smoke command fails when a past day has no score', async () => {
  const cutoff = Date.now() - 4 * DAY_MS;

  const run = runSmoke(overrideValues({ visibility: (time) => (time < cutoff ? null : 20_000) }));

  await expect(run).rejects.toMatchObject({
    code: 1,
    stdout: expect.stringContaining('FAIL Lisbon history: A score is missing on'),
  });
});
