import PQueue from 'p-queue';

import type { Asset, AssetKind, Holidays, Quote } from '@phin/core';

import type { BaseContext } from '../../context';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/ApiError';
import { feedPolledEvent, marketDataChangedEvent } from './events';
import { readFeedStates, sortFeedStates, type FeedState } from './feedStates';
import { readHolidays } from './holidays';
import { readListings } from './listings';
import { buildMarketState, findChangedQuotes, type MarketSources } from './marketState';
import { readCandleHistory, type CandleHistory, type CandleQuery } from './storedCandles';

type Listener<Value> = (value: Value) => void | Promise<void>;

export type CandleLoader = (asset: Asset, query: CandleQuery) => Promise<CandleHistory>;

/** This instance's view of the market. Only candles are read from the database; the rest is in memory. */
export interface MarketService {
  /** Returns the listed assets by symbol. The array keeps its identity until an asset changes. */
  listAssets(): readonly Asset[];
  findAsset(symbol: string): Asset | undefined;
  /** Throws `unknown_symbol` for an unknown or delisted symbol. */
  getAsset(symbol: string): Asset;
  /** The array keeps its identity until the next batch or reload. */
  listQuotes(): readonly Quote[];
  findQuote(symbol: string): Quote | undefined;
  getHolidays(): Holidays;
  findFeedState(feedName: string): FeedState | undefined;
  /** Throws `unknown_symbol`. With a feed, waits a bounded time for candles that are not stored yet. */
  getCandles(symbol: string, query: CandleQuery): Promise<CandleHistory>;
  /** Makes `getCandles` call `loader` for assets of `kind`, instead of only reading stored candles. */
  setCandleLoader(kind: AssetKind, loader: CandleLoader): void;
  /** Calls `listener` on every instance, once per batch, with the quotes that changed. */
  onQuotesChanged(listener: Listener<readonly Quote[]>): void;
  /** Calls `listener` after each reload, which follows an import or a refresh of the daily candles. */
  onReload(listener: Listener<void>): void;
  reload(): Promise<void>;
}

async function readSources(database: Database): Promise<MarketSources> {
  return {
    listings: await readListings(database),
    holidays: await readHolidays(database),
    feedStates: await readFeedStates(database),
  };
}

export async function createMarketService(context: BaseContext): Promise<MarketService> {
  const { database, events, clock, logger, marketFeeds, workTracker } = context;
  const quoteListeners: Listener<readonly Quote[]>[] = [];
  const reloadListeners: Listener<void>[] = [];
  const candleLoaders = new Map<AssetKind, CandleLoader>();
  // Updates run one at a time, so that a slow read never overwrites the result of a later one.
  const updateQueue = new PQueue({ concurrency: 1 });
  let state = buildMarketState({ listings: [], holidays: [], feedStates: [] }, clock.getTime());

  async function invokeListener<Value>(listener: Listener<Value>, value: Value): Promise<void> {
    try {
      await workTracker.trackWork(listener(value));
    } catch (error) {
      logger.error({ err: error }, 'Market listener failed');
    }
  }

  function applySources(sources: MarketSources): void {
    const previousState = state;
    const feedStates = sortFeedStates(sources.feedStates, marketFeeds);
    state = buildMarketState({ ...sources, feedStates }, clock.getTime(), previousState);
    const changedQuotes = findChangedQuotes(previousState, state);
    if (changedQuotes.length === 0) return;
    for (const listener of quoteListeners) void invokeListener(listener, changedQuotes);
  }

  async function reloadFeedState(feedName: string): Promise<void> {
    const otherStates = state.feedStates.filter((feedState) => feedState.feedName !== feedName);
    applySources({ ...state, feedStates: [...otherStates, ...(await readFeedStates(database, feedName))] });
  }

  async function reloadSources(): Promise<void> {
    applySources(await readSources(database));
    for (const listener of reloadListeners) void invokeListener(listener, undefined);
  }

  function getAsset(symbol: string): Asset {
    const asset = state.assetsBySymbol.get(symbol);
    if (asset === undefined) throw new ApiError('unknown_symbol', `symbol ${symbol} is unknown or delisted`);
    return asset;
  }

  async function getCandles(symbol: string, query: CandleQuery): Promise<CandleHistory> {
    const asset = getAsset(symbol);
    return candleLoaders.get(asset.kind)?.(asset, query) ?? readCandleHistory(database, asset, query);
  }

  const enqueueReload = (): Promise<void> => updateQueue.add(reloadSources);
  events.subscribe(feedPolledEvent, ({ feedName }) => updateQueue.add(() => reloadFeedState(feedName)));
  events.subscribe(marketDataChangedEvent, enqueueReload);
  events.onReconnect(enqueueReload);
  await enqueueReload();

  return {
    listAssets: () => state.assets,
    findAsset: (symbol) => state.assetsBySymbol.get(symbol),
    getAsset,
    listQuotes: () => state.quotes,
    findQuote: (symbol) => state.quotesBySymbol.get(symbol),
    getHolidays: () => state.holidays,
    findFeedState: (feedName) => state.feedStates.find((feedState) => feedState.feedName === feedName),
    getCandles,
    setCandleLoader: (kind, loader) => candleLoaders.set(kind, loader),
    onQuotesChanged: (listener) => quoteListeners.push(listener),
    onReload: (listener) => reloadListeners.push(listener),
    reload: enqueueReload,
  };
}
