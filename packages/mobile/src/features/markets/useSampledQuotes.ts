import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { QuoteFigures, QuoteSnapshot } from '../market';
import { useQuoteSource } from '../market/marketContexts';

/** Sorting on every streamed quote would keep the rows moving under the user's finger. */
const SAMPLE_INTERVAL_MS = 3_000;

export type QuoteSample = ReadonlyMap<string, QuoteFigures>;

/** The latest figures of every symbol in `snapshot`, read at intervals. Undefined unless `isSampling`. */
export function useSampledQuotes(snapshot: QuoteSnapshot | undefined, isSampling: boolean): QuoteSample | undefined {
  const { store } = useQuoteSource();
  const isFocused = useIsFocused();
  const [sample, setSample] = useState<QuoteSample>();
  if (!isSampling && sample) setSample(undefined);

  useEffect(() => {
    if (!snapshot || !isSampling || !isFocused) return;
    const { quotes } = snapshot;

    function takeSample(): void {
      setSample(new Map(quotes.map((quote) => [quote.symbol, store.getEntry(quote.symbol)?.figures ?? quote])));
    }

    takeSample();
    const timer = setInterval(takeSample, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [store, snapshot, isSampling, isFocused]);

  return sample;
}
