import type { Asset } from '@phin/core';

import type { MarketFeed } from '../../adapters/market/marketFeed';
import type { ServerContext } from '../../context';
import { publishFeedState, type FeedState } from '../market/feedStates';
import { getIdleStartTime, getScheduleInput, type ScheduleInput } from './feedSchedule';
import { mergePoll } from './mergePoll';
import { createQuoteSource } from './quoteSources';

/** Returns the function that polls `feed` once, if this instance is the leader, and shares the result. */
export function createQuotePoller(context: ServerContext, feed: MarketFeed): (signal: AbortSignal) => Promise<void> {
  const { database, leaderElection, logger, market } = context;
  const pollAssets = createQuoteSource(context, feed);
  const pollTimes = new Map<string, number>();
  let state: FeedState | undefined;
  let isFailing = false;

  /** An asset is due until it has been polled once in the current idle period. */
  function listDueAssets(scheduleInput: ScheduleInput): Asset[] {
    return feed.kinds.flatMap((kind) => {
      const idleStartTime = getIdleStartTime(kind, scheduleInput);
      return market.listAssets().filter((asset) => {
        const pollTime = pollTimes.get(asset.symbol) ?? 0;
        return asset.kind === kind && !(idleStartTime <= pollTime && pollTime <= scheduleInput.time);
      });
    });
  }

  /** Logs the start and the end of a full or partial outage, rather than each failed poll. */
  function logOutageChange(errors: readonly unknown[]): void {
    const hasErrors = errors.length > 0;
    if (hasErrors === isFailing) return;
    isFailing = hasErrors;
    if (hasErrors) logger.warn({ err: errors[0], feed: feed.name, failureCount: errors.length }, 'Market feed failed');
    else logger.info({ feed: feed.name }, 'Market feed recovered');
  }

  return async (signal) => {
    if (!leaderElection.isLeader()) {
      state = undefined;
      return;
    }
    const scheduleInput = getScheduleInput(context, feed);
    const assets = listDueAssets(scheduleInput);
    if (assets.length === 0) return;

    const { results, errors } = await pollAssets(assets, signal);
    if (!signal.aborted) logOutageChange(errors);
    const polledQuotes = results.flatMap((result) => result.polled ?? []);
    if (polledQuotes.length > 0) {
      // A new leader continues from the stored state, so a restart does not make a frozen feed look fresh.
      state ??= market.findFeedState(feed.name) ?? { feedName: feed.name, changeTime: 0, quotes: [] };
      state = mergePoll(state, polledQuotes, scheduleInput);
      await publishFeedState(database, state);
    }
    for (const { symbol } of results) pollTimes.set(symbol, scheduleInput.time);
  };
}
