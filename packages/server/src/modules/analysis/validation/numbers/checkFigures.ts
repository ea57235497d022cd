import { FIGURE_DEFINITIONS, isPricedInDong, type Figure, type FigureId } from '@phin/core';

import type { Evidence } from '../evidence';
import { normalizeProse } from '../sentences';
import { getBaseUnit } from './figureLabels';
import { findAdjacentFigureIds, matchesLabels } from './matchLabels';
import { isStatementOfValue } from './matchValue';
import { isOrdinaryNumber, replaceNumericTerms } from './ordinaryNumbers';
import { extractQuantities, type Quantity } from './quantities';
import { getQuantityContext } from './quantityContext';

interface FigureCheck {
  citedFigureIds: FigureId[];
  unsupportedNumbers: string[];
}

/** Investors write a price of 45,900 đồng as "45,9". */
function convertPricesToThousands({ asset, figures }: Evidence): Figure[] {
  if (!isPricedInDong(asset)) return [];
  return figures
    .filter(({ id }) => getBaseUnit(id) === 'price')
    .map((figure) => ({ ...figure, value: figure.value / 1_000 }));
}

/** A headline or the question supports a number, unless the sentence presents it as a figure: "support at 61,000". */
function isQuotation(quantity: Quantity, evidence: Evidence): boolean {
  if (findAdjacentFigureIds(quantity, evidence).length > 0) return false;
  return evidence.quotableTexts
    .flatMap((text) => extractQuantities(normalizeProse(text)))
    .some(({ readings, unit }) =>
      readings.some(({ magnitude }) => isStatementOfValue(quantity, magnitude, unit === 'percent' ? unit : 'price')),
    );
}

/** "18,900" is also a rounding of 18,850, but cites the figure that it equals. */
function selectClosestFigures({ readings }: Quantity, figures: readonly Figure[]): Figure[] {
  const errors = figures.map(({ value }) =>
    Math.min(...readings.map(({ magnitude }) => Math.abs(magnitude - Math.abs(value)))),
  );
  return figures.filter((_figure, index) => errors[index] === Math.min(...errors));
}

/** Matches each price, ratio and percentage in a normalized sentence with a figure of that value and label. */
export function checkFigures(sentence: string, evidence: Evidence): FigureCheck {
  const check: FigureCheck = { citedFigureIds: [], unsupportedNumbers: [] };
  const quantities = extractQuantities(replaceNumericTerms(sentence)).filter((quantity) => !isOrdinaryNumber(quantity));

  for (const [index, quantity] of quantities.entries()) {
    const context = getQuantityContext(quantity, quantities[index - 1], quantities[index + 1]);
    const matchingFigures = [
      ...evidence.figures,
      ...(quantity.unit === 'none' ? convertPricesToThousands(evidence) : []),
    ]
      .filter(({ id, value }) => isStatementOfValue(quantity, value, FIGURE_DEFINITIONS[id].unit))
      .filter(({ id }) => matchesLabels(id, quantity, context, evidence));

    check.citedFigureIds.push(...selectClosestFigures(quantity, matchingFigures).map(({ id }) => id));
    if (matchingFigures.length === 0 && !isQuotation(quantity, evidence)) check.unsupportedNumbers.push(quantity.text);
  }
  return check;
}
