export const MAX_FEED_RESPONSE_BYTES = 20 * 1024 * 1024;

export interface FeedRequestOptions {
  headers?: Record<string, string>;
  /** Covers the whole exchange, so a body that stalls also times out. */
  timeoutMs: number;
  signal?: AbortSignal;
}

export class FeedStatusError extends Error {
  override readonly name = 'FeedStatusError';

  constructor(
    readonly status: number,
    /** From the Retry-After header, or 0. */
    readonly retryAfterMs: number,
  ) {
    super(`The feed responded with HTTP status ${status}`);
  }
}

async function readBody(body: AsyncIterable<Uint8Array> | null): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_FEED_RESPONSE_BYTES) {
      throw new Error(`The feed's response exceeds ${MAX_FEED_RESPONSE_BYTES} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Returns the decompressed body of a successful GET. Errors never quote `url`, which can hold an access key. */
export async function fetchFeedResponse(url: string | URL, options: FeedRequestOptions): Promise<Buffer> {
  const { headers, timeoutMs, signal } = options;
  signal?.throwIfAborted();
  // Not AbortSignal.any(): on Node 20 it lets the garbage collector cancel an AbortSignal.timeout().
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(() => controller.abort(new Error(`The feed timed out after ${timeoutMs} ms`)), timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(url, { headers, signal: controller.signal });
    if (response.ok) return await readBody(response.body);
    await response.body?.cancel();
    throw new FeedStatusError(response.status, (Number(response.headers.get('retry-after')) || 0) * 1000);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
