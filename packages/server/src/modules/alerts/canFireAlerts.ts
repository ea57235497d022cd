import { millisecondsInMinute } from 'date-fns/constants';

import { hasTraded, isQuoteFresh, type FreshnessInput, type Quote } from '@phin/core';

/**
 * Returns true for a traded, fresh quote. Freshness is judged at the time that the feed is showing, because a delayed
 * feed delivers the last trades of a session, the closing auction among them, after that session has ended.
 */
export function canFireAlerts(input: FreshnessInput & { quote: Pick<Quote, 'last'> }): boolean {
  const { quote, time } = input;
  const feedTime = time - quote.delayMin * millisecondsInMinute;
  return hasTraded(quote) && isQuoteFresh({ ...input, quote: { asOf: quote.asOf, delayMin: 0 }, time: feedTime });
}
