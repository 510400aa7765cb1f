import path from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type Context } from 'hono';
import { secureHeaders } from 'hono/secure-headers';

/** Expo puts an MD5 hash in the name of each bundle and asset. */
const HASHED_FILE_PATTERN = /[-.][0-9a-f]{32}[.@]/;
/** A path with no dot names a screen, not a file. */
const APP_ROUTE = '/:route{[^.]+}';

const setSecurityHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: ["'self'"],
    // react-native-web writes its styles into <style> elements at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  },
  xFrameOptions: 'DENY',
  // The proxy that terminates TLS owns this header.
  strictTransportSecurity: false,
});

function setCacheControl(filePath: string, context: Context): void {
  const isHashed = HASHED_FILE_PATTERN.test(path.basename(filePath));
  context.header('Cache-Control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Serves the web build in `directory`. */
export function createWebApp(directory: string): Hono {
  const options = { root: directory, precompressed: true, onFound: setCacheControl };
  return new Hono()
    .use(setSecurityHeaders)
    .get('*', serveStatic(options))
    .get(APP_ROUTE, serveStatic({ ...options, path: 'index.html' }));
}
