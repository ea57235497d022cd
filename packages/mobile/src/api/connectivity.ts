import { focusManager } from '@tanstack/react-query';
import { z } from 'zod';

import { listHolidaysRoute } from '@phin/core';

import { createEmitter } from '../runtime/emitter';
import type { NetworkMonitor } from '../services';
import type { StoredValue, VersionedStorage } from '../storage/versionedStorage';
import type { ApiClient } from './apiClient';
import { calculateBackoffMs } from './backoff';

/** The banner shows minutes, so a finer value is not worth a write. */
const RESPONSE_TIME_RESOLUTION_MS = 60_000;

const storedResponseTime: StoredValue<number | null> = {
  key: 'last-response-time',
  schema: z.number().nullable(),
  defaultValue: null,
  isExpendable: true,
};

export interface Connectivity {
  /** False without a connection, and from a timeout or an unreachable server until the next response. */
  isOnline: () => boolean;
  /** The device time of the API's last response, to the minute. */
  getLastResponseTime: () => number | null;
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
  /** Returns the function that stops monitoring. */
  start: () => () => void;
}

export function createConnectivity(network: NetworkMonitor, api: ApiClient, storage: VersionedStorage): Connectivity {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  let failureCount = 0;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  /** Requests the smallest public resource. The outcome arrives through `api.onReachability`. */
  function probeServer(): void {
    if (!isOnline && focusManager.isFocused()) api.callRoute(listHolidaysRoute).catch(() => (failureCount += 1));
  }

  function setOnline(nextIsOnline: boolean): void {
    clearTimeout(probeTimer);
    if (nextIsOnline) failureCount = 0;
    else probeTimer = setTimeout(probeServer, calculateBackoffMs(failureCount));
    if (nextIsOnline === isOnline) return;
    isOnline = nextIsOnline;
    changes.emit(isOnline);
  }

  function recordResponseTime(): void {
    const responseTime = Math.floor(Date.now() / RESPONSE_TIME_RESOLUTION_MS) * RESPONSE_TIME_RESOLUTION_MS;
    if (responseTime !== storage.get(storedResponseTime)) void storage.set(storedResponseTime, responseTime);
  }

  return {
    isOnline: () => isOnline,
    getLastResponseTime: () => storage.get(storedResponseTime),
    subscribe: changes.subscribe,
    start() {
      const unsubscribeFunctions = [
        api.onReachability((isReachable) => {
          if (isReachable) recordResponseTime();
          setOnline(isReachable);
        }),
        network.subscribe((isConnected) => (isConnected ? probeServer() : setOnline(false))),
        focusManager.subscribe(probeServer),
      ];
      return () => {
        clearTimeout(probeTimer);
        for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      };
    },
  };
}
