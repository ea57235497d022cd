import { FIGURE_DEFINITIONS, type Figure, type FigureId } from '@phin/core';

import { findLabelledFigureIds, isLabelledAsPrice } from './figureLabels';
import { isStatementOfValue } from './matchFigure';
import { isOrdinaryNumber, replaceNumericTerms } from './ordinaryNumbers';
import { compilePattern, normalizeProse } from './pattern';
import { extractQuantities, type Quantity } from './quantities';

export interface FigureCheck {
  citedFigureIds: FigureId[];
  unsupportedNumbers: string[];
}

const NUMBER_WORDS = [
  'một|mốt|hai|ba|bốn|tư|năm|lăm|sáu|bảy|tám|chín|mười|mươi',
  String.raw`one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\p{L}+teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty`,
];
const UNIT_WORDS = 'phần trăm|nghìn|ngàn|triệu|tỷ đồng|percent|thousand|million|billion';
/** "Đầu tư nghìn tỷ" is an investment, not a number. */
const SPELLED_NUMBER_PATTERN = compilePattern`(?<!đầu )\b${NUMBER_WORDS} ${UNIT_WORDS}\b`;

function isQuotedFromHeadline(quantity: Quantity, headlines: readonly string[]): boolean {
  return headlines
    .flatMap((headline) => extractQuantities(normalizeProse(headline)))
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

/** Matches each price, ratio and percentage in a normalized sentence with `figures` and the numbers in `headlines`. */
export function checkFigures(sentence: string, figures: readonly Figure[], headlines: readonly string[]): FigureCheck {
  const check: FigureCheck = { citedFigureIds: [], unsupportedNumbers: [] };
  for (const quantity of extractQuantities(replaceNumericTerms(sentence))) {
    if (isOrdinaryNumber(quantity)) continue;

    const labelledIds = findLabelledFigureIds(quantity);
    const isPrice = isLabelledAsPrice(quantity);
    const matchingFigures = figures
      .filter(({ id }) => labelledIds?.includes(id) ?? (!isPrice || FIGURE_DEFINITIONS[id].unit === 'price'))
      .filter(({ id, value }) => isStatementOfValue(quantity, value, FIGURE_DEFINITIONS[id].unit));
    check.citedFigureIds.push(...selectClosestFigures(quantity, matchingFigures).map(({ id }) => id));

    const isSupported = matchingFigures.length > 0 || (!labelledIds && isQuotedFromHeadline(quantity, headlines));
    if (!isSupported) check.unsupportedNumbers.push(quantity.text);
  }

  const spelledNumber = SPELLED_NUMBER_PATTERN.exec(sentence);
  if (spelledNumber) check.unsupportedNumbers.push(spelledNumber[0]);
  return check;
}
