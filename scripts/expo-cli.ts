import { execFileSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_ROOT = path.dirname(import.meta.dirname);

const EXPO_CLI_PATH = path.join(REPOSITORY_ROOT, 'node_modules/expo/bin/cli');
const POLYFILL_URL = new URL('node-20-polyfill.js', import.meta.url);
const PUBLIC_COPY_DIRECTORY = '.expo/public';

/** With these variables, the Expo CLI works without internet access, and on Node 20. */
export const EXPO_CLI_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --import=${POLYFILL_URL}`,
};

/**
 * Expo rejects a public directory outside the project root, symbolic links included, so dev/ needs a copy.
 * Returns the value for EXPO_PUBLIC_FOLDER.
 */
export function providePublicDirectory(projectRoot: string): string {
  if (projectRoot === REPOSITORY_ROOT) return 'public';
  cpSync(path.join(REPOSITORY_ROOT, 'public'), path.join(projectRoot, PUBLIC_COPY_DIRECTORY), {
    recursive: true,
  });
  return PUBLIC_COPY_DIRECTORY;
}

/** Returns stdout. On a non-zero exit code, it throws an error whose message includes stderr. */
export function runExpo(args: readonly string[], env: Record<string, string> = {}): string {
  return execFileSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, ...EXPO_CLI_ENV, ...env },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
