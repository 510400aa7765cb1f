import path from 'node:path';
import { generateSW } from 'workbox-build';

/** Workbox matches these against the path and query. /history with no query is the History screen. */
const API_URL_PATTERNS = [/^\/(forecast|health)(\?|$)/, /^\/history\?/];
/** Workbox's default of 2 MiB would leave out the main bundle. */
const MAX_FILE_SIZE_BYTES = 8 * 1024 * 1024;

/** Writes a sw.js that precaches the web build in `directory`, lazily loaded chunks included. */
export async function generateServiceWorker(directory: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: directory,
    globPatterns: ['**/*.{css,html,js,json,png,woff2}'],
    // The default would ignore assets/node_modules, where Expo puts the images of packages.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: MAX_FILE_SIZE_BYTES,
    dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: API_URL_PATTERNS,
    swDest: path.join(directory, 'sw.js'),
    mode: 'production',
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
  });
  if (warnings.length > 0) throw new Error(`The precache is incomplete: ${warnings.join(' ')}`);
}
