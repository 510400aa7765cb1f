import { expect, onTestFinished, vi } from 'vitest';

/** Sets the time zone of the process, which stands for the phone's, until the current test ends. */
export function setDeviceZone(timeZone: string): void {
  vi.stubEnv('TZ', timeZone);
  onTestFinished(() => void vi.unstubAllEnvs());
  // A worker thread ignores TZ, which would let the calling test pass in the wrong zone.
  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
}
