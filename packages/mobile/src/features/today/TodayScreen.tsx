import { useQueryClient } from '@tanstack/react-query';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MarketOverview } from '@phin/core';

import { TabScreen, useOpenTab } from '../../navigation';
import { EmptyState, PaddedView, QueryState } from '../../ui';
import { HeadlineSection } from '../research/HeadlineSection';
import { BreadthSection } from './BreadthSection';
import { ForeignFlowSection } from './ForeignFlowSection';
import { IndexTiles } from './IndexTiles';
import { MoverSection } from './MoverSection';
import { SectorHeatMap } from './SectorHeatMap';
import { SessionHeader } from './SessionHeader';
import { useOverview } from './useOverview';
import { WatchlistMoverSection } from './WatchlistMoverSection';

function TodayContent({ overview }: { overview: MarketOverview }): ReactElement {
  const { t } = useTranslation(['today', 'common']);
  const openTab = useOpenTab();
  const { sessionDate, breadth, sectors, foreignFlow } = overview;
  return (
    <>
      <PaddedView>
        <SessionHeader />
        <IndexTiles sessionDate={sessionDate} />
      </PaddedView>
      {breadth && sessionDate !== null ? (
        <BreadthSection breadth={breadth} date={sessionDate} />
      ) : (
        <EmptyState icon={ChartNoAxesColumn} title={t('empty.title')} message={t('empty.message')} />
      )}
      <MoverSection movers={overview} />
      <WatchlistMoverSection />
      <HeadlineSection
        title={t('headlines')}
        count={3}
        action={{ label: t('common:seeAll'), onPress: () => openTab('News') }}
      />
      <SectorHeatMap sectors={sectors} />
      {foreignFlow && <ForeignFlowSection summary={foreignFlow} />}
    </>
  );
}

export function TodayScreen(): ReactElement {
  const queryClient = useQueryClient();
  const query = useOverview();
  return (
    <TabScreen
      tab="Today"
      isScrollable
      dataUpdatedAt={query.dataUpdatedAt}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <QueryState query={query}>{(overview) => <TodayContent overview={overview} />}</QueryState>
    </TabScreen>
  );
}
