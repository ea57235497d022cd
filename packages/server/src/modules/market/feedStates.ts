import type { MarketFeed } from '../../adapters/market/marketFeed';
import { publishEvent } from '../../background/eventBus';
import type { Database } from '../../database/connection';
import type { SourceQuote } from './buildQuote';
import { feedPolledEvent } from './events';

export interface FeedState {
  feedName: string;
  /** When any price on the feed last changed, in epoch milliseconds. */
  changeTime: number;
  quotes: SourceQuote[];
}

/** Returns the state of every feed, or of `feedName` only. */
export async function readFeedStates(database: Database, feedName?: string): Promise<FeedState[]> {
  const query = database.selectFrom('feedStates').selectAll();
  return (feedName === undefined ? query : query.where('feedName', '=', feedName)).execute();
}

/** Orders `states` as `feeds` are configured. The state of a feed that is no longer configured comes last. */
export function sortFeedStates(states: readonly FeedState[], feeds: readonly MarketFeed[]): FeedState[] {
  const names = [...feeds.map((feed) => feed.name), ...states.map((state) => state.feedName)];
  return [...states].sort((first, second) => names.indexOf(first.feedName) - names.indexOf(second.feedName));
}

/** Shares a batch with every instance as one row and one notification, however many quotes it has. */
export async function publishFeedState(database: Database, { feedName, changeTime, quotes }: FeedState): Promise<void> {
  await database
    .insertInto('feedStates')
    .values({ feedName, changeTime, quotes: JSON.stringify(quotes) })
    .onConflict((conflict) =>
      conflict.column('feedName').doUpdateSet((builder) => ({
        changeTime: builder.ref('excluded.changeTime'),
        quotes: builder.ref('excluded.quotes'),
      })),
    )
    .execute();
  await publishEvent(database, feedPolledEvent, { feedName });
}
