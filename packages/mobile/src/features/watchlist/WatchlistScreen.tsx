import type { ReactElement } from 'react';

import { TabScreen } from '../../navigation';
import { useUserId } from '../account/session';
import { GuestWatchlist } from './GuestWatchlist';
import { UserWatchlists } from './UserWatchlists';

export function WatchlistScreen(): ReactElement {
  const userId = useUserId();
  return <TabScreen tab="Watchlist">{userId === null ? <GuestWatchlist /> : <UserWatchlists />}</TabScreen>;
}
