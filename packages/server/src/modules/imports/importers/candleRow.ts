import { millisecondsInHour } from 'date-fns/constants';

import { getBucketStart, hasExchangeSessions, isValidPrice, SESSION_START_MS, type AssetKind } from '@phin/core';

import type { Tables } from '../../../database/tables';
import type { KnownAsset } from '../AssetLookup';
import type { ColumnDefinitions } from '../csv/header';
import type { CsvRow } from '../CsvRow';
import { getInstant, getTradingDayStart } from '../format/marketTime';
import { NUMBER_TYPES } from '../format/numberTypes';
import { createCellError } from '../ImportError';
import { DATE_COLUMN, SYMBOL_COLUMN } from './commonColumns';

type CandleRow = Tables['candles'];
type PriceColumn = 'o' | 'h' | 'l' | 'c';
export type CandleColumn = 'symbol' | 'date' | 'time' | PriceColumn | 'v';

export const CANDLE_COLUMNS: ColumnDefinitions<CandleColumn> = {
  symbol: { ...SYMBOL_COLUMN, isOptional: true },
  date: DATE_COLUMN,
  time: { names: ['time', 'giờ'], isOptional: true },
  o: { names: ['open', 'open_price', 'mở', 'mở cửa', 'giá mở cửa', 'gia_mo_cua', 'o'] },
  h: { names: ['high', 'high_price', 'cao', 'cao nhất', 'giá cao nhất', 'gia_cao_nhat', 'h'] },
  l: { names: ['low', 'low_price', 'thấp', 'thấp nhất', 'giá thấp nhất', 'gia_thap_nhat', 'l'] },
  c: { names: ['close', 'close_price', 'đóng cửa', 'giá đóng cửa', 'gia_dong_cua', 'lần cuối', 'price', 'last', 'c'] },
  v: { names: ['volume', 'vol', 'kl', 'klgd', 'khối lượng', 'khoi_luong', 'v'], isOptional: true },
};

function isNearTradingHours(timeOfDayMs: number): boolean {
  const { morning, closed } = SESSION_START_MS;
  return timeOfDayMs >= morning - millisecondsInHour && timeOfDayMs <= closed + millisecondsInHour;
}

function readBucket(row: CsvRow<CandleColumn>, kind: AssetKind): Pick<CandleRow, 'timeframe' | 't'> {
  const { format, detectors } = row.context;
  const dateTime = row.readDateTime('date', 'time');
  const { dayStart, timeOfDayMs, offsetMs } = dateTime;
  const time = getInstant(dateTime, kind);
  detectors.timeframe.observeTime(row.getCell('date'), timeOfDayMs ? time : dayStart, timeOfDayMs ?? 0);

  if (format.timeframe === '1D' || timeOfDayMs === null) {
    return { timeframe: '1D', t: getTradingDayStart(dateTime, kind) };
  }
  if (offsetMs === null && hasExchangeSessions(kind) && !isNearTradingHours(timeOfDayMs)) {
    const predicate = 'is outside trading hours in Vietnam time. If the times are in UTC, end each with Z';
    throw createCellError(row.getCell('date'), predicate);
  }
  return { timeframe: '1m', t: getBucketStart(time, '1m', kind) };
}

function readPrice(row: CsvRow<CandleColumn>, column: PriceColumn, kind: AssetKind): number {
  const price = kind === 'stock' ? row.readStockPrice(column) : row.readNumber(column, NUMBER_TYPES.price);
  if (price === 0 || isValidPrice(price, kind)) return price;
  throw createCellError(row.getCell(column), `is not a valid ${kind} price`);
}

export function readCandle(row: CsvRow<CandleColumn>, { symbol, kind }: KnownAsset): CandleRow | 'noPrice' {
  const { timeframe, t } = readBucket(row, kind);
  // Yahoo writes "null" in every column of a day without trading.
  if (!row.hasValue('o') && !row.hasValue('h') && !row.hasValue('l') && !row.hasValue('c')) return 'noPrice';

  const o = readPrice(row, 'o', kind);
  const h = readPrice(row, 'h', kind);
  const l = readPrice(row, 'l', kind);
  const c = readPrice(row, 'c', kind);
  const volumeType = hasExchangeSessions(kind) ? NUMBER_TYPES.amount : NUMBER_TYPES.fractionalAmount;
  const v = row.readOptionalNumber('v', volumeType) ?? 0;
  if (o === 0 || h === 0 || l === 0 || c === 0) return 'noPrice';
  return { symbol, timeframe, t, o, h: Math.max(o, h, c), l: Math.min(o, l, c), c, v };
}
