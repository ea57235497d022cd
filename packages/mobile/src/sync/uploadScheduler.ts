import { calculateBackoffMs } from '../api/backoff';
import type { AppRuntime } from '../runtime';
import { uploadQueuedEdits } from './uploadEdits';
import { backdateFutureEdits, countQueuedEdits } from './userQueue';

/** Edits made within this time share one request. */
const BATCH_DELAY_MS = 300;

/** Uploads the queue of `userId` whenever it has edits and the server is reachable. Returns the function that stops. */
export function startUploadScheduler(runtime: AppRuntime, userId: string): () => void {
  const { clock, connectivity, storage } = runtime;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isUploading = false;
  let isStopped = false;
  let failureCount = 0;
  let clockOffsetMs = clock.convertDeviceTime(0);

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function scheduleUpload(): void {
    if (isStopped || isUploading || timer !== undefined) return;
    if (!connectivity.isOnline() || countQueuedEdits(storage, userId) === 0) return;
    timer = setTimeout(() => void runUpload(), failureCount === 0 ? BATCH_DELAY_MS : calculateBackoffMs(failureCount));
  }

  async function runUpload(): Promise<void> {
    timer = undefined;
    isUploading = true;
    const isComplete = await uploadQueuedEdits(runtime, userId);
    isUploading = false;
    failureCount = isComplete ? 0 : failureCount + 1;
    scheduleUpload();
  }

  function handleConnectivityChange(): void {
    failureCount = 0;
    cancelTimer();
    scheduleUpload();
  }

  function handleClockCorrection(): void {
    const skewMs = clockOffsetMs - clock.convertDeviceTime(0);
    clockOffsetMs -= skewMs;
    if (skewMs > 0) backdateFutureEdits(storage, userId, clock.getTime(), skewMs);
  }

  const unsubscribeFunctions = [
    storage.subscribe(scheduleUpload),
    connectivity.subscribe(handleConnectivityChange),
    clock.onCorrection(handleClockCorrection),
  ];
  scheduleUpload();

  return () => {
    isStopped = true;
    cancelTimer();
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}
