import { millisecondsInDay } from 'date-fns/constants';

import {
  applyQuoteToCandle,
  calculatePercentChange,
  getCandleCloseTime,
  MIN_ANALYSIS_CANDLE_COUNT,
  normalizeCandles,
  type Asset,
  type Candle,
  type CitedHeadline,
  type Figure,
  type Quote,
  type RunKind,
} from '@phin/core';

import type { ServerContext } from '../../../context';
import { ApiError } from '../../../http/ApiError';
import { listNews } from '../../news/newsQueries';
import { readYearRange } from '../../research/yearRange';
import { readBenchmarkFigures } from './benchmarkFigures';
import { calculatePriceFigures, calculateVolumeFigures } from './priceFigures';
import { createFigures, type RunSnapshot, type Technicals } from './snapshot';
import { readStockFigures } from './stockFigures';
import { calculateTechnicals } from './technicals';

type SnapshotContext = Pick<ServerContext, 'clock' | 'database' | 'market'>;

/** Enough for MA200, and for an RSI that equals the chart's. */
const CANDLE_COUNT = 300;
const MAX_HEADLINE_COUNT = 4;
const MAX_HEADLINE_AGE_MS = 14 * millisecondsInDay;

function applyQuote(candles: Candle[], quote: Quote | undefined, { kind }: Asset): Candle[] {
  const lastCandle = candles.at(-1);
  if (!lastCandle || !quote) return candles;
  const liveCandle = applyQuoteToCandle({ lastCandle, quote, previousQuote: undefined, timeframe: '1D', kind });
  return liveCandle ? normalizeCandles([...candles, liveCandle]) : candles;
}

async function readHeadlines({ clock, database }: SnapshotContext, symbol: string): Promise<CitedHeadline[]> {
  const { items } = await listNews(database, { symbols: [symbol] });
  return items
    .filter(({ publishedAt }) => clock.getTime() - Date.parse(publishedAt) < MAX_HEADLINE_AGE_MS)
    .slice(0, MAX_HEADLINE_COUNT)
    .map(({ id, headline, source, publishedAt }) => ({ id, headline, source, publishedAt }));
}

async function readYearRangeFigures(
  context: SnapshotContext,
  symbol: string,
  technicals: Technicals,
): Promise<Figure[]> {
  const range = await readYearRange(context, symbol);
  if (range === null) return [];
  const high52wDistance = calculatePercentChange(range.high, technicals.close);
  return createFigures(technicals.date, { high52w: range.high, low52w: range.low, high52wDistance });
}

/** Throws `unknown_symbol` or `insufficient_history`. */
export async function buildSnapshot(context: SnapshotContext, symbol: string, kind: RunKind): Promise<RunSnapshot> {
  const { clock, database, market } = context;
  const asset = market.getAsset(symbol);
  const history = await market.getCandles(symbol, { timeframe: '1D', limit: CANDLE_COUNT });
  const quote = market.findQuote(symbol);
  const candles = applyQuote(history.candles, quote, asset);
  if (candles.length < MIN_ANALYSIS_CANDLE_COUNT) {
    const message = `${symbol} has ${candles.length} daily candles, and an analysis needs ${MIN_ANALYSIS_CANDLE_COUNT}`;
    throw new ApiError('insufficient_history', message);
  }

  const technicals = calculateTechnicals(candles);
  const referencePrice = quote?.last === technicals.close ? quote.referencePrice : null;
  const priceFigures = calculatePriceFigures(candles, technicals, referencePrice);
  if (kind === 'quick_scan') return { asset, technicals, figures: priceFigures, headlines: [] };

  const schedule = { timeframe: '1D', kind: asset.kind, holidays: market.getHolidays() } as const;
  const closedCandles = candles.filter(({ t }) => getCandleCloseTime(t, schedule) <= clock.getTime());
  const [headlines, ...figureLists] = await Promise.all([
    readHeadlines(context, symbol),
    readYearRangeFigures(context, symbol, technicals),
    readBenchmarkFigures(database, asset),
    readStockFigures(context, asset, technicals.date),
  ]);
  const figures = [...priceFigures, ...calculateVolumeFigures(closedCandles, asset), ...figureLists.flat()];
  return { asset, technicals, figures, headlines };
}
