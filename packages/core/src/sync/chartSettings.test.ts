import { describe, expect, it } from 'vitest';

import { chartSettingsSchema } from './chartSettings';

const REQUIRED_FIELDS = { timeframe: '1D', mas: [20], rsiPeriod: 14, layers: [], compare: [] };

describe('chartSettingsSchema', () => {
  it.each([
    ['only the required fields', {}, true],
    ['moving averages of 2 and 500', { mas: [2, 500] }, true],
    ['a moving average of 501', { mas: [501] }, false],
    ['four moving averages', { mas: [5, 10, 20, 50] }, false],
    ['an RSI period of 1', { rsiPeriod: 1 }, false],
    ['an RSI period of 51', { rsiPeriod: 51 }, false],
    ['four compared symbols', { compare: ['VCB', 'FPT', 'VNM', 'BTC-USD'] }, false],
    ['a layer from a newer app', { layers: ['dividends'] }, true],
  ])('validates %s', (_title, fields, expected) => {
    expect(chartSettingsSchema.safeParse({ ...REQUIRED_FIELDS, ...fields }).success).toBe(expected);
  });
});
