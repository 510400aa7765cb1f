import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync, brotliDecompressSync, gunzipSync, gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { createWebApp } from './web-app.ts';

const BUNDLE_PATH = '/_expo/static/js/web/main-0123456789abcdef0123456789abcdef.js';
const BUNDLE = 'console.log("bundle");';
const INDEX_HTML = '<!doctype html><title>App</title>';
const FILES = {
  '/index.html': INDEX_HTML,
  '/sw.js': '// worker',
  '/manifest.json': '{}',
  [BUNDLE_PATH]: BUNDLE,
  [`${BUNDLE_PATH}.gz`]: gzipSync(BUNDLE),
  [`${BUNDLE_PATH}.br`]: brotliCompressSync(BUNDLE),
};

const directory = mkdtempSync(path.join(tmpdir(), 'web-app-'));
for (const [urlPath, content] of Object.entries(FILES)) {
  const filePath = path.join(directory, urlPath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}
const app = createWebApp(directory);

afterAll(() => rmSync(directory, { recursive: true }));

test.each(['/', '/history', '/unknown/screen'])('serves index.html for the app route %s', async (route) => {
  const response = await app.request(route);

  expect(response.status).toBe(200);
  expect(await response.text()).toBe(INDEX_HTML);
});

test.each(['/missing.png', '/_expo/static/js/web/main-old.js'])(
  'responds 404 for the missing file %s',
  async (urlPath) => {
    expect((await app.request(urlPath)).status).toBe(404);
  },
);

test('marks a hashed file as immutable', async () => {
  const { headers } = await app.request(BUNDLE_PATH, { method: 'HEAD' });

  expect(headers.get('Cache-Control')).toBe('public, max-age=31536000, immutable');
});

test.each(['/', '/history', '/sw.js', '/manifest.json'])('makes browsers revalidate %s', async (urlPath) => {
  const { headers } = await app.request(urlPath, { method: 'HEAD' });

  expect(headers.get('Cache-Control')).toBe('no-cache');
});

test.each([
  ['gzip', gunzipSync],
  ['br', brotliDecompressSync],
])('serves the precompressed %s file', async (encoding, decompress) => {
  const response = await app.request(BUNDLE_PATH, { headers: { 'Accept-Encoding': encoding } });

  expect(response.headers.get('Content-Encoding')).toBe(encoding);
  expect(decompress(await response.arrayBuffer()).toString()).toBe(BUNDLE);
});

test('restricts scripts and connections to its own origin', async () => {
  const { headers } = await app.request('/', { method: 'HEAD' });

  expect(headers.get('Content-Security-Policy')).toContain("default-src 'self';");
  expect(headers.get('Content-Security-Policy')).not.toMatch(/script-src|connect-src/);
});
