import { getDisplaySymbol } from '@phin/core';

import type { Technicals } from '../snapshot/snapshot';
import { compilePattern } from './pattern';

export type TrendFacts = Pick<Technicals, 'trend' | 'close' | 'movingAverages'>;

/** The last word of "giá", "cổ phiếu", "the price" and "the stock". */
const ASSET_NOUNS = ['giá', 'phiếu', 'price', 'stock'];
const STATE_WORDS = 'vẫn|đang|hiện|nằm|ở|giao dịch|đóng cửa|is|still|remains|sits|trades|trading|closed';
const STATEMENT = String.raw`\b(?<subject>[\p{L}\p{N}]+)(?: (?:${STATE_WORDS}))+`;

/** A sentence with one of these words describes a scenario or another time frame, not the present trend. */
const QUALIFIER_PATTERN = compilePattern`\b(?:nếu|khi|chừng nào|(?:dài|ngắn) hạn|if|when|once|unless|until|(?:long|short)[- ]term)\b`;
const TREND_PATTERN = compilePattern`${STATEMENT} (?:trong xu hướng |in an? )(?<direction>tăng|giảm|uptrend|downtrend)\b`;
const POSITION_PATTERN = new RegExp(
  compilePattern`${STATEMENT} (?<direction>trên|dưới|above|below)(?: cả| đường| both| its| the)* ma ?(?<period>\d+)\b`,
  'gu',
);
const UPWARD_WORDS = ['tăng', 'uptrend', 'trên', 'above'];

/** Returns the words with which a normalized sentence states the opposite of the trend or of an MA position, or null. */
export function findContradiction(sentence: string, symbol: string, facts: TrendFacts): string | null {
  if (QUALIFIER_PATTERN.test(sentence)) return null;
  const assetNouns = [...ASSET_NOUNS, getDisplaySymbol(symbol).toLowerCase()];

  const contradiction = [TREND_PATTERN.exec(sentence), ...sentence.matchAll(POSITION_PATTERN)].find((match) => {
    const { subject = '', direction = '', period } = match?.groups ?? {};
    if (!assetNouns.includes(subject)) return false;

    const isUpward = UPWARD_WORDS.includes(direction);
    if (period === undefined) return facts.trend === (isUpward ? 'down' : 'up');
    const average = facts.movingAverages.find((movingAverage) => movingAverage.period === Number(period));
    return average === undefined || (isUpward ? facts.close < average.value : facts.close > average.value);
  });
  return contradiction?.[0] ?? null;
}
