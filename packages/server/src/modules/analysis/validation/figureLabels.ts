import type { FigureId } from '@phin/core';

import { compilePattern } from './pattern';
import type { Quantity } from './quantities';

interface FigureLabel {
  words: string;
  /** The figures that the label can refer to. A moving average is often called a support or a resistance. */
  figureIds: FigureId[];
  isPercent?: true;
}

const LABELS: FigureLabel[] = [
  { words: 'hỗ trợ|support', figureIds: ['support', 'low52w', 'ma20', 'ma50', 'ma200'] },
  { words: 'kháng cự|resistance', figureIds: ['resistance', 'high52w', 'ma20', 'ma50', 'ma200'] },
  // "Closed above MA20 at 47,350" gives the close.
  { words: 'ma ?20', figureIds: ['ma20', 'close'] },
  { words: 'ma ?50', figureIds: ['ma50', 'close'] },
  { words: 'ma ?200', figureIds: ['ma200', 'close'] },
  { words: String.raw`rsi(?: ?\(14\)| ?14)?`, figureIds: ['rsi'] },
  { words: 'p/e', figureIds: ['pe', 'sectorPe'] },
  { words: 'p/b', figureIds: ['pb', 'sectorPb'] },
  { words: 'eps', figureIds: ['eps'] },
  { words: 'roe', figureIds: ['roe', 'sectorRoe'], isPercent: true },
  { words: 'roa', figureIds: ['roa'], isPercent: true },
];

const LINKING_WORDS = [
  'là|ở|tại|đạt|quanh|mức|vùng|mốc|gần|nhất|hiện|đang|nằm|khoảng|mạnh|cứng|chỉ',
  'is|at|of|near|around|about|level|zone|sits|lies|stands|reads|now|currently|the',
];
/** In "support and resistance at 24,900 and 26,000" the nearest label does not name the first number. */
const LISTED_LABEL = `(?:${LABELS.map(({ words }) => words).join('|')})(?:,| và| and) `;

const LABEL_PATTERNS = LABELS.map((label) => ({
  ...label,
  pattern: compilePattern`(?<!${LISTED_LABEL})\b${label.words}(?: ${LINKING_WORDS})*[ :=(]+$`,
}));

const MOVE_WORDS = 'có thể|sẽ|tăng|giảm|lên|xuống|về|chạm|could|may|will|reach|rise|fall|to';
/** "Định giá 14,6 lần" is a valuation, and "số mã tăng giá là 25" a count. */
const PRICE_LABEL_PATTERN = compilePattern`(?<!\b(?:định|tăng|giảm) )\b(?:giá|mục tiêu|price|target)(?: ${[...LINKING_WORDS, MOVE_WORDS]})*[ :=(]+$`;

/** Investors write 60,000 đồng as "giá 60", which an RSI of 60 must not support. */
export function isLabelledAsPrice({ textBefore, unit }: Quantity): boolean {
  return unit === 'none' && PRICE_LABEL_PATTERN.test(textBefore);
}

/** Returns the figures that `quantity` may be when a label such as "support at" precedes it, and otherwise null. */
export function findLabelledFigureIds({ textBefore, unit }: Quantity): FigureId[] | null {
  const label = LABEL_PATTERNS.find(
    ({ pattern, isPercent = false }) => isPercent === (unit === 'percent') && pattern.test(textBefore),
  );
  return label?.figureIds ?? null;
}
