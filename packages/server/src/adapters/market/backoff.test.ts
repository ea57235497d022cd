import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { FeedStatusError } from '../fetchFeedResponse';
import { createBackoffRunner, type BackoffRunner } from './backoff';

const sendSuccessfulRequest = () => Promise.resolve('ok');

async function recordFailures(runWithBackoff: BackoffRunner, count: number, error = new FeedStatusError(500, 0)) {
  for (let index = 0; index < count; index++) await Promise.allSettled([runWithBackoff(() => Promise.reject(error))]);
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('createBackoffRunner', () => {
  it('keeps sending after two consecutive failures', async () => {
    const runWithBackoff = createBackoffRunner();
    await recordFailures(runWithBackoff, 2);

    await expect(runWithBackoff(sendSuccessfulRequest)).resolves.toBe('ok');
  });

  it.each([
    [3, 500, 0, 1_000],
    [1, 429, 0, 1_000],
    [1, 429, 60_000, 60_000],
  ])('after %d failures with status %d and Retry-After %d ms, waits %d ms', async (count, status, retryMs, delayMs) => {
    const runWithBackoff = createBackoffRunner();
    await recordFailures(runWithBackoff, count, new FeedStatusError(status, retryMs));

    await expect(runWithBackoff(sendSuccessfulRequest)).rejects.toThrow(`another ${delayMs} ms`);
  });

  it('doubles the delay when the retry fails', async () => {
    const runWithBackoff = createBackoffRunner();
    await recordFailures(runWithBackoff, 3);
    vi.advanceTimersByTime(1_000);
    await recordFailures(runWithBackoff, 1);

    await expect(runWithBackoff(sendSuccessfulRequest)).rejects.toThrow('another 2000 ms');
  });

  it('sends again once the delay has passed', async () => {
    const runWithBackoff = createBackoffRunner();
    await recordFailures(runWithBackoff, 3);
    vi.advanceTimersByTime(1_000);

    await expect(runWithBackoff(sendSuccessfulRequest)).resolves.toBe('ok');
  });

  it('counts concurrent failures once', async () => {
    const runWithBackoff = createBackoffRunner();
    await Promise.all(Array.from({ length: 8 }, () => recordFailures(runWithBackoff, 1)));

    await expect(runWithBackoff(sendSuccessfulRequest)).resolves.toBe('ok');
  });
});
