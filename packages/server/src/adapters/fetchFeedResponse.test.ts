import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';

import { createTestUdfServer } from '../testing/udfFixtures';
import { fetchFeedResponse } from './fetchFeedResponse';

const OVERSIZED_BODY = Buffer.alloc(20 * 1024 * 1024 + 1);
const timeoutMs = 30_000;

describe('fetchFeedResponse', () => {
  it.each([
    ['identity', OVERSIZED_BODY],
    ['gzip', gzipSync(OVERSIZED_BODY)],
  ])('rejects a body above 20 MB in %s encoding', async (encoding, body) => {
    const { url } = await createTestUdfServer({
      handler: (response) => response.setHeader('content-encoding', encoding).end(body),
    });

    await expect(fetchFeedResponse(url, { timeoutMs })).rejects.toThrow('exceeds 20971520 bytes');
  });

  it('times out when the body stalls after the headers', async () => {
    const { url } = await createTestUdfServer({ handler: (response) => response.write('{') });

    await expect(fetchFeedResponse(url, { timeoutMs: 100 })).rejects.toThrow('timed out after 100 ms');
  });

  it('rejects with the status and Retry-After of an error response', async () => {
    const { url } = await createTestUdfServer({
      handler: (response) => response.writeHead(429, { 'retry-after': '7' }).end(),
    });

    await expect(fetchFeedResponse(url, { timeoutMs })).rejects.toMatchObject({ status: 429, retryAfterMs: 7_000 });
  });

  it('rejects when signal aborts during the request', async () => {
    const controller = new AbortController();
    const { url } = await createTestUdfServer({ handler: () => controller.abort() });

    await expect(fetchFeedResponse(url, { timeoutMs, signal: controller.signal })).rejects.toThrow('aborted');
  });
});
