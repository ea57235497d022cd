import type { FigureId } from '@phin/core';

import type { Evidence } from '../evidence';
import { compilePattern } from '../pattern';
import { findNamedFigureIds, getBaseUnit, LABEL_WORDS, mentionsAsset } from './figureLabels';
import type { Quantity } from './quantities';
import type { QuantityContext } from './quantityContext';

const LINKING_WORDS = [
  'là|ở|tại|đạt|quanh|mức|vùng|mốc|gần|nhất|hiện|đang|nằm|khoảng|mạnh|cứng|chỉ',
  'is|at|of|near|around|about|level|zone|sits|lies|stands|reads|now|currently|the',
];
const MOVE_WORDS = 'có thể|sẽ|tăng|giảm|lên|xuống|về|chạm|could|may|will|reach|rise|fall|to';

const ADJACENT_LABEL_PATTERN = compilePattern`\b${LABEL_WORDS}(?: ${LINKING_WORDS})*[ :=(]+$`;
/** "Định giá 14,6 lần" is a valuation, and "số mã tăng giá là 25" a count. */
const PRICE_LABEL_PATTERN = compilePattern`(?<!\b(?:định|tăng|giảm) )\b(?:giá|mục tiêu|price|target)(?: ${[...LINKING_WORDS, MOVE_WORDS]})*[ :=(]+$`;
const COUNTED_NOUN_PATTERN = compilePattern`^ (?:mã|quỹ|stocks|funds|peers)\b`;

/** A clause about the asset can state these beside a label: "closed above MA20 at 47,350". */
const ASSET_FIGURE_IDS: FigureId[] = ['close', 'change1d', 'change5d', 'change20d'];

const SECTOR_RATIO_IDS: FigureId[] = ['sectorPe', 'sectorPb', 'sectorRoe'];
const COMPANY_PATTERN = compilePattern`\b(?:doanh nghiệp|công ty|company)\b`;
const SECTOR_PATTERN = compilePattern`\b(?:ngành|nhóm|trung vị|mặt bằng|đối thủ|sector|industry|group|median|peers?|rivals|competitors)\b`;

const SESSION_WORDS = String.raw`[ -](?:phiên|ngày|(?:trading )?(?:day|session)s?)\b(?! (?:moving|average|ma|high|low)\b)`;
const PERIODS: { pattern: RegExp; figureIds: FigureId[] }[] = [
  { pattern: compilePattern`\b(?:trong phiên|hôm nay|on the day)\b`, figureIds: ['change1d', 'foreignNet1d'] },
  { pattern: compilePattern`\b(?:5|năm|five)${SESSION_WORDS}`, figureIds: ['change5d', 'foreignNet5d'] },
  { pattern: compilePattern`\b20${SESSION_WORDS}`, figureIds: ['change20d', 'foreignNet20d'] },
];

/** Returns the figures of a label that directly precedes a number which is not a percentage: "support at 45,900". */
export function findAdjacentFigureIds({ textBefore, unit }: Quantity, evidence: Evidence): FigureId[] {
  if (unit === 'percent') return [];
  return findNamedFigureIds(ADJACENT_LABEL_PATTERN.exec(textBefore)?.[0] ?? '', evidence).filter(
    (id) => getBaseUnit(id) !== 'percent',
  );
}

/** A bare "58" can be a ratio, a count or a price in thousands, so the adjacent word decides: "RSI 58", "58 mã". */
function matchesUnitLabel(id: FigureId, quantity: Quantity, evidence: Evidence): boolean {
  if (COUNTED_NOUN_PATTERN.test(quantity.textAfter)) return getBaseUnit(id) === 'count';
  const adjacentIds = findAdjacentFigureIds(quantity, evidence);
  if (adjacentIds.length > 0) return adjacentIds.map(getBaseUnit).includes(getBaseUnit(id));
  return getBaseUnit(id) === 'price' || quantity.unit !== 'none' || !PRICE_LABEL_PATTERN.test(quantity.textBefore);
}

function matchesName(id: FigureId, { labelText, clause }: QuantityContext, evidence: Evidence): boolean {
  const namedIds = findNamedFigureIds(labelText, evidence).filter(
    (namedId) => getBaseUnit(namedId) === getBaseUnit(id),
  );
  return namedIds.length === 0 || namedIds.includes(id) || (ASSET_FIGURE_IDS.includes(id) && mentionsAsset(clause));
}

/** "HPG has a P/E of 17.1" does not state the sector's P/E. */
function matchesOwner(id: FigureId, { textBefore, textAfter }: Quantity, { clause }: QuantityContext): boolean {
  const isAboutAsset = mentionsAsset(clause) || COMPANY_PATTERN.test(clause);
  return !SECTOR_RATIO_IDS.includes(id) || !isAboutAsset || SECTOR_PATTERN.test(textBefore + textAfter);
}

function matchesPeriod(id: FigureId, clause: string): boolean {
  const ownPeriod = PERIODS.find(({ figureIds }) => figureIds.includes(id));
  const namedPeriods = PERIODS.filter(({ pattern }) => pattern.test(clause));
  return ownPeriod === undefined || namedPeriods.length === 0 || namedPeriods.includes(ownPeriod);
}

/** Returns false when the words around `quantity` name another figure or period than that of `id`. */
export function matchesLabels(id: FigureId, quantity: Quantity, context: QuantityContext, evidence: Evidence): boolean {
  return (
    (context.startsList || matchesUnitLabel(id, quantity, evidence)) &&
    matchesName(id, context, evidence) &&
    matchesOwner(id, quantity, context) &&
    matchesPeriod(id, context.clause)
  );
}
