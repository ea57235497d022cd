import { NUMBER_SEPARATORS } from '@phin/core';

import { compilePattern, findMatches } from '../pattern';

/** One interpretation of a number's digits. `step` is the value of its last non-zero digit's position. */
export interface Reading {
  magnitude: number;
  step: number;
}

export type WrittenUnit = 'percent' | 'multiple' | 'amount' | 'none';

/** A number in a sentence. */
export interface Quantity {
  text: string;
  digits: string;
  /** "1.130 tỷ" has two, because models mix Vietnamese and English separators. */
  readings: Reading[];
  unit: WrittenUnit;
  /** From a sign or a word such as "giảm". 0 when the sentence gives none. */
  direction: -1 | 0 | 1;
  textBefore: string;
  textAfter: string;
}

/** Longer words come first, so that "nghìn tỷ" is not read as "nghìn". */
const SCALES = [
  { words: ['nghìn tỷ', 'ngàn tỷ', 'trillion', 't'], factor: 1e12 },
  { words: ['tỷ', 'billion', 'bn', 'b'], factor: 1e9 },
  { words: ['triệu', 'tr', 'million', 'm'], factor: 1e6 },
  { words: ['vạn'], factor: 1e4 },
  { words: ['nghìn', 'ngàn', 'thousand', 'k'], factor: 1e3 },
];
const PERCENT_WORDS = ['%', 'phần trăm', 'điểm phần trăm', 'percent', 'per cent', 'percentage points'];
const CURRENCY_WORDS = ['đồng', 'đ', '₫', 'vnd', 'vnđ', 'dong', 'usd', 'đô', 'dollars'];
const SUFFIXES = [...PERCENT_WORDS, ...SCALES.flatMap(({ words }) => words), ...CURRENCY_WORDS, 'x'];

const DIGITS = String.raw`\d+(?:[.,]\d+)*`;
const SIGN = String.raw`(?<![\p{L}\p{N}%])(?<sign>[-−+])`;
const CURRENCY_PREFIX = String.raw`(?<currency>\$|₫|\b(?:vnd|usd) ?)`;
const SUFFIX = String.raw` ?(?<suffix>${SUFFIXES.join('|')})\b`;
/** In "47-48 nghìn" the suffix belongs to both numbers. */
const RANGE_SUFFIX = String.raw`(?= ?(?:-|–|đến|to) ?${DIGITS} ?(?<rangeSuffix>${SUFFIXES.join('|')})\b)`;
const QUANTITY_PATTERN = compilePattern`${SIGN}?${CURRENCY_PREFIX}?(?<digits>${DIGITS})${[SUFFIX, RANGE_SUFFIX, '']}`;

const DEGREE_WORDS = 'mạnh|nhẹ|thêm|khoảng|gần|hơn|tới|by|of|about|around|nearly|over|a net';
const RISE_NOUNS = 'gain|rise|rally|increase|growth|inflow';
const FALL_NOUNS = 'loss|fall|drop|decline|decrease|outflow';
const RISE_WORDS = [
  RISE_NOUNS,
  'tăng|tăng trưởng|đi lên|mua ròng',
  'up|rose|risen|gained|grew|climbed|advanced|jumped|rallied|surged|increased|bought|net buy(?:ing|ers)',
];
const FALL_WORDS = [
  FALL_NOUNS,
  'giảm|mất|âm|lỗ|đi xuống|(?:bán|rút) ròng',
  'down|fell|fallen|lost|dropped|declined|slipped|slid|shed|negative|sold|net sell(?:ing|ers)',
];
const RISE_PATTERN = compilePattern`\b${RISE_WORDS}(?: ${DEGREE_WORDS})* $`;
const FALL_PATTERN = compilePattern`\b${FALL_WORDS}(?: ${DEGREE_WORDS})* $`;
const TRAILING_RISE_PATTERN = compilePattern`^(?: vnd)? ${RISE_NOUNS}\b`;
const TRAILING_FALL_PATTERN = compilePattern`^(?: vnd)? ${FALL_NOUNS}\b`;

const NUMBER_FORMATS = Object.values(NUMBER_SEPARATORS).map(({ group, decimal }) => ({
  group,
  pattern: new RegExp(String.raw`^(\d+|[1-9]\d{0,2}(?:[${group}]\d{3})+)(?:[${decimal}](\d+))?$`),
}));

function parseReadings(digits: string, factor: number): Reading[] {
  const readings = NUMBER_FORMATS.flatMap(({ group, pattern }) => {
    const [, integerPart, fractionPart = ''] = pattern.exec(digits) ?? [];
    if (integerPart === undefined) return [];
    const allDigits = integerPart.replaceAll(group, '') + fractionPart;
    const trailingZeroCount = allDigits.length - allDigits.replace(/0+$/, '').length;
    const digitValue = factor / 10 ** fractionPart.length;
    return { magnitude: Number(allDigits) * digitValue, step: digitValue * 10 ** trailingZeroCount };
  });
  // No figure has three decimals, and reading "60.000" as 60 would let an RSI support an invented price.
  return factor === 1 && readings.length > 1 && /\D/.test(digits)
    ? readings.filter(({ magnitude }) => magnitude >= 1_000)
    : readings;
}

function getWrittenUnit(suffix: string, currency: string | undefined): WrittenUnit {
  if (PERCENT_WORDS.includes(suffix)) return 'percent';
  if (suffix === 'x') return 'multiple';
  return suffix || currency ? 'amount' : 'none';
}

function getDirection(sign: string | undefined, textBefore: string, textAfter: string): Quantity['direction'] {
  if (sign !== undefined) return sign === '+' ? 1 : -1;
  if (FALL_PATTERN.test(textBefore)) return -1;
  if (RISE_PATTERN.test(textBefore)) return 1;
  if (TRAILING_FALL_PATTERN.test(textAfter)) return -1;
  return TRAILING_RISE_PATTERN.test(textAfter) ? 1 : 0;
}

/** Returns every number in `sentence`, which must come from `normalizeProse`. */
export function extractQuantities(sentence: string): Quantity[] {
  return findMatches(sentence, QUANTITY_PATTERN).map((match) => {
    const { sign, currency, digits = '', rangeSuffix = '', suffix = rangeSuffix } = match.groups ?? {};
    const factor = SCALES.find(({ words }) => words.includes(suffix))?.factor ?? 1;
    const textBefore = sentence.slice(0, match.index);
    const textAfter = sentence.slice(match.index + match[0].length);
    return {
      text: match[0],
      digits,
      readings: parseReadings(digits, factor),
      unit: getWrittenUnit(suffix, currency),
      direction: getDirection(sign, textBefore, textAfter),
      textBefore,
      textAfter,
    };
  });
}
