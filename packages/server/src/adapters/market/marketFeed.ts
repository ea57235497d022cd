import type { Asset, AssetKind, Candle, StoredTimeframe } from '@phin/core';

export type FeedAsset = Pick<Asset, 'symbol' | 'kind'>;

/** One day's figures under Phin's symbol, with stock prices in đồng. Null is a figure that the source lacks. */
export interface FeedQuote {
  symbol: string;
  /** 0 until the first trade of the day. */
  last: number;
  open: number | null;
  high: number | null;
  low: number | null;
  volume: number;
  previousClose: number | null;
  referencePrice: number | null;
  ceilingPrice: number | null;
  floorPrice: number | null;
}

/** The order in which requests pass a feed's rate limit: quotes, a waiting user, then background work. */
export type RequestPriority = 'quotes' | 'interactive' | 'background';

export interface CandleRequest {
  asset: FeedAsset;
  timeframe: StoredTimeframe;
  /** Bounds on a candle's `t`: `startTime` is inclusive and `endTime` exclusive. */
  startTime: number;
  endTime: number;
  /** Returns only the newest `limit` candles. */
  limit?: number;
  priority: RequestPriority;
}

/** The feed is working and refused this one request, usually because it does not know the symbol. */
export class FeedRefusalError extends Error {
  override readonly name = 'FeedRefusalError';
}

export interface MarketFeed {
  /** Identifies the feed in logs, metrics and the database. Holds no credentials. */
  name: string;
  kinds: readonly AssetKind[];
  delayMin: number;
  pollIntervalMs: number;
  maxRequestsPerSecond: number;
  /** The maximum length of `assets` in one `fetchQuotes` call. */
  symbolsPerRequest: number;
  /** How long a request for candles waits for the feed before it is answered from the database. */
  historyWaitMs: number;
  /** How far back minute candles are requested. */
  minuteHistoryDays: number;
  /** When false, `fetchQuotes` is never called and quotes are derived from daily candles. */
  hasQuotes: boolean;
  /** An asset for which the feed has no valid quote is left out. */
  fetchQuotes(assets: readonly FeedAsset[], signal?: AbortSignal): Promise<FeedQuote[]>;
  /** Returns normalized candles, ascending. */
  fetchCandles(request: CandleRequest, signal?: AbortSignal): Promise<Candle[]>;
}
