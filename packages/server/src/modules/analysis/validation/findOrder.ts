import { ENGLISH_ORDER_PATTERNS } from './englishOrders';
import { VIETNAMESE_ORDER_PATTERNS } from './vietnameseOrders';

const ORDER_PATTERNS = [...VIETNAMESE_ORDER_PATTERNS, ...ENGLISH_ORDER_PATTERNS];

/** Returns the words with which a normalized sentence tells the reader to trade, or null. */
export function findOrder(sentence: string): string | null {
  return ORDER_PATTERNS.map((pattern) => pattern.exec(sentence)?.[0]).find(Boolean) ?? null;
}
