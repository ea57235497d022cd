import { hasTraded, type Quote } from '@phin/core';

/** Returns the symbols that traded, the largest percentage change in either direction first. */
export function rankMovers(quotes: readonly Pick<Quote, 'symbol' | 'last' | 'changePct'>[]): string[] {
  return quotes
    .filter(hasTraded)
    .sort((first, second) => Math.abs(second.changePct) - Math.abs(first.changePct))
    .map((quote) => quote.symbol);
}
