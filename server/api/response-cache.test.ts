import { expect, test } from 'vitest';
import { createResponseCache } from './response-cache.ts';

test('past 16 MB, the bodies of the least recently used city are evicted', () => {
  const cache = createResponseCache(() => 0);
  const body = { gzipBytes: new Uint8Array(6_000_000), expiresAt: 1 };
  const queries = [
    { city: { id: 'a' }, variant: 'days=1' },
    { city: { id: 'b' }, variant: 'days=1' },
    { city: { id: 'b' }, variant: 'days=2' },
  ];

  for (const query of queries) cache.setBody(query, body);

  expect(queries.map((query) => cache.getBody(query) !== undefined)).toEqual([false, true, true]);
});
