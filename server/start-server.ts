import { once } from 'node:events';
import { createServer } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import { createWebApp } from './web-app.ts';

const IDLE_CHECK_INTERVAL_MS = 50;

interface ServerOptions {
  port: number;
  host: string | undefined;
  /** A web build to serve on the paths that the API does not have. */
  webDirectory: string | undefined;
}

/** Resolves to the URL to open. SIGTERM or SIGINT ends the process after the requests in flight. */
export async function startServer(app: Hono, { port, host, webDirectory }: ServerOptions): Promise<string> {
  const handleRequest = webDirectory ? combineApps(app, createWebApp(webDirectory)) : app.fetch;
  const server = createServer(getRequestListener(handleRequest)).listen(port, host);
  await once(server, 'listening');

  function shutDown(): void {
    server.close(() => process.exit(0));
    // close() skips a keep-alive connection that is busy at that moment, and would then wait for it.
    setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  }
  process.once('SIGTERM', shutDown).once('SIGINT', shutDown);

  const hostname = host && isIPv6(host) ? `[${host}]` : (host ?? 'localhost');
  return `http://${hostname}:${(server.address() as AddressInfo).port}`;
}

function combineApps(api: Hono, webApp: Hono): Hono['fetch'] {
  // With api.route, the web app's wildcards would match API paths too, which disables hono's fast path.
  api.notFound(({ req, env }) => webApp.fetch(req.raw, env));
  return (request, env) => (isHistoryScreenRequest(request) ? webApp : api).fetch(request, env);
}

/** The History screen and the history endpoint have the same path. */
function isHistoryScreenRequest(request: Request): boolean {
  return request.url.endsWith('/history') && (request.headers.get('accept') ?? '').includes('text/html');
}
