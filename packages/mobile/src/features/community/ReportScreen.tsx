import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../api';
import type { StackScreenProps } from '../../navigation';
import { Banner, EmptyState, ErrorState, Screen, SkeletonRows } from '../../ui';
import { useSessionEnd } from '../account/useSessionEnd';
import { ReportActionSheet, type ReportAction } from './ReportActionSheet';
import { ReportArticle } from './ReportArticle';
import { ReportMenu } from './ReportMenu';
import { useReport } from './reportQueries';
import { UnlockButton } from './UnlockButton';
import { UnlockSheet } from './UnlockSheet';

export function ReportScreen({ route, navigation }: StackScreenProps<'Report'>): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const { data: report, error, dataUpdatedAt, refetch } = useReport(route.params.reportId);
  const [action, setAction] = useState<ReportAction | null>(null);
  const [isUnlockSheetOpen, setIsUnlockSheetOpen] = useState(false);
  const screenProps = { title: t('report.title'), isScrollable: true, onRefresh: refetch, dataUpdatedAt };

  function closeSheets(): void {
    setAction(null);
    setIsUnlockSheetOpen(false);
  }
  useSessionEnd(closeSheets);

  if (getErrorCode(error) === 'not_found') {
    return (
      <Screen {...screenProps}>
        <EmptyState
          icon={EyeOff}
          title={t('report.unavailableTitle')}
          message={t('report.unavailableMessage')}
          actions={[{ label: t('common:close'), onPress: () => navigation.goBack() }]}
        />
      </Screen>
    );
  }
  if (report === undefined) {
    return (
      <Screen {...screenProps}>
        {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <SkeletonRows />}
      </Screen>
    );
  }

  const isLocked = report.body === undefined;
  return (
    <Screen
      {...screenProps}
      actions={<ReportMenu report={report} onSelect={setAction} />}
      footer={isLocked && <UnlockButton price={report.price} onPress={() => setIsUnlockSheetOpen(true)} />}
    >
      {report.flagCount !== undefined && !report.hidden && (
        <Banner
          icon={Flag}
          tone={report.flagCount > 0 ? 'warning' : 'info'}
          message={t('flagCount', { count: report.flagCount })}
          action={{ label: t('actions.hide.label'), onPress: () => setAction('hide') }}
        />
      )}
      <ReportArticle report={report} />
      <UnlockSheet report={report} isOpen={isUnlockSheetOpen} onClose={closeSheets} />
      <ReportActionSheet report={report} action={action} onClose={closeSheets} />
    </Screen>
  );
}
