import { FeedStatusError } from '../fetchFeedResponse';
import { FeedRefusalError } from './marketFeed';

const TOLERATED_FAILURE_COUNT = 2;
const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;
const MAX_RETRY_AFTER_MS = 300_000;

export type BackoffRunner = <Result>(sendRequest: () => Promise<Result>) => Promise<Result>;

function calculateDelay(failureCount: number, error: unknown): number {
  const statusError = error instanceof FeedStatusError ? error : undefined;
  const excessCount = statusError?.status === 429 ? failureCount : failureCount - TOLERATED_FAILURE_COUNT;
  const delayMs = excessCount > 0 ? Math.min(INITIAL_DELAY_MS * 2 ** (excessCount - 1), MAX_DELAY_MS) : 0;
  return Math.max(delayMs, Math.min(statusError?.retryAfterMs ?? 0, MAX_RETRY_AFTER_MS));
}

/** After consecutive failures or a 429, the runner rejects without sending, for a delay that doubles each time. */
export function createBackoffRunner(): BackoffRunner {
  let failureCount = 0;
  let retryTime = 0;

  return async (sendRequest) => {
    const remainingMs = Math.ceil(retryTime - performance.now());
    if (remainingMs > 0) throw new Error(`The feed is in backoff for another ${remainingMs} ms`);
    const initialFailureCount = failureCount;
    try {
      const result = await sendRequest();
      failureCount = 0;
      return result;
    } catch (error) {
      if (error instanceof FeedRefusalError) throw error;
      // Requests that were in flight together count as one failure.
      if (failureCount === initialFailureCount) failureCount++;
      retryTime = Math.max(retryTime, performance.now() + calculateDelay(failureCount, error));
      throw error;
    }
  };
}
