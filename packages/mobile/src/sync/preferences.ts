import type { QueryKey } from '@tanstack/react-query';

import {
  accountPreferencesSchema,
  syncRecordSchema,
  updateAccountRoute,
  type AccountPreferences,
  type SyncRecord,
} from '@phin/core';

import { createUserQueryKey } from '../api/queryClient';
import { getUserId, setConfirmedUser } from '../features/account/session';
import type { AppRuntime } from '../runtime';
import { enqueueEdits, getQueuedEdits } from './editQueue';
import type { EditTarget } from './editTarget';

interface PreferencesEdit extends SyncRecord {
  changes: Partial<AccountPreferences>;
}

export function createAccountQueryKey(userId: string): QueryKey {
  return createUserQueryKey(userId, 'account');
}

/** Its queue holds one edit with only the changed fields, so two devices conflict only on the same field. */
export const preferencesTarget: EditTarget<PreferencesEdit> = {
  path: 'account',
  itemSchema: syncRecordSchema.extend({ changes: accountPreferencesSchema.partial() }),
  describeEdit: (t) => t('sync.subjects.preferences'),
  async sendEdits(runtime, userId, [edit]) {
    const user = await runtime.api.callRoute(updateAccountRoute, { body: { ...edit?.changes } });
    await runtime.queryClient.cancelQueries({ queryKey: createAccountQueryKey(userId) });
    void setConfirmedUser(runtime, user);
    return [];
  },
};

export function updatePreferences(runtime: AppRuntime, changes: Partial<AccountPreferences>): void {
  const { clock, storage } = runtime;
  const userId = getUserId(runtime);
  const [queuedEdit] = getQueuedEdits(storage, userId, preferencesTarget);
  const updatedAt = new Date(clock.getTime()).toISOString();
  const edit = { id: 'preferences', updatedAt, changes: { ...queuedEdit?.changes, ...changes } };
  void enqueueEdits(storage, userId, preferencesTarget, [edit]);
}
