import type { Asset, Figure, FigureId } from '@phin/core';

import { checkFigures } from './checkFigures';
import { findContradiction, type TrendFacts } from './findContradiction';
import { findOrder } from './findOrder';
import { normalizeProse, splitSentences } from './pattern';

/** The part of a snapshot that one prompt contained. */
export interface Evidence {
  asset: Pick<Asset, 'symbol' | 'name' | 'nameEn'>;
  technicals: TrendFacts;
  figures: readonly Figure[];
  headlines: readonly { headline: string }[];
}

export interface ProseValidation {
  citedFigureIds: FigureId[];
  /** Empty for valid prose. Each item is an instruction for the model's retry. */
  problems: string[];
}

/** The digits in a name such as "Công ty Cổ phần 32" or "X20" are not a figure. */
function replaceAssetNames(text: string, { name, nameEn, symbol }: Evidence['asset']): string {
  return [name, nameEn ?? name, symbol]
    .filter((assetName) => /\d/.test(assetName))
    .reduce((result, assetName) => result.replaceAll(normalizeProse(assetName), 'stock'), text);
}

/** Checks that `text` invents no figure, gives no order to trade and does not contradict the computed trend. */
export function validateProse(text: string, { asset, technicals, figures, headlines }: Evidence): ProseValidation {
  const headlineTexts = headlines.map(({ headline }) => headline);
  const citedFigureIds = new Set<FigureId>();
  const problems: string[] = [];

  for (const sentence of splitSentences(replaceAssetNames(normalizeProse(text), asset))) {
    const check = checkFigures(sentence, figures, headlineTexts);
    for (const id of check.citedFigureIds) citedFigureIds.add(id);
    for (const number of check.unsupportedNumbers) {
      problems.push(`"${number}" does not match the value, label or sign of any figure. Copy a figure or remove it.`);
    }

    const order = findOrder(sentence);
    if (order) problems.push(`"${order}" tells the reader to trade. Describe the data instead.`);

    const contradiction = findContradiction(sentence, asset.symbol, technicals);
    if (contradiction) problems.push(`"${contradiction}" contradicts the data.`);
  }
  return { citedFigureIds: [...citedFigureIds], problems };
}
