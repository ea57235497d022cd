import { getDisplaySymbol, type FigureId } from '@phin/core';

import type { Evidence } from './evidence';
import { findContradiction } from './findContradiction';
import { checkFigures } from './numbers/checkFigures';
import { findUnsupportedNumberWords } from './numbers/numberWords';
import { findOrder } from './orders/findOrder';
import { normalizeProse, splitSentences } from './sentences';

export interface ProseValidation {
  citedFigureIds: FigureId[];
  /** Empty for valid prose. Each item is an instruction for the model's retry. */
  problems: string[];
}

/** Writes "stock" for the asset's symbol, and for a name whose digits would read as a figure: "Công ty Cổ phần 32". */
function normalizeAssetProse(text: string, { name, nameEn, symbol }: Evidence['asset']): string {
  const prose = text.replace(/[\p{L}\p{N}]+/gu, (word) => (word === getDisplaySymbol(symbol) ? 'stock' : word));
  return [name, nameEn ?? name]
    .filter((assetName) => /\d/.test(assetName))
    .reduce((result, assetName) => result.replaceAll(normalizeProse(assetName), 'stock'), normalizeProse(prose));
}

/** Checks that `text` invents no figure, gives no order to trade and does not contradict the computed trend. */
export function validateProse(text: string, evidence: Evidence): ProseValidation {
  const citedFigureIds = new Set<FigureId>();
  const problems: string[] = [];

  for (const sentence of splitSentences(normalizeAssetProse(text, evidence.asset))) {
    const check = checkFigures(sentence, evidence);
    for (const id of check.citedFigureIds) citedFigureIds.add(id);

    const numberWords = findUnsupportedNumberWords(sentence, check.citedFigureIds, evidence);
    for (const number of [...check.unsupportedNumbers, ...numberWords]) {
      problems.push(`"${number}" does not match the value, label or sign of any figure. Copy a figure or remove it.`);
    }

    const order = findOrder(sentence);
    if (order) problems.push(`"${order}" tells the reader to trade. Describe the data instead.`);

    const contradiction = findContradiction(sentence, evidence.technicals);
    if (contradiction) problems.push(`"${contradiction}" contradicts the data.`);
  }
  return { citedFigureIds: [...citedFigureIds], problems };
}
