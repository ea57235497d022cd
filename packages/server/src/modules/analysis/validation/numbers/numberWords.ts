import { FIGURE_DEFINITIONS, type Figure, type FigureId } from '@phin/core';

import { selectFigures } from '../../snapshot/snapshot';
import type { Evidence } from '../evidence';
import { compilePattern } from '../pattern';
import { normalizeProse } from '../sentences';
import { findNamedFigureIds, getBaseUnit, mentionsAsset } from './figureLabels';

const NUMBER_WORDS = [
  'một|mốt|hai|ba|bốn|tư|năm|lăm|sáu|bảy|tám|chín|mười|mươi',
  String.raw`one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\p{L}+teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty`,
];
const UNIT_WORDS = 'phần trăm|nghìn|ngàn|triệu|tỷ đồng|percent|thousand|million|billion';
/** "Đầu tư nghìn tỷ" is an investment, not a number. */
const SPELLED_NUMBER_PATTERN = compilePattern`(?<!đầu )\b${NUMBER_WORDS} ${UNIT_WORDS}\b`;

/** After "double" or "triple", these words make a name or an idiom. */
const COMPOUND_ENDING = String.raw`-| (?:bottom|top|digit|down)s?\b`;
/** "Tested twice" is a count, and "half the council" no figure. */
const COMPARED_WORDS = '(?:the|its|their|that|as|normal|average|book)';
const HALF_WORDS = [
  '(?:mất|giảm|bằng|còn)(?: gần| hơn| khoảng| đi)*(?: một| phân)? nửa(?! (?:đầu|cuối|năm|tháng))',
  'halve[ds]?|(?:by|cut in|lost|lose)(?: nearly| almost| about| over)? half|half (?:of )?(?:the|its) (?:sector(?! peers)|average|value|peak)',
];

const MULTIPLES = [
  { factor: 0.5, words: HALF_WORDS },
  { factor: 1.5, words: 'gấp rưỡi' },
  { factor: 2, words: `(?:gấp|nhân) (?:đôi|hai)|doubl(?:e[ds]?|ing)|(?:twice|two times) ${COMPARED_WORDS}|two-?fold` },
  { factor: 3, words: `(?:gấp|nhân) ba|tripl(?:e[ds]?|ing)|three times ${COMPARED_WORDS}|three-?fold` },
  { factor: 4, words: `gấp bốn|quadrupl(?:e[ds]?|ing)|four times ${COMPARED_WORDS}|four-?fold` },
  { factor: 5, words: `gấp năm|five times ${COMPARED_WORDS}|five-?fold` },
  { factor: 10, words: `gấp mười|ten times ${COMPARED_WORDS}|ten-?fold` },
].map(({ factor, words }) => ({ factor, pattern: compilePattern`\b${words}\b(?!${COMPOUND_ENDING})` }));

/** "Double" covers 1.7 ("nearly double") to 2.6 ("more than double"). */
const MIN_FACTOR_SHARE = 0.85;
const MAX_FACTOR_SHARE = 1.3;

const PRICE_MOVE_IDS: FigureId[] = ['change5d', 'change20d', 'high52wDistance'];

/** A volume ratio of 2 and a change of +100% are both a doubling. */
function convertToFactor({ id, value }: Figure): number {
  const { unit } = FIGURE_DEFINITIONS[id];
  if (unit === 'change' || unit === 'distance') return 1 + value / 100;
  return unit === 'ratio' ? value : NaN;
}

/** Returns the factors of the figures that the sentence names or states, and the quotients of each pair of them. */
function listSupportedFactors(sentence: string, citedIds: readonly FigureId[], evidence: Evidence): number[] {
  const ids = [...findNamedFigureIds(sentence, evidence), ...citedIds];
  const figures = selectFigures(evidence, [...ids, 'close']);
  const priceMoves = mentionsAsset(sentence) ? selectFigures(evidence, PRICE_MOVE_IDS) : [];
  const quotients = figures.flatMap((dividend) =>
    figures
      .filter(({ id }) => getBaseUnit(id) === getBaseUnit(dividend.id))
      .map(({ value }) => Math.abs(dividend.value / value)),
  );
  return [...[...figures, ...priceMoves].map(convertToFactor), ...quotients];
}

/**
 * Returns the numbers that a normalized sentence writes in words: any amount, and a multiple such as "gấp đôi" unless
 * the figures of that sentence or a quotable text support it. `citedIds` are the figures that it states in digits.
 */
export function findUnsupportedNumberWords(
  sentence: string,
  citedIds: readonly FigureId[],
  evidence: Evidence,
): string[] {
  const factors = listSupportedFactors(sentence, citedIds, evidence);
  const unsupportedPatterns = MULTIPLES.filter(
    ({ factor }) => !factors.some((value) => value >= factor * MIN_FACTOR_SHARE && value <= factor * MAX_FACTOR_SHARE),
  )
    .map(({ pattern }) => pattern)
    .filter((pattern) => !evidence.quotableTexts.some((text) => pattern.test(normalizeProse(text))));
  return [SPELLED_NUMBER_PATTERN, ...unsupportedPatterns].flatMap((pattern) => pattern.exec(sentence)?.[0] ?? []);
}
