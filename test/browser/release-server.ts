import { once } from 'node:events';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { serve } from '@hono/node-server';
import { generateServiceWorker } from '../../scripts/service-worker.ts';
import { createWebApp } from '../../server/web-app.ts';

const BUNDLE_DIRECTORY = '_expo/static/js/web';

function replaceBundleHashes(text) {
  return text.replace(/-[0-9a-f]{32}\.js/g, `-${'f'.repeat(32)}.js`);
}

/** Serves a copy of the build in `buildDirectory` on loopback, and can replace it by a new release. */
export async function startReleaseServer(buildDirectory) {
  const directory = mkdtempSync(path.join(tmpdir(), 'release-'));
  cpSync(buildDirectory, directory, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
  const server = serve({
    fetch: createWebApp(directory).fetch,
    hostname: '127.0.0.1',
    port: 0,
    overrideGlobalObjects: false,
  });
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,

    /** As in a real release, every bundle gets a new name and the old files are deleted. */
    async publishRelease(releaseName) {
      const bundles = readdirSync(path.join(directory, BUNDLE_DIRECTORY)).map(
        (name) => `${BUNDLE_DIRECTORY}/${name}`,
      );
      for (const file of ['index.html', ...bundles]) {
        const filePath = path.join(directory, file);
        const content = readFileSync(filePath, 'utf8').replace(
          '<html ',
          `<html data-release=${releaseName} `,
        );
        rmSync(filePath);
        writeFileSync(replaceBundleHashes(filePath), replaceBundleHashes(content));
      }
      await generateServiceWorker(directory);
    },

    close() {
      server.close().closeAllConnections();
      rmSync(directory, { recursive: true });
    },
  };
}
