import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api';
import { Text } from '../../ui';
import { FreshnessBadge, useAssetCatalog } from '../market';

/** The freshness of a list's prices. Kinds trade at different hours, so a mixed list shows its size instead. */
export function WatchlistSummary({ symbols }: { symbols: readonly string[] }): ReactElement {
  const { t } = useTranslation('watchlist');
  const isOnline = useIsOnline();
  const { assetBySymbol } = useAssetCatalog();
  const [firstAsset, ...otherAssets] = symbols.flatMap((symbol) => assetBySymbol.get(symbol) ?? []);
  // Offline, the badge would repeat the screen's banner.
  if (isOnline && firstAsset && otherAssets.every(({ kind }) => kind === firstAsset.kind)) {
    return <FreshnessBadge symbol={firstAsset.symbol} />;
  }
  return <Text variant="secondary">{t('symbolCount', { count: symbols.length })}</Text>;
}
