import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AUTHOR_SHARE_PERCENT, REPORT_FILTERS, type ReportFilter } from '@phin/core';

import { Chip, ChipRow, Divider, EmptyState, PagedList } from '../../ui';
import { useUserId } from '../account/session';
import { useRequireSignIn } from '../account/useRequireSignIn';
import { useReports } from './reportQueries';
import { ReportRow } from './ReportRow';

export function CommunityList(): ReactElement {
  const { t } = useTranslation('community');
  const requireSignIn = useRequireSignIn();
  const [selectedFilter, setSelectedFilter] = useState<ReportFilter>('all');
  const filter = useUserId() === null ? 'all' : selectedFilter;
  const query = useReports(filter);
  const emptyMessage = t(`empty.${filter}.message`, { share: AUTHOR_SHARE_PERCENT });

  function selectFilter(nextFilter: ReportFilter): void {
    const applyFilter = (): void => setSelectedFilter(nextFilter);
    if (nextFilter === 'all' || requireSignIn('report', applyFilter)) applyFilter();
  }

  return (
    <>
      <ChipRow>
        {REPORT_FILTERS.map((option) => (
          <Chip
            key={option}
            label={t(`filters.${option}`)}
            isSelected={option === filter}
            onPress={() => selectFilter(option)}
          />
        ))}
      </ChipRow>
      <Divider />
      <PagedList
        key={filter}
        query={query}
        keyExtractor={(report) => report.id}
        renderItem={({ item }) => <ReportRow report={item} />}
        ItemSeparatorComponent={Divider}
        emptyState={<EmptyState icon={FileText} title={t(`empty.${filter}.title`)} message={emptyMessage} />}
      />
    </>
  );
}
