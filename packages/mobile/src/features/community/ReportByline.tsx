import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportSummary } from '@phin/core';

import { useFormatters } from '../../i18n';
import { Text } from '../../ui';

export function ReportByline({ report }: { report: ReportSummary }): ReactElement {
  const { t } = useTranslation('community');
  const { formatDate } = useFormatters();
  const parts = [report.authorAlias ?? t('deletedAuthor'), formatDate(report.createdAt)];
  if (report.unlockCount > 0) parts.push(t('unlockCount', { count: report.unlockCount }));
  return <Text variant="secondary">{parts.join(' · ')}</Text>;
}
