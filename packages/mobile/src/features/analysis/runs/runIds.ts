import { v5 as createHashedId, v4 as createRandomId } from 'uuid';
import { z } from 'zod';

import type { RunRequest } from '@phin/core';

import type { StoredValue, VersionedStorage } from '../../../storage';

export type RunParameters = Pick<RunRequest, 'symbol' | 'kind' | 'question'>;

const MAX_RESERVATION_COUNT = 20;

/** The ids of the requests whose run the user has not seen. `requestHash` keeps the question off the disk. */
const storedReservations: StoredValue<{ requestHash: string; runId: string }[]> = {
  key: 'run-ids',
  schema: z.array(z.object({ requestHash: z.string(), runId: z.string() })),
  defaultValue: [],
};

/**
 * Saves and returns the id for a request, or returns null when the device cannot save it. Equal requests share an id
 * until `releaseRunId`, so repeating one after a lost response or a restart is not charged twice.
 */
export async function reserveRunId(
  storage: VersionedStorage,
  userId: string,
  { symbol, kind, question }: RunParameters,
): Promise<string | null> {
  const requestHash = createHashedId(JSON.stringify([userId, symbol, kind, question ?? '']), createHashedId.URL);
  const reservations = storage.get(storedReservations);
  const runId = reservations.find((reservation) => reservation.requestHash === requestHash)?.runId ?? createRandomId();
  const otherReservations = reservations.filter((reservation) => reservation.runId !== runId);
  const isSaved = await storage.set(
    storedReservations,
    [{ requestHash, runId }, ...otherReservations].slice(0, MAX_RESERVATION_COUNT),
  );
  return isSaved ? runId : null;
}

export function releaseRunId(storage: VersionedStorage, runId: string): void {
  const reservations = storage.get(storedReservations);
  const otherReservations = reservations.filter((reservation) => reservation.runId !== runId);
  if (otherReservations.length < reservations.length) void storage.set(storedReservations, otherReservations);
}
