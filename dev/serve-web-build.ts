import { serve } from '@hono/node-server';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { createFixtureApp } from './fixture-app.ts';
import { createWebApp } from '../server/web-app.ts';
import type { Instant } from '../src/domain/time/instant.ts';

/** Builds the Expo project in `projectRoot` and serves it with sample weather. Resolves to its URL. */
export async function serveWebBuild(projectRoot: string, now: () => Instant = Date.now): Promise<string> {
  const outputDirectory = path.resolve(projectRoot, '.cache/web');
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/build-web.ts', projectRoot, outputDirectory]);

  const app = createFixtureApp(now).route('/', createWebApp(outputDirectory));
  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 }).unref();
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
