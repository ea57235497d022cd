import type { FigureUnit } from '@phin/core';

import type { Quantity, Reading, WrittenUnit } from './quantities';

/** A rounded number must also lie within one of the two tolerances, so that 47,350 never becomes "50,000". */
interface MatchRule {
  writtenUnits: WrittenUnit[];
  relativeTolerance: number;
  absoluteTolerance: number;
}

const PRICE_RULE: MatchRule = { writtenUnits: ['none', 'amount'], relativeTolerance: 0.02, absoluteTolerance: 0 };
const AMOUNT_RULE: MatchRule = { writtenUnits: ['none', 'amount'], relativeTolerance: 0.2, absoluteTolerance: 1 };
const PERCENT_RULE: MatchRule = { writtenUnits: ['percent'], relativeTolerance: 0.05, absoluteTolerance: 1 };

const RULES: Record<FigureUnit, MatchRule> = {
  price: PRICE_RULE,
  percent: PERCENT_RULE,
  change: PERCENT_RULE,
  distance: PERCENT_RULE,
  ratio: { ...PERCENT_RULE, writtenUnits: ['none', 'multiple'] },
  count: { writtenUnits: ['none'], relativeTolerance: 0, absoluteTolerance: 0 },
  volume: AMOUNT_RULE,
  amount: AMOUNT_RULE,
  netAmount: AMOUNT_RULE,
};

/** Slightly over half a step, because the model rounds a value that was already rounded for its prompt. */
const MAX_ROUND_UP_STEPS = 0.55;

/** Accepts rounding ("47,4 nghìn" for 47,350) and truncation ("over 12%" for 12.7%). */
function isRoundedMagnitude(reading: Reading, magnitude: number, rule: MatchRule): boolean {
  const error = magnitude - reading.magnitude;
  const tolerance = Math.max(rule.relativeTolerance * magnitude, rule.absoluteTolerance);
  return error >= -MAX_ROUND_UP_STEPS * reading.step && error < reading.step && Math.abs(error) <= tolerance;
}

function hasMatchingDirection({ direction }: Quantity, value: number, unit: FigureUnit): boolean {
  // A price 4% below a level has to rise 4% to reach it, so a distance is stated in either direction.
  if (unit === 'distance') return true;
  if (unit === 'change' || unit === 'netAmount') return direction * value >= 0;
  return value >= 0 || direction < 0;
}

/** Returns true when `quantity` is a faithful way to write `value`. */
export function isStatementOfValue(quantity: Quantity, value: number, unit: FigureUnit): boolean {
  // A volume of 0.82 times the average is also 82% of it.
  if (unit === 'ratio' && quantity.unit === 'percent') return isStatementOfValue(quantity, value * 100, 'percent');

  const rule = RULES[unit];
  return (
    rule.writtenUnits.includes(quantity.unit) &&
    hasMatchingDirection(quantity, value, unit) &&
    quantity.readings.some((reading) => isRoundedMagnitude(reading, Math.abs(value), rule))
  );
}
