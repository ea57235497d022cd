import type { Evidence } from './evidence';
import { compilePattern, findMatches } from './pattern';

const STATE_WORDS = [
  'vẫn|đang|hiện|hiện tại|nằm|ở|giao dịch|đóng cửa',
  'is|are|still|now|currently|remains|sits|trades|trading|closed',
];
const ASSET_STATEMENT = String.raw`\b(?:giá|cổ phiếu|price|stock|shares)(?: (?:${STATE_WORDS.join('|')}))+`;
const TREND_STATEMENTS = [
  `${ASSET_STATEMENT} (?:trong xu hướng|in an?(?: clear| strong)?)`,
  String.raw`\bxu hướng(?: hiện tại| chính| chủ đạo| của stock| của cổ phiếu| vẫn| đang)* là`,
  String.raw`\bthe(?: current| overall| primary| stock's)? trend (?:is|remains)`,
];
const SIDE_WORDS = 'trên|dưới|cao hơn|thấp hơn|above|below';
const UPWARD_WORDS = ['tăng', 'up', 'uptrend', 'upward', 'trên', 'cao hơn', 'above'];

/** A sentence with one of these words describes a scenario or another time frame, not the present trend. */
const QUALIFIER_PATTERN = compilePattern`\b(?:nếu|khi|chừng nào|(?:dài|ngắn) hạn|if|when|once|unless|until|(?:long|short)[- ]term)\b`;
const TREND_PATTERN = compilePattern`${TREND_STATEMENTS} (?<direction>tăng|giảm|(?:up|down)(?:trend|ward)?)\b`;
const POSITION_PATTERN = compilePattern`${ASSET_STATEMENT}(?: [\d.,]+%)? (?<direction>${SIDE_WORDS})(?: cả| đường| both| its| the)* (?:ma ?|(?=\d+-day (?:moving )?average))(?<period>\d+)\b`;

/** Returns the words with which a normalized sentence states the opposite of the trend or of an MA position, or null. */
export function findContradiction(sentence: string, technicals: Evidence['technicals']): string | null {
  if (QUALIFIER_PATTERN.test(sentence)) return null;
  const { trend, close, movingAverages } = technicals;

  const statements = [...findMatches(sentence, TREND_PATTERN), ...findMatches(sentence, POSITION_PATTERN)];
  const contradiction = statements.find(({ groups: { direction = '', period } = {} }) => {
    const isUpward = UPWARD_WORDS.includes(direction);
    if (period === undefined) return trend === (isUpward ? 'down' : 'up');
    const average = movingAverages.find((movingAverage) => movingAverage.period === Number(period));
    return average === undefined || (isUpward ? close < average.value : close > average.value);
  });
  return contradiction?.[0] ?? null;
}
