import type { Result } from './source.ts';

/** A full batch of cities is about 1.2 MB. */
const MAX_BODY_BYTES = 5_000_000;

/** Resolves to a failure when the body is oversized or is not JSON. Rejects when the connection fails. */
export async function readJsonBody(response: Response): Promise<Result<unknown>> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_BODY_BYTES) {
      return { ok: false, code: 'provider_invalid_response', detail: `Body is over ${MAX_BODY_BYTES} bytes` };
    }
    chunks.push(chunk);
  }

  try {
    return { ok: true, value: JSON.parse(Buffer.concat(chunks).toString()) };
  } catch {
    const detail = `Body of ${byteCount} bytes is truncated or is not JSON`;
    return { ok: false, code: 'provider_invalid_response', detail };
  }
}
