import { useQueryClient } from '@tanstack/react-query';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDisplaySymbol, type Asset } from '@phin/core';

import type { StackScreenProps } from '../../navigation';
import { Divider, EmptyState, IconButton, PaddedView, QueryState, Screen } from '../../ui';
import { useOpenAlertSheet } from '../alerts/useOpenAlertSheet';
import { useAsset, useAssetCatalog } from '../market';
import { HeadlineSection } from '../research/HeadlineSection';
import { KeyFigures } from './KeyFigures';
import { PriceHistoryChart } from './PriceHistoryChart';
import { PriceRanges } from './PriceRanges';
import { PriceSummary } from './PriceSummary';
import { ProfileActions } from './ProfileActions';
import { useAssetProfile } from './useAssetProfile';
import { ValuationTable } from './ValuationTable';

function ProfileContent({ asset }: { asset: Asset }): ReactElement {
  const { t } = useTranslation('profile');
  const { symbol } = asset;
  const { data: profile } = useAssetProfile(symbol);
  return (
    <>
      <PaddedView>
        <PriceSummary asset={asset} />
        <PriceHistoryChart asset={asset} />
        <ProfileActions symbol={symbol} />
      </PaddedView>
      <Divider />
      <PriceRanges asset={asset} yearRange={profile?.yearRange} />
      <KeyFigures asset={asset} />
      {profile?.valuation && <ValuationTable symbol={symbol} valuation={profile.valuation} />}
      <HeadlineSection title={t('relatedNews')} symbol={symbol} count={5} />
    </>
  );
}

export function AssetProfileScreen({ route, navigation }: StackScreenProps<'AssetProfile'>): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { symbol } = route.params;
  const queryClient = useQueryClient();
  const catalog = useAssetCatalog();
  const asset = useAsset(symbol);
  const openAlertSheet = useOpenAlertSheet();
  const displaySymbol = getDisplaySymbol(symbol);

  const unknownState = (
    <EmptyState
      icon={SearchX}
      title={t('unknown.title')}
      message={t('unknown.message', { symbol: displaySymbol })}
      actions={[{ label: t('common:search'), onPress: () => navigation.replace('Search') }]}
    />
  );
  return (
    <Screen
      isScrollable
      title={displaySymbol}
      actions={
        asset && <IconButton icon={BellPlus} label={t('createAlert')} onPress={() => openAlertSheet({ symbol })} />
      }
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <QueryState query={catalog}>{() => (asset ? <ProfileContent asset={asset} /> : unknownState)}</QueryState>
    </Screen>
  );
}
