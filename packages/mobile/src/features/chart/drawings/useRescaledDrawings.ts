import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { createDrawingCollection } from '../../../sync/collections';
import { createCollectionQueryKey } from '../../../sync/syncedCollection';
import { useUserId } from '../../account/session';
import type { CandleHistory } from '../candles/candleQueries';

/** Reloads a symbol's drawings when its history is rewritten, because the server rescales them by the same ratio. */
export function useRescaledDrawings({ symbol, historyVersion }: CandleHistory): void {
  const queryClient = useQueryClient();
  const userId = useUserId();
  const previousHistory = useRef({ symbol, historyVersion });

  useEffect(() => {
    const previous = previousHistory.current;
    previousHistory.current = { symbol, historyVersion };
    if (previous.symbol !== symbol || previous.historyVersion === historyVersion) return;
    void queryClient.invalidateQueries({ queryKey: createCollectionQueryKey(userId, createDrawingCollection(symbol)) });
  }, [queryClient, userId, symbol, historyVersion]);
}
