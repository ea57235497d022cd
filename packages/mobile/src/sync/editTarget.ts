import type { TFunction } from 'i18next';
import type { z } from 'zod';

import type { SyncRecord } from '@phin/core';

import type { AppRuntime } from '../runtime';

/** A resource on the server that takes its edits from the queue. */
export interface EditTarget<Item extends SyncRecord = SyncRecord> {
  /** The resource's path without the leading slash: `watchlists`, `drawings/VNM`. */
  path: string;
  itemSchema: z.ZodType<Item>;
  /** Sends `edits`, stores the response as the confirmed state, and returns the edits that lost to a newer write. */
  sendEdits(runtime: AppRuntime, userId: string, edits: Item[]): Promise<Item[]>;
  /** Names what `edit` changed, for the user. */
  describeEdit(t: TFunction<'account'>, edit: Item): string;
}
