import { createHash } from 'node:crypto';
import { gunzipSync, gzipSync } from 'node:zlib';
import type { HonoRequest } from 'hono';
import { SECOND_MS, type Instant } from '../../src/domain/time/instant.ts';

/** Matches "gzip" in Accept-Encoding, unless its quality is 0. */
const ACCEPTS_GZIP_PATTERN = /\bgzip\b(?!\s*;\s*q=0(?!\.0*[1-9]))/i;

export interface EncodedBody {
  gzipBytes: Uint8Array<ArrayBuffer>;
  /** A hash of the JSON text, in double quotes. */
  entityTag: string;
  expiresAt: Instant;
}

export function encodeBody(body: object, expiresAt: Instant): EncodedBody {
  const json = JSON.stringify(body);
  return {
    // gzipSync returns a view of a 16 KB buffer, which a cache entry would retain without this copy.
    gzipBytes: new Uint8Array(gzipSync(json)),
    entityTag: `"${createHash('sha1').update(json).digest('base64url')}"`,
    expiresAt,
  };
}

/** Sets its own headers, because hono's cors, etag and compress middleware each halve the throughput. */
export function createCacheableResponse(body: EncodedBody, request: HonoRequest, now: Instant): Response {
  const sharedMaxAgeSeconds = Math.max(Math.floor((body.expiresAt - now) / SECOND_MS), 0);
  const headers: Record<string, string> = {
    'Access-Control-Allow-Origin': '*',
    'Cache-Control': `public, max-age=0, s-maxage=${sharedMaxAgeSeconds}`,
    'Content-Type': 'application/json',
    // The tag is weak because both encodings share it.
    ETag: `W/${body.entityTag}`,
    Vary: 'Accept-Encoding',
  };

  if (request.header('if-none-match')?.includes(body.entityTag)) {
    return new Response(null, { status: 304, headers });
  }
  if (!ACCEPTS_GZIP_PATTERN.test(request.header('accept-encoding') ?? '')) {
    return new Response(gunzipSync(body.gzipBytes), { headers });
  }
  headers['Content-Encoding'] = 'gzip';
  return new Response(body.gzipBytes, { headers });
}

export function createUncacheableResponse(body: object, status = 200, headers = {}): Response {
  return Response.json(body, {
    status,
    headers: { 'Access-Control-Allow-Origin': '*', 'Cache-Control': 'no-store', ...headers },
  });
}
