import { z } from 'zod';

import { createEmitter } from '../runtime/emitter';
import type { StoredValue, VersionedStorage } from '../storage/versionedStorage';

/** The `Date` header is truncated to the second. */
const HEADER_RESOLUTION_MS = 1_000;
const TOLERANCE_MS = 1_000;

const storedOffset: StoredValue<number> = {
  key: 'clock-offset',
  schema: z.number(),
  defaultValue: 0,
  isExpendable: true,
};

export interface ServerClock {
  /** The server's current time, in epoch milliseconds. */
  getTime: () => number;
  /** Converts a `Date.now()` value, such as a query's `dataUpdatedAt`, to the server's time. */
  convertDeviceTime: (deviceTime: number) => number;
  /** Corrects the clock from the `Date` header of a response to a request sent at device time `sentAt`. */
  synchronize: (headerTime: number, sentAt: number) => void;
  onCorrection: (listener: () => void) => () => void;
}

/** The offset is stored, so that edits made offline after a restart also carry the corrected time. */
export function createServerClock(storage: VersionedStorage): ServerClock {
  const corrections = createEmitter();

  function convertDeviceTime(deviceTime: number): number {
    return deviceTime + storage.get(storedOffset);
  }

  return {
    getTime: () => convertDeviceTime(Date.now()),
    convertDeviceTime,
    synchronize(headerTime, sentAt) {
      if (Number.isNaN(headerTime)) return;
      const minOffset = headerTime - Date.now();
      const maxOffset = headerTime + HEADER_RESOLUTION_MS - sentAt;
      const offset = storage.get(storedOffset);
      if (offset >= minOffset - TOLERANCE_MS && offset <= maxOffset + TOLERANCE_MS) return;
      void storage.set(storedOffset, Math.round((minOffset + maxOffset) / 2));
      corrections.emit();
    },
    onCorrection: corrections.subscribe,
  };
}
