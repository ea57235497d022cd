import PQueue from 'p-queue';

type EnqueueTask = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

/** Runs the tasks of one key one at a time, and those of different keys concurrently. */
export function createKeyedQueue(): EnqueueTask {
  const queuesByKey = new Map<string, PQueue>();
  return (key, task) => {
    const queue = queuesByKey.get(key) ?? new PQueue({ concurrency: 1 }).once('idle', () => queuesByKey.delete(key));
    queuesByKey.set(key, queue);
    return queue.add(task);
  };
}
