import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDisplaySymbol } from '@phin/core';

import type { StackScreenProps } from '../../navigation';
import { EmptyState, ErrorState } from '../../ui';
import { useAssetCatalog } from '../market';
import { AssetChart } from './AssetChart';
import { ChartScreenFrame } from './ChartScreenFrame';
import { ChartSkeleton } from './plot/ChartSkeleton';

export function ChartScreen({ route }: StackScreenProps<'Chart'>): ReactElement {
  const { symbol } = route.params;
  const { t } = useTranslation('chart');
  const catalog = useAssetCatalog();
  const asset = catalog.assetBySymbol.get(symbol);
  if (asset) return <AssetChart asset={asset} />;

  function renderFallback(): ReactElement {
    if (catalog.data) {
      const title = t('unknownSymbol.title', { symbol: getDisplaySymbol(symbol) });
      return <EmptyState icon={ChartCandlestick} title={title} message={t('unknownSymbol.message')} />;
    }
    return catalog.error ? (
      <ErrorState error={catalog.error} onRetry={() => void catalog.refetch()} />
    ) : (
      <ChartSkeleton />
    );
  }

  return <ChartScreenFrame symbol={symbol}>{renderFallback()}</ChartScreenFrame>;
}
