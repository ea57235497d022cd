import { atom } from 'jotai';

import type { SyncRecord } from '@phin/core';

import type { RequestErrorCode } from '../api';
import type { AppRuntime } from '../runtime';
import { toastAtom } from '../ui/toast/toastAtom';
import type { EditTarget } from './editTarget';

export interface SyncFailure {
  /** What the edit changed, in the user's language. */
  subject: string;
  reason: 'superseded' | RequestErrorCode;
}

/** The edits that left the queue without being applied, until the user has seen them. */
export const syncFailuresAtom = atom<readonly SyncFailure[]>([]);

export function reportSyncFailure(
  { i18n, store }: AppRuntime,
  target: EditTarget,
  edit: SyncRecord,
  reason: SyncFailure['reason'],
): void {
  const subject = target.describeEdit(i18n.getFixedT(null, 'account'), edit);
  const failures = store.get(syncFailuresAtom);
  if (failures.some((failure) => failure.subject === subject && failure.reason === reason)) return;
  store.set(syncFailuresAtom, [...failures, { subject, reason }]);
  // A toast that still confirms the edit would contradict the report.
  store.set(toastAtom, null);
}
