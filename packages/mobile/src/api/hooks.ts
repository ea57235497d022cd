import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsForeground, useRuntime } from '../runtime';
import type { ApiClient } from './apiClient';
import { getErrorCode } from './requestError';

export function useApi(): ApiClient {
  return useRuntime().api;
}

/** Every action that needs the server is disabled while this is false. */
export function useIsOnline(): boolean {
  const { connectivity } = useRuntime();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}

/** Returns the function that turns any thrown value into a sentence for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback((error) => t(getErrorCode(error)), [t]);
}

/** The server's time in epoch milliseconds, updated every `intervalMs` while the app is in the foreground. */
export function useServerTime(intervalMs = 10_000): number {
  const { clock } = useRuntime();
  const isForeground = useIsForeground();
  const [time, setTime] = useState(clock.getTime);

  useEffect(() => {
    if (!isForeground) return;
    const updateTime = (): void => setTime(clock.getTime());
    updateTime();
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribe = clock.onCorrection(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, intervalMs, isForeground]);

  return time;
}
