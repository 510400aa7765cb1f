import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import packageJson from '../../package.json' with { type: 'json' };

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../..');
/** The heap limits of `npm run server`, which affect the measured memory and throughput. */
const HEAP_OPTIONS = packageJson.scripts.server.match(/--max-\S+/g) ?? [];

export interface ServerProcess {
  origin: string;
  pid: number | undefined;
  /** Everything that the process has written to stdout and stderr. */
  getOutput(): string;
  /** Resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs `command` until it prints its loopback origin. Rejects with its output when it exits before that. */
export function startServerProcess(
  command: readonly [script: string, ...scriptArguments: string[]],
  variables: Record<string, string> = {},
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [...HEAP_OPTIONS, '--import', 'tsx', ...command], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...variables },
  });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  let output = '';

  function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    return exitCode;
  }

  return new Promise((resolve, reject) => {
    child.stderr.setEncoding('utf8').on('data', (text: string) => (output += text));
    child.stdout.setEncoding('utf8').on('data', (text: string) => {
      output += text;
      const origin = /http:\/\/127\.0\.0\.1:\d+/.exec(text)?.[0];
      if (origin) resolve({ origin, pid: child.pid, getOutput: () => output, stop });
    });
    exitCode.then((code) => reject(new Error(`${command[0]} exited with code ${code}: ${output}`)), reject);
  });
}

/** Runs the real entry point, with both provider URLs set to `providerOrigin`. */
export function startBackendProcess(
  providerOrigin: string,
  variables: Record<string, string> = {},
): Promise<ServerProcess> {
  return startServerProcess(['server/main.ts'], {
    OPEN_METEO_URL: providerOrigin,
    OPEN_METEO_AIR_URL: providerOrigin,
    ...variables,
  });
}
