import type { NumberSuffixes } from './parseNumber';

export interface NumberType {
  isSigned: boolean;
  /** Whether such values usually have no fraction, which makes "1.234" ambiguous. */
  isWhole: boolean;
  suffixes: NumberSuffixes;
}

function createSuffixes(exponentsBySuffix: Record<string, number>): NumberSuffixes {
  return new Map(Object.entries(exponentsBySuffix));
}

const DONG_SUFFIXES = { đ: 0, '₫': 0, vnd: 0, vnđ: 0 };
const SCALE_SUFFIXES = { k: 3, m: 6, b: 9, t: 12, nghìn: 3, triệu: 6, tỷ: 9 };

export const NUMBER_TYPES = {
  /** A number of shares or a sum of đồng. */
  amount: { isSigned: false, isWhole: true, suffixes: createSuffixes({ ...DONG_SUFFIXES, ...SCALE_SUFFIXES }) },
  /** The volume of a coin or commodity. */
  fractionalAmount: { isSigned: false, isWhole: false, suffixes: createSuffixes(SCALE_SUFFIXES) },
  stockPrice: { isSigned: false, isWhole: true, suffixes: createSuffixes(DONG_SUFFIXES) },
  /** Index points, a price in dollars, or a figure per share. */
  price: { isSigned: true, isWhole: false, suffixes: createSuffixes({ ...DONG_SUFFIXES, $: 0, usd: 0 }) },
  /** "25%" is 25. */
  percent: { isSigned: false, isWhole: false, suffixes: createSuffixes({ '%': 0 }) },
  /** "25%" is 0.25. */
  fraction: { isSigned: true, isWhole: false, suffixes: createSuffixes({ '%': -2 }) },
} as const satisfies Record<string, NumberType>;
