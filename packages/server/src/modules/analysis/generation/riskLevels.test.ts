import { expect, it } from 'vitest';

import { createFigures } from '../snapshot/snapshot';
import { getAllowedRiskLevels } from './riskLevels';

it.each([
  [{ volatility: 1.4, maxDrawdown: 9, averageTradedValue: 2e9 }, ['low', 'medium', 'high']],
  [{ volatility: 1.5 }, ['medium', 'high']],
  [{ maxDrawdown: 10 }, ['medium', 'high']],
  [{ averageTradedValue: 5e8 }, ['medium', 'high']],
  [{ volatility: 3 }, ['high']],
  [{ maxDrawdown: 25 }, ['high']],
  [{ volatility: 0, maxDrawdown: 0, averageTradedValue: 0 }, ['high']],
])('a stock with %j can be rated %j', (values, expectedLevels) => {
  expect(getAllowedRiskLevels('stock', createFigures(null, values))).toEqual(expectedLevels);
});

it('a coin is never rated low', () => {
  expect(getAllowedRiskLevels('crypto', createFigures(null, { volatility: 0.5 }))).toEqual(['medium', 'high']);
});
