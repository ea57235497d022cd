import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServerTime } from '../../../api';
import { Divider, PaddedView, PagedList, ScrollContent, SectionLabel, Text } from '../../../ui';
import { useUserId } from '../../account/session';
import { CouncilLineup } from '../council/CouncilLineup';
import { NewCouncilButton } from '../council/NewCouncilButton';
import { useRuns } from './runQueries';
import { RunRow } from './RunRow';

function CouncilIntroduction(): ReactElement {
  const { t } = useTranslation('analysis');
  return (
    <>
      <PaddedView>
        <View>
          <Text variant="sheetTitle">{t('sessions.title')}</Text>
          <Text variant="label">{t('sessions.description')}</Text>
        </View>
        <NewCouncilButton label={t('sessions.create')} />
      </PaddedView>
      <Divider />
    </>
  );
}

/** The user's Council sessions and Quick Scans. Until there is one, it explains the Council instead. */
export function SessionList(): ReactElement {
  const { t } = useTranslation('analysis');
  const currentTime = useServerTime();
  const isGuest = useUserId() === null;
  const query = useRuns();
  const hasRuns = Boolean(query.data?.pages[0]?.items.length);

  if (isGuest) {
    return (
      <ScrollContent>
        <CouncilIntroduction />
        <CouncilLineup />
      </ScrollContent>
    );
  }
  return (
    <PagedList
      query={query}
      keyExtractor={(run) => run.id}
      renderItem={({ item }) => <RunRow run={item} currentTime={currentTime} />}
      ListHeaderComponent={
        <>
          <CouncilIntroduction />
          {hasRuns && <SectionLabel title={t('sessions.history')} />}
        </>
      }
      emptyState={<CouncilLineup />}
    />
  );
}
