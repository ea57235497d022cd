import { FIGURE_DEFINITIONS, type AssetKind, type FigureId, type FigureUnit } from '@phin/core';

import type { Evidence } from '../evidence';
import { compilePattern, findMatches } from '../pattern';

interface FigureLabel {
  words: string;
  figureIds: FigureId[];
  /** For an asset of this kind the words can name the asset itself, so they are not a label. */
  excludedKind?: AssetKind;
}

function createAverageWords(period: number): string {
  return `s?ma ?${period}|đường trung bình(?: động)? ${period}(?: ngày| phiên)?|${period}-day (?:moving average|ma)`;
}

function createSectorWords(ratio: string): string {
  return `${ratio}(?: trung vị| trung bình| của| toàn)* ngành|(?:sector|industry)(?:'s)?(?: median| average)? ${ratio}`;
}

/** Of two labels that start at one word, the first applies. */
const LABELS: FigureLabel[] = [
  // "Đóng cửa dưới 45.900" gives another level.
  {
    words: '(?:đóng cửa|giá hiện tại|giá gần nhất)(?: phiên| gần nhất| hôm nay)* (?:ở|tại|là|đạt)',
    figureIds: ['close'],
  },
  { words: 'closed at|(?:last|current|closing) price of', figureIds: ['close'] },
  // Before an article, "support" is a verb.
  { words: String.raw`hỗ trợ|floor|support(?! (?:the|an?|this|its)\b)`, figureIds: ['support', 'supportDistance'] },
  { words: 'kháng cự|(?:vùng|ngưỡng|mốc) cản|ceiling|resistance', figureIds: ['resistance', 'resistanceDistance'] },
  { words: createAverageWords(20), figureIds: ['ma20', 'ma20Distance'] },
  { words: createAverageWords(50), figureIds: ['ma50', 'ma50Distance'] },
  { words: createAverageWords(200), figureIds: ['ma200', 'ma200Distance'] },
  { words: '(?:đỉnh|cao nhất) 52 tuần|52[- ]week high', figureIds: ['high52w', 'high52wDistance'] },
  { words: '(?:đáy|thấp nhất) 52 tuần|52[- ]week low', figureIds: ['low52w'] },
  { words: String.raw`rsi(?: ?\(14\)| ?14)?`, figureIds: ['rsi'] },
  { words: 'biến động (?:bình quân|trung bình)|daily move|volatility', figureIds: ['volatility'] },
  { words: 'sụt giảm (?:sâu nhất|tối đa)|max(?:imum)? drawdown', figureIds: ['maxDrawdown'] },
  // "Volume near 45,900" is the volume at a price.
  {
    words: String.raw`(?:khối lượng|thanh khoản|volume)(?! (?:tại|ở|quanh|at|near|around)\b)`,
    figureIds: ['volumeRatio', 'averageVolume', 'averageTradedValue'],
  },
  { words: createSectorWords('p/e'), figureIds: ['sectorPe'] },
  { words: createSectorWords('p/b'), figureIds: ['sectorPb'] },
  { words: createSectorWords('roe'), figureIds: ['sectorRoe'] },
  { words: 'p/e|price-to-earnings', figureIds: ['pe', 'sectorPe'] },
  { words: 'p/b|price-to-book|book value|sổ sách', figureIds: ['pb', 'sectorPb'] },
  { words: 'roe|return on equity', figureIds: ['roe', 'sectorRoe'] },
  { words: 'roa|return on assets', figureIds: ['roa'] },
  { words: 'eps|earnings per share', figureIds: ['eps'] },
  { words: 'nợ(?: trên vốn)?|debt(?:[ -]to[ -]equity)?', figureIds: ['debtToEquity'] },
  { words: 'doanh thu|revenues?', figureIds: ['revenueGrowth'] },
  // "Lợi nhuận trên vốn" is ROE, and "profit-taking" is selling.
  { words: 'lợi nhuận(?! trên)|(?<!tak(?:e|ing) )profits?(?![- ]taking)|earnings', figureIds: ['profitGrowth'] },
  { words: 'cổ tức|dividends?|yields?', figureIds: ['dividendYield'] },
  { words: 'quỹ (?:tăng|nâng)|funds (?:raised|increased)', figureIds: ['fundIncreaseCount'] },
  { words: 'quỹ (?:giảm|hạ)|funds (?:cut|reduced|decreased)', figureIds: ['fundDecreaseCount'] },
  { words: 'mã tăng|gainers|advancers|(?:sector )?peers (?:rose|up)', figureIds: ['sectorGainerCount'] },
  { words: 'mã giảm|losers|decliners|(?:sector )?peers (?:fell|down)', figureIds: ['sectorLoserCount'] },
  { words: 'vn-?index', figureIds: ['vnindexChange20d'], excludedKind: 'index' },
  { words: '(?:giá )?vàng|gold(?: price)?', figureIds: ['goldChange20d'], excludedKind: 'commodity' },
  {
    words: '(?:giá )?dầu(?! khí)|brent|oil(?: price)?(?! and gas| & gas)',
    figureIds: ['oilChange20d'],
    excludedKind: 'commodity',
  },
  { words: '(?:giá )?bitcoin', figureIds: ['bitcoinChange20d'], excludedKind: 'crypto' },
];

export const LABEL_WORDS = LABELS.map(({ words }) => words);

export const ANY_LABEL_PATTERN = compilePattern`\b${LABEL_WORDS}\b`;
const LABEL_PATTERNS = LABELS.map((label) => ({ ...label, pattern: compilePattern`^${label.words}$` }));

/** Not as an owner: "lợi nhuận của HPG" and "HPG's profit" are about the profit. */
const ASSET_PATTERN = compilePattern`(?<!\b(?:của|vùng|mức|mốc|(?:of|for)(?: the)?) )\b(?:giá|cổ phiếu|đóng cửa|giao dịch|price|stock|shares|it|clos(?:ed?|ing)|trad(?:es|ing))\b(?!'s)`;

const LEVEL_IDS: FigureId[] = ['ma20', 'ma50', 'ma200', 'high52w', 'low52w'];

/** Only figures with one base unit can be compared, or mistaken for each other. */
export function getBaseUnit(id: FigureId): FigureUnit {
  const { unit } = FIGURE_DEFINITIONS[id];
  return unit === 'change' || unit === 'distance' ? 'percent' : unit;
}

/** Returns true when normalized `text` speaks of the asset or its price. */
export function mentionsAsset(text: string): boolean {
  return text.split(ANY_LABEL_PATTERN).some((part) => ASSET_PATTERN.test(part));
}

/** Returns the figures that the labels in normalized `text` can refer to. */
export function findNamedFigureIds(text: string, { asset, figures, technicals }: Evidence): FigureId[] {
  const namedIds = findMatches(text, ANY_LABEL_PATTERN)
    .flatMap(([words]) => LABEL_PATTERNS.find(({ pattern }) => pattern.test(words)) ?? [])
    .filter(({ excludedKind }) => excludedKind !== asset.kind)
    .flatMap(({ figureIds }) => figureIds);
  // Any level below the price is also a support, and any level above it a resistance.
  const namedLevels = figures.filter(
    ({ id, value }) => LEVEL_IDS.includes(id) && namedIds.includes(value < technicals.close ? 'support' : 'resistance'),
  );
  return [...namedIds, ...namedLevels.map(({ id }) => id)];
}
