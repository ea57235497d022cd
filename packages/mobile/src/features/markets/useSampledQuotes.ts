import { useEffect, useState } from 'react';

import type { Quote } from '@phin/core';

import type { QuoteSnapshot } from '../market';
import { useQuoteSource } from '../market/marketContexts';

/** Sorting on every streamed quote would keep the rows moving under the user's finger. */
const SAMPLE_INTERVAL_MS = 5_000;

/** The quotes of `snapshot`. While `isSampling`, they are replaced at intervals by those streamed since. */
export function useSampledQuotes(snapshot: QuoteSnapshot | undefined, isSampling: boolean): Quote[] | undefined {
  const { store } = useQuoteSource();
  const [sample, setSample] = useState<{ snapshot: QuoteSnapshot; quotes: Quote[] } | null>(null);

  useEffect(() => {
    if (!snapshot || !isSampling) return;
    const takeSample = (): void =>
      setSample({ snapshot, quotes: snapshot.quotes.map((quote) => store.getEntry(quote.symbol)?.quote ?? quote) });
    takeSample();
    const timer = setInterval(takeSample, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [store, snapshot, isSampling]);

  return sample && sample.snapshot === snapshot ? sample.quotes : snapshot?.quotes;
}
