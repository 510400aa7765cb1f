import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServerProcess } from '../test/backend/server-process.ts';

const INDEX_HTML = '<title>Web build</title>';
const webDirectory = mkdtempSync(path.join(tmpdir(), 'sunrise-web-'));
let server;

beforeAll(async () => {
  writeFileSync(path.join(webDirectory, 'index.html'), INDEX_HTML);
  server = await startServerProcess(['dev/fixture-server.ts', webDirectory]);
});

afterAll(async () => {
  await server.stop();
  rmSync(webDirectory, { recursive: true });
});

test('serves sample weather', async () => {
  const response = await fetch(`${server.origin}/forecast?lat=38.72&lon=-9.14&days=2`);

  expect((await response.json()).source.notice).toBe('Sample weather');
});

test.each(['/', '/settings', '/history'])('a browser that opens %s gets the web build', async (route) => {
  const response = await fetch(server.origin + route, { headers: { Accept: 'text/html,*/*' } });

  expect(await response.text()).toBe(INDEX_HTML);
});

test('an API client that requests /history without parameters gets a 400', async () => {
  const response = await fetch(`${server.origin}/history`);

  expect(response.status).toBe(400);
});
