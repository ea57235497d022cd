import Landmark from 'lucide-react-native/icons/landmark';
import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../ui';
import type { MarketFilter } from './marketList';

interface EmptyMarketProps {
  filter: MarketFilter;
  onReset: () => void;
}

export function EmptyMarket({ filter, onReset }: EmptyMarketProps): ReactElement {
  const { t } = useTranslation(['markets', 'market']);
  const actions = [{ label: t('empty.action'), onPress: onReset }];

  if (filter.screener) {
    return (
      <EmptyState
        icon={ListFilter}
        title={t('empty.screener.title')}
        message={t('empty.screener.message')}
        actions={actions}
      />
    );
  }
  if (filter.exchange) {
    const title = t('empty.exchange.title', { exchange: t(`market:exchanges.${filter.exchange}`) });
    return <EmptyState icon={Landmark} title={title} message={t('empty.exchange.message')} actions={actions} />;
  }
  return <EmptyState icon={Landmark} title={t('empty.segment.title')} message={t('empty.segment.message')} />;
}
