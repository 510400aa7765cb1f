/** A full batch of cities is about 1.2 MB. */
const MAX_BODY_BYTES = 5_000_000;

/** Resolves to undefined when the body is oversized or is not JSON. Rejects when the connection fails. */
export async function readJsonBody(response: Response): Promise<unknown> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_BODY_BYTES) return undefined;
    chunks.push(chunk);
  }

  try {
    return JSON.parse(Buffer.concat(chunks).toString());
  } catch {
    return undefined;
  }
}
