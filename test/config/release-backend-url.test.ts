import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { runExpo } from '../../scripts/expo-cli.ts';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'release-'));

afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

// `npm run check:bundles` covers the builds that succeed.
test.each([
  ['ios', ''],
  ['android', 'http://sunrise.example'],
])('a release build for %s fails when the backend URL is "%s"', (platform, backendUrl) => {
  const args = ['export', '--platform', platform, '--output-dir', outputDirectory];

  expect(() => runExpo(args, { EXPO_PUBLIC_BACKEND_URL: backendUrl })).toThrow(
    `A release build for ${platform} needs EXPO_PUBLIC_BACKEND_URL to be an https URL`,
  );
});
