import type { Insertable } from 'kysely';

import { findAdjacentTradingDay, getBucketStart, type Candle, type StoredTimeframe } from '@phin/core';

import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { SourceQuote } from '../modules/market/buildQuote';
import { publishFeedState, readFeedStates } from '../modules/market/feedStates';
import { indexBySymbol } from '../modules/market/indexBySymbol';
import type { MarketTables } from '../modules/market/tables';

const TEST_FEED_NAME = 'test';

/** The Friday before the test clock's default time. */
const DEFAULT_LAST_DATE = '2026-02-27';

/** A HOSE stock unless `kind` says otherwise. */
export type TestAsset = Partial<Insertable<MarketTables['assets']>> & {
  symbol: string;
  dailyCandles?: Candle[];
  minuteCandles?: Candle[];
};

export type TestQuote = Partial<SourceQuote> & Pick<SourceQuote, 'symbol' | 'last'>;

/** Returns one flat candle per close, on consecutive weekdays that end on `lastDate`. */
export function createDailyCandles(closes: readonly number[], lastDate = DEFAULT_LAST_DATE): Candle[] {
  const candles: Candle[] = [];
  let t = Date.parse(lastDate);
  for (const c of [...closes].reverse()) {
    candles.push({ t, o: c, h: c, l: c, c, v: 1_000_000 });
    t = getBucketStart(findAdjacentTradingDay(t, -1, []), '1D', 'stock');
  }
  return candles.reverse();
}

/** Returns one flat candle per close, on consecutive minutes from `firstTimestamp`. */
export function createMinuteCandles(closes: readonly number[], firstTimestamp: string): Candle[] {
  const firstTime = Date.parse(firstTimestamp);
  return closes.map((c, index) => ({ t: firstTime + index * 60_000, o: c, h: c, l: c, c, v: 1_000 }));
}

export function createSourceQuote(quote: TestQuote & Pick<SourceQuote, 'asOf'>): SourceQuote {
  const prices = { open: null, high: null, low: null, previousClose: null };
  const limits = { referencePrice: null, ceilingPrice: null, floorPrice: null };
  return { ...prices, ...limits, volume: 1_000_000, delayMin: 0, ...quote };
}

export async function insertTestCandles(
  database: Database,
  symbol: string,
  timeframe: StoredTimeframe,
  candles: readonly Candle[],
): Promise<void> {
  if (candles.length === 0) return;
  const rows = candles.map((candle) => ({ symbol, timeframe, ...candle }));
  await database.insertInto('candles').values(rows).execute();
}

/** Inserts assets with their candles. For a server that is already running, use `addTestAssets`. */
export async function insertTestAssets(database: Database, assets: readonly TestAsset[]): Promise<void> {
  const rows = assets.map(({ dailyCandles, minuteCandles, kind = 'stock', ...fields }) => ({
    name: `Công ty ${fields.symbol}`,
    kind,
    exchange: kind === 'stock' ? ('HOSE' as const) : null,
    currency: fields.symbol.endsWith('-USD') ? ('USD' as const) : ('VND' as const),
    ...fields,
  }));
  await database.insertInto('assets').values(rows).execute();
  for (const { symbol, dailyCandles = [], minuteCandles = [] } of assets) {
    await insertTestCandles(database, symbol, '1D', dailyCandles);
    await insertTestCandles(database, symbol, '1m', minuteCandles);
  }
}

/** Inserts assets with their candles, and resolves once `server` serves them. */
export async function addTestAssets(server: { context: ServerContext }, assets: readonly TestAsset[]): Promise<void> {
  await insertTestAssets(server.context.database, assets);
  await server.context.market.reload();
}

/** Publishes a batch as a live feed would, as of the server's clock, and resolves once `server` serves it. */
export async function publishTestQuotes(
  server: { context: ServerContext },
  batch: readonly TestQuote[],
): Promise<void> {
  const { database, clock, market } = server.context;
  const time = clock.getTime();
  const [state] = await readFeedStates(database, TEST_FEED_NAME);
  const newQuotes = batch.map((quote) => createSourceQuote({ asOf: time, ...quote }));
  const quotes = [...indexBySymbol([...(state?.quotes ?? []), ...newQuotes]).values()];
  await publishFeedState(database, { feedName: TEST_FEED_NAME, changeTime: time, quotes });
  await market.reload();
}
