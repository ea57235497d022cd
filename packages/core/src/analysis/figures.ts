import { z } from 'zod';

import { dateSchema } from '../api';
import type { Locale } from '../text';

/**
 * `change` and `distance` are signed percentages: a move over time, and the gap between two prices. `price` is in the
 * asset's currency. `amount` and the signed `netAmount` are in đồng.
 */
export type FigureUnit =
  'price' | 'percent' | 'change' | 'distance' | 'ratio' | 'count' | 'volume' | 'amount' | 'netAmount';

/** Every figure that an analysis can cite, with its unit and its label in each language. */
export const FIGURE_DEFINITIONS = {
  close: { unit: 'price', vi: 'Giá gần nhất', en: 'Last price' },
  change1d: { unit: 'change', vi: 'Thay đổi trong phiên', en: 'Change on the day' },
  change5d: { unit: 'change', vi: 'Thay đổi 5 phiên', en: '5-day change' },
  change20d: { unit: 'change', vi: 'Thay đổi 20 phiên', en: '20-day change' },

  ma20: { unit: 'price', vi: 'MA20', en: 'MA20' },
  ma50: { unit: 'price', vi: 'MA50', en: 'MA50' },
  ma200: { unit: 'price', vi: 'MA200', en: 'MA200' },
  ma20Distance: { unit: 'distance', vi: 'Giá so với MA20', en: 'Price vs MA20' },
  ma50Distance: { unit: 'distance', vi: 'Giá so với MA50', en: 'Price vs MA50' },
  ma200Distance: { unit: 'distance', vi: 'Giá so với MA200', en: 'Price vs MA200' },
  rsi: { unit: 'ratio', vi: 'RSI (14)', en: 'RSI (14)' },
  support: { unit: 'price', vi: 'Hỗ trợ', en: 'Support' },
  resistance: { unit: 'price', vi: 'Kháng cự', en: 'Resistance' },
  supportDistance: { unit: 'distance', vi: 'Khoảng cách tới hỗ trợ', en: 'Distance to support' },
  resistanceDistance: { unit: 'distance', vi: 'Khoảng cách tới kháng cự', en: 'Distance to resistance' },

  high52w: { unit: 'price', vi: 'Đỉnh 52 tuần', en: '52-week high' },
  low52w: { unit: 'price', vi: 'Đáy 52 tuần', en: '52-week low' },
  high52wDistance: { unit: 'distance', vi: 'Giá so với đỉnh 52 tuần', en: 'Price vs 52-week high' },
  volatility: { unit: 'percent', vi: 'Biến động bình quân ngày', en: 'Average daily move' },
  maxDrawdown: { unit: 'percent', vi: 'Sụt giảm sâu nhất 50 phiên', en: '50-day maximum drawdown' },

  averageVolume: { unit: 'volume', vi: 'KL bình quân 20 phiên', en: '20-day average volume' },
  volumeRatio: { unit: 'ratio', vi: 'KL so với bình quân (lần)', en: 'Volume vs average (times)' },
  averageTradedValue: { unit: 'amount', vi: 'GTGD bình quân', en: 'Average traded value' },
  foreignNet1d: { unit: 'netAmount', vi: 'Khối ngoại trong phiên', en: 'Foreign net flow on the day' },
  foreignNet5d: { unit: 'netAmount', vi: 'Khối ngoại 5 phiên', en: '5-day foreign net flow' },
  foreignNet20d: { unit: 'netAmount', vi: 'Khối ngoại 20 phiên', en: '20-day foreign net flow' },
  fundCount: { unit: 'count', vi: 'Số quỹ công bố nắm giữ', en: 'Funds disclosing a holding' },
  fundIncreaseCount: { unit: 'count', vi: 'Số quỹ tăng tỷ trọng', en: 'Funds with a higher weight' },
  fundDecreaseCount: { unit: 'count', vi: 'Số quỹ giảm tỷ trọng', en: 'Funds with a lower weight' },

  eps: { unit: 'price', vi: 'EPS 4 quý', en: 'Trailing EPS' },
  roe: { unit: 'percent', vi: 'ROE', en: 'ROE' },
  roa: { unit: 'percent', vi: 'ROA', en: 'ROA' },
  debtToEquity: { unit: 'ratio', vi: 'Nợ trên vốn chủ sở hữu', en: 'Debt to equity' },
  revenueGrowth: { unit: 'change', vi: 'Doanh thu so với cùng kỳ', en: 'Revenue, year on year' },
  profitGrowth: { unit: 'change', vi: 'Lợi nhuận so với cùng kỳ', en: 'Profit, year on year' },
  pe: { unit: 'ratio', vi: 'P/E', en: 'P/E' },
  pb: { unit: 'ratio', vi: 'P/B', en: 'P/B' },
  dividendYield: { unit: 'percent', vi: 'Tỷ suất cổ tức', en: 'Dividend yield' },

  sectorPe: { unit: 'ratio', vi: 'P/E trung vị ngành', en: 'Sector median P/E' },
  sectorPb: { unit: 'ratio', vi: 'P/B trung vị ngành', en: 'Sector median P/B' },
  sectorRoe: { unit: 'percent', vi: 'ROE trung vị ngành', en: 'Sector median ROE' },
  sectorChange1d: { unit: 'change', vi: 'Thay đổi trung vị của ngành', en: 'Sector median change' },
  sectorGainerCount: { unit: 'count', vi: 'Số mã cùng ngành tăng', en: 'Sector peers up' },
  sectorLoserCount: { unit: 'count', vi: 'Số mã cùng ngành giảm', en: 'Sector peers down' },

  vnindexChange20d: { unit: 'change', vi: 'VN-Index trong 20 phiên', en: 'VN-Index over 20 days' },
  goldChange20d: { unit: 'change', vi: 'Giá vàng trong 20 phiên', en: 'Gold over 20 days' },
  oilChange20d: { unit: 'change', vi: 'Dầu Brent trong 20 phiên', en: 'Brent over 20 days' },
  bitcoinChange20d: { unit: 'change', vi: 'Bitcoin trong 20 phiên', en: 'Bitcoin over 20 days' },
} as const satisfies Record<string, { unit: FigureUnit } & Record<Locale, string>>;

export type FigureId = keyof typeof FIGURE_DEFINITIONS;
export const FIGURE_IDS = Object.keys(FIGURE_DEFINITIONS) as FigureId[];

export const figureSchema = z.object({
  id: z.enum(FIGURE_IDS),
  /** A percentage is in percent: 1.25 is 1.25%. */
  value: z.number(),
  /** The date of the data behind `value`. Null when its source gives none. */
  date: dateSchema.nullable(),
});
export type Figure = z.infer<typeof figureSchema>;
