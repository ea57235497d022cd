import { expect, it, vi } from 'vitest';

import { createKeyedQueue } from './keyedQueue';

it('delays only the tasks that share a key with a running task', async () => {
  const enqueueTask = createKeyedQueue();
  const sameKeyTask = vi.fn(() => Promise.resolve());
  void enqueueTask('a', () => new Promise(() => undefined));

  void enqueueTask('a', sameKeyTask);
  const otherKeyResult = await enqueueTask('b', () => Promise.resolve('done'));

  expect(otherKeyResult).toBe('done');
  expect(sameKeyTask).not.toHaveBeenCalled();
});
