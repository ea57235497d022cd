import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { AssetKind, Candle } from '@phin/core';

import { useQuoteSource } from '../../market/marketContexts';
import type { CandleHistory } from './candleQueries';
import { createLiveCandleBuilder } from './liveCandleBuilder';

/** Calls `onCandle` when a quote changes the last candle of `history` or starts a new one. Causes no render. */
export function useLiveCandle(history: CandleHistory, kind: AssetKind, onCandle: (candle: Candle) => void): void {
  const { symbol, timeframe } = history;
  const { store } = useQuoteSource();
  const isFocused = useIsFocused();
  const handleCandle = useEffectEvent(onCandle);

  // The effect depends on these scalars, so that an older page does not discard the candles built so far.
  const columns = [history.t, history.o, history.h, history.l, history.c, history.v];
  const [t, o = NaN, h = NaN, l = NaN, c = NaN, v = NaN] = columns.map((column) => column.at(-1));

  useEffect(() => {
    if (!isFocused || t === undefined) return;
    const buildCandle = createLiveCandleBuilder({ t, o, h, l, c, v }, timeframe, kind);

    function applyLatestQuote(): void {
      const entry = store.getEntry(symbol);
      const candle = entry && buildCandle(entry.quote);
      if (candle) handleCandle(candle);
    }

    applyLatestQuote();
    return store.subscribe(symbol, applyLatestQuote);
  }, [store, isFocused, symbol, timeframe, kind, t, o, h, l, c, v]);
}
