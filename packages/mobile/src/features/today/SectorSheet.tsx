import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateMarketCap, type Asset, type SectorChange } from '@phin/core';

import { useLocale } from '../../i18n';
import { SectionLabel, Sheet } from '../../ui';
import { AssetRow, useAssetCatalog } from '../market';
import { getSectorName } from '../research/sectorName';

const STOCK_COUNT = 12;

function listLargestStocks(assets: Iterable<Asset>, sector: string): string[] {
  return [...assets]
    .filter((asset) => asset.sector === sector)
    .map(({ symbol, referencePrice, sharesOutstanding }) => ({
      symbol,
      marketCap: calculateMarketCap(referencePrice, sharesOutstanding) ?? 0,
    }))
    .sort((first, second) => second.marketCap - first.marketCap)
    .slice(0, STOCK_COUNT)
    .map((stock) => stock.symbol);
}

export function SectorSheet({ sector, onClose }: { sector: SectorChange | null; onClose: () => void }): ReactElement {
  const { t } = useTranslation('today');
  const locale = useLocale();
  const navigation = useNavigation();
  const { assetBySymbol } = useAssetCatalog();
  const symbols = sector ? listLargestStocks(assetBySymbol.values(), sector.sector) : [];

  function openProfile(symbol: string): void {
    onClose();
    navigation.navigate('AssetProfile', { symbol });
  }

  return (
    <Sheet isOpen={sector !== null} onClose={onClose} title={sector ? getSectorName(sector, locale) : ''}>
      <SectionLabel title={t('sectors.largestStocks')} />
      {symbols.map((symbol) => (
        <AssetRow key={symbol} symbol={symbol} onPress={openProfile} canOpenChart={false} />
      ))}
    </Sheet>
  );
}
