import { useQuery } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getReportDraftRoute } from '@phin/core';

import { createUserQueryKey, useApi } from '../../api';
import type { StackScreenProps } from '../../navigation';
import { EmptyState, QueryState, Screen } from '../../ui';
import { SignInGate } from '../account/SignInGate';
import { useUser } from '../account/useUser';
import { PublishForm } from './PublishForm';
import { usePublishForm } from './usePublishForm';

export function PublishReportScreen({ route, navigation }: StackScreenProps<'PublishReport'>): ReactElement {
  const { runId } = route.params;
  const { t } = useTranslation('community');
  const api = useApi();
  const user = useUser();
  const query = useQuery({
    queryKey: createUserQueryKey(user?.id ?? null, 'reportDraft', runId),
    queryFn: ({ signal }) => api.callRoute(getReportDraftRoute, { params: { id: runId }, signal }),
    enabled: user !== null,
  });
  const openReport = (reportId: string): void => navigation.replace('Report', { reportId });
  // Held here, so that the typed title outlasts a sign-in after a 401.
  const form = usePublishForm(runId, openReport);

  if (user && query.data?.reportId === null) {
    return <PublishForm form={form} draft={query.data} author={user} />;
  }

  return (
    <Screen isScrollable title={t('publish.title')}>
      <SignInGate reason="report">
        <QueryState query={query}>
          {({ reportId }) =>
            reportId !== null && (
              <EmptyState
                icon={FileText}
                title={t('publish.publishedTitle')}
                actions={[{ label: t('publish.openReport'), onPress: () => openReport(reportId) }]}
              />
            )
          }
        </QueryState>
      </SignInGate>
    </Screen>
  );
}
