import { findMatches } from '../pattern';
import { ENGLISH_ORDER_PATTERNS } from './englishOrders';
import type { OrderPatterns } from './orderPatterns';
import { VIETNAMESE_ORDER_PATTERNS } from './vietnameseOrders';

function listOrders(sentence: string, { orders, obligations, thirdPartySubject, refusal }: OrderPatterns): string[] {
  const readerObligations = obligations
    .flatMap((pattern) => findMatches(sentence, pattern))
    .filter(({ index }) => !thirdPartySubject.test(sentence.slice(0, index)));
  return [...orders.flatMap((pattern) => findMatches(sentence, pattern)), ...readerObligations]
    .filter(({ index }) => !refusal.test(sentence.slice(0, index)))
    .map(([words]) => words);
}

/** Returns the words with which a normalized sentence tells the reader to trade, or null. */
export function findOrder(sentence: string): string | null {
  return (
    [VIETNAMESE_ORDER_PATTERNS, ENGLISH_ORDER_PATTERNS].flatMap((patterns) => listOrders(sentence, patterns))[0] ?? null
  );
}
