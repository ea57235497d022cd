import { isTombstone, type SyncRecord } from '@phin/core';

import { isTransientError, RequestError } from '../api/requestError';
import { getUserId } from '../features/account/session';
import type { AppRuntime } from '../runtime';
import { dequeueEdits, getQueuedEdits } from './editQueue';
import type { EditTarget } from './editTarget';
import { reportSyncFailure } from './syncFailures';
import { listQueuedTargets } from './userQueue';

/** Keeps a request of the largest records below the body limit. */
const MAX_BATCH_SIZE = 50;

/** True when the server would refuse the same edits again. */
function isRejection(error: unknown): error is RequestError {
  return error instanceof RequestError && error.code !== 'unauthorized' && !isTransientError(error);
}

async function uploadBatch(
  runtime: AppRuntime,
  userId: string,
  target: EditTarget,
  edits: SyncRecord[],
): Promise<void> {
  // The request takes the current token, which must belong to the author of `edits`.
  if (getUserId(runtime) !== userId) throw new RequestError('cancelled', 'the user changed during the upload');
  try {
    const supersededEdits = await target.sendEdits(runtime, userId, edits);
    for (const edit of supersededEdits) reportSyncFailure(runtime, target, edit, 'superseded');
  } catch (error) {
    if (!isRejection(error)) throw error;
    // The server rejects a batch as a whole, so sending its edits separately saves the valid ones.
    for (const edit of edits) {
      if (edits.length > 1) await uploadBatch(runtime, userId, target, [edit]);
      else reportSyncFailure(runtime, target, edit, error.code);
    }
  }
  dequeueEdits(runtime.storage, userId, target, edits);
}

async function uploadTargetEdits(runtime: AppRuntime, userId: string, target: EditTarget): Promise<void> {
  const queuedEdits = getQueuedEdits(runtime.storage, userId, target);
  // Deletions go first, because they free the capacity that a later creation used.
  const edits = [...queuedEdits.filter(isTombstone), ...queuedEdits.filter((edit) => !isTombstone(edit))];
  for (let index = 0; index < edits.length; index += MAX_BATCH_SIZE) {
    await uploadBatch(runtime, userId, target, edits.slice(index, index + MAX_BATCH_SIZE));
  }
}

/**
 * Sends the queued edits of `userId`. An edit that is rejected or superseded is reported and leaves the queue.
 * Resolves to false when edits remain for a retry.
 */
export async function uploadQueuedEdits(runtime: AppRuntime, userId: string): Promise<boolean> {
  let isComplete = true;
  for (const target of listQueuedTargets(runtime.storage, userId)) {
    try {
      await uploadTargetEdits(runtime, userId, target);
    } catch {
      if (!runtime.connectivity.isOnline()) return false;
      isComplete = false;
    }
  }
  return isComplete;
}
