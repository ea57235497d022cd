import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useLayoutEffect } from 'react';

import type { CandleHistory } from '../candles/candleQueries';

const plottedFactorsAtom = atom<Partial<Record<string, number>>>({});

/** Makes a symbol's drawings follow its plotted candles, which can be cached ones from before a split. */
export function useRescaledDrawings({ symbol, adjustmentFactor }: CandleHistory): void {
  const setPlottedFactors = useSetAtom(plottedFactorsAtom);
  useLayoutEffect(() => {
    setPlottedFactors((factors) => ({ ...factors, [symbol]: adjustmentFactor }));
  }, [setPlottedFactors, symbol, adjustmentFactor]);
}

/** The `adjustmentFactor` of the candles of `symbol` that were last passed to `useRescaledDrawings`. */
export function usePlottedAdjustmentFactor(symbol: string): number {
  return useAtomValue(plottedFactorsAtom)[symbol] ?? 1;
}
