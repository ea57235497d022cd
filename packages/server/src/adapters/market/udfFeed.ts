import { millisecondsInDay } from 'date-fns/constants';

import { hasExchangeSessions, TIMEFRAME_DURATION_MS, VIETNAM_OFFSET_MS, type Candle } from '@phin/core';

import { FeedRefusalError, type CandleRequest, type FeedAsset, type FeedQuote, type MarketFeed } from './marketFeed';
import type { MarketFeedConfig } from './marketFeedConfig';
import { createUdfClient } from './udfClient';
import { parseUdfHistory, parseUdfQuotes } from './udfResponse';

const MAX_COUNTBACK = 5_000;

/** Creates a client of TradingView's UDF protocol. */
export function createUdfFeed(config: MarketFeedConfig): MarketFeed {
  const client = createUdfClient(config);
  const getFeedSymbol = ({ symbol }: FeedAsset): string => config.symbolAliases[symbol] ?? symbol;

  async function fetchQuotes(assets: readonly FeedAsset[], signal?: AbortSignal): Promise<FeedQuote[]> {
    const assetsByFeedSymbol = new Map(assets.map((asset) => [getFeedSymbol(asset), asset]));
    const parameters = { symbols: [...assetsByFeedSymbol.keys()].join(',') };
    const text = await client.fetchText({ endpoint: 'quotes', parameters, priority: 'quotes', signal });
    return parseUdfQuotes(text, assetsByFeedSymbol, config);
  }

  async function fetchCandlePage(request: CandleRequest, signal?: AbortSignal): Promise<Candle[]> {
    const { asset, timeframe, startTime, endTime, limit = MAX_COUNTBACK, priority } = request;
    // A daily bar can be stamped as early as midnight in Vietnam, seven hours before its `t`.
    const offsetMs = timeframe === '1D' && hasExchangeSessions(asset.kind) ? VIETNAM_OFFSET_MS : 0;
    const parameters = {
      symbol: getFeedSymbol(asset),
      resolution: config.resolutions[timeframe],
      from: Math.floor((startTime - offsetMs) / 1000),
      to: Math.ceil((endTime - offsetMs) / 1000),
      countback: Math.min(limit, Math.ceil((endTime - startTime) / TIMEFRAME_DURATION_MS[timeframe])),
    };
    const text = await client.fetchText({ endpoint: 'history', parameters, priority, signal });
    // Servers differ on which bound is inclusive, and some ignore both.
    return parseUdfHistory(text, timeframe, asset.kind, config).filter(({ t }) => t >= startTime && t < endTime);
  }

  /** Pages backward, because a server may return only its newest bars or refuse a long minute window. */
  async function fetchCandles(request: CandleRequest, signal?: AbortSignal): Promise<Candle[]> {
    const { timeframe, limit = Infinity } = request;
    const windowMs = timeframe === '1m' ? config.minuteWindowDays * millisecondsInDay : Infinity;
    let candles: Candle[] = [];
    let { endTime } = request;
    while (endTime > request.startTime && candles.length < limit) {
      const startTime = Math.max(request.startTime, endTime - windowMs);
      try {
        const page = await fetchCandlePage({ ...request, startTime, endTime }, signal);
        candles = page.concat(candles);
        endTime = page[0]?.t ?? startTime;
      } catch (error) {
        // Some servers refuse a range before their first bar.
        if (error instanceof FeedRefusalError && candles.length > 0) break;
        throw error;
      }
    }
    return candles.slice(-limit);
  }

  const { host, pathname } = new URL(config.url);
  return {
    name: `${host}${pathname} (${config.kinds.join(', ')})`,
    kinds: config.kinds,
    delayMin: config.delayMin,
    pollIntervalMs: config.pollIntervalSeconds * 1000,
    maxRequestsPerSecond: config.maxRequestsPerSecond,
    symbolsPerRequest: config.symbolsPerRequest,
    historyWaitMs: config.historyWaitSeconds * 1000,
    minuteHistoryDays: config.minuteHistoryDays,
    hasQuotes: config.hasQuotes,
    fetchQuotes,
    fetchCandles,
  };
}
