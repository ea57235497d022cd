import { millisecondsInDay } from 'date-fns/constants';

import { getVietnamDate, getVietnamTimeParts, type Candle } from '@phin/core';

import { createSeed, getSmoothNoise, getUniformNoise } from './noise';
import { roundToLot, type SimulatedAsset } from './simulatedAssets';

export type CsvRow = Record<string, string | number>;

const FOREIGN_FLOW_DAY_COUNT = 250;
const FUND_MONTH_COUNT = 12;
const MIN_FUND_TRADED_VALUE = 100e9;

/** Invented funds. `netAssets` is in đồng. */
const FUNDS = [
  { code: 'SENVANG', name: 'Quỹ Cổ phiếu Sen Vàng', netAssets: 2_400e9 },
  { code: 'TREXANH', name: 'Quỹ Tăng trưởng Tre Xanh', netAssets: 950e9 },
];

export function buildForeignFlowRows(stock: SimulatedAsset, days: readonly Candle[]): CsvRow[] {
  const seed = createSeed('foreign-flow', stock.symbol);
  return days.slice(-FOREIGN_FLOW_DAY_COUNT).map((day) => {
    const dayIndex = day.t / millisecondsInDay;
    const imbalance = 0.5 * getSmoothNoise(seed, dayIndex / 15) + 0.4 * getSmoothNoise(seed, -dayIndex);
    const buyVolume = roundToLot(stock, day.v * 0.12 * (1 + imbalance));
    const sellVolume = roundToLot(stock, day.v * 0.12 * (1 - imbalance));
    return {
      symbol: stock.symbol,
      date: getVietnamDate(day.t),
      buy_volume: buyVolume,
      sell_volume: sellVolume,
      buy_value: buyVolume * day.c,
      sell_value: sellVolume * day.c,
    };
  });
}

/** The funds hold the liquid stocks only. */
export function buildFundHoldingRows(stock: SimulatedAsset, time: number): CsvRow[] {
  if (stock.anchorPrice * stock.averageVolume < MIN_FUND_TRADED_VALUE) return [];
  const { year, month } = getVietnamTimeParts(time);
  return FUNDS.flatMap((fund) =>
    Array.from({ length: FUND_MONTH_COUNT }, (_, monthOffset) => {
      const monthIndex = month - 2 - monthOffset;
      const weightPct = 2.2 + 1.6 * getSmoothNoise(createSeed(fund.code, stock.symbol), (year * 12 + monthIndex) / 4);
      return {
        fund: fund.code,
        fund_name: fund.name,
        month: getVietnamDate(Date.UTC(year, monthIndex)).slice(0, 7),
        symbol: stock.symbol,
        weight_pct: weightPct.toFixed(2),
        value: Math.round((fund.netAssets * weightPct) / 100),
      };
    }),
  );
}

export function buildFundamentalsRow(stock: SimulatedAsset, time: number): CsvRow {
  function generateValue(name: string, minimum: number, maximum: number): number {
    return minimum + (maximum - minimum) * getUniformNoise(createSeed(name, stock.symbol), 0);
  }

  // Companies report about a month after a quarter ends.
  const { year, month } = getVietnamTimeParts(time - 30 * millisecondsInDay);
  const eps = stock.anchorPrice / generateValue('pe', 8, 22);
  const roe = generateValue('roe', 0.07, 0.26);
  const debtToEquity = generateValue('debt', 0.3, 2);
  return {
    symbol: stock.symbol,
    period_end: getVietnamDate(Date.UTC(year, Math.floor((month - 1) / 3) * 3, 0)),
    eps_ttm: Math.round(eps),
    bvps: Math.round(eps / roe),
    roe: roe.toFixed(4),
    roa: (roe / (1 + debtToEquity)).toFixed(4),
    debt_to_equity: debtToEquity.toFixed(4),
    dividend_yield: generateValue('dividend', 0, 0.06).toFixed(4),
    revenue_growth_yoy: generateValue('revenue', -0.08, 0.3).toFixed(4),
    profit_growth_yoy: generateValue('profit', -0.15, 0.45).toFixed(4),
  };
}
