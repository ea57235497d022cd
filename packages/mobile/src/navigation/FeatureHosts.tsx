import type { ReactElement } from 'react';

import { AccountHost } from '../features/account/AccountHost';
import { AlertHost } from '../features/alerts/AlertHost';
import { WalletHost } from '../features/wallet/WalletHost';
import { WatchlistHost } from '../features/watchlist/WatchlistHost';

/** The sheets and background work of features, which outlive any one screen. */
export function FeatureHosts(): ReactElement {
  return (
    <>
      <AccountHost />
      <WatchlistHost />
      <WalletHost />
      <AlertHost />
    </>
  );
}
