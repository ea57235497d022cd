import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DISCLAIMER, type Report } from '@phin/core';

import { useLocale } from '../../i18n';
import { SPACING } from '../../theme';
import { Banner, Card, Divider, Icon, PaddedView, Text } from '../../ui';
import { AssetRow } from '../market';
import { ReportByline } from './ReportByline';
import { ReportText } from './ReportText';

function LockedNotice(): ReactElement {
  const { t } = useTranslation('community');
  const locale = useLocale();
  return (
    <PaddedView style={styles.lockedNotice}>
      <Card>
        <View style={styles.lockedTitle}>
          <Icon icon={Lock} size={16} color="textPrimary" />
          <Text variant="rowTitle">{t('report.lockedTitle')}</Text>
        </View>
        <Text variant="label">{t('report.lockedMessage')}</Text>
      </Card>
      <Text variant="secondary">{DISCLAIMER[locale]}</Text>
    </PaddedView>
  );
}

export function ReportArticle({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation('community');
  return (
    <>
      {report.hidden && <Banner tone="warning" message={t('report.hiddenNotice')} />}
      {report.withdrawn && !report.hidden && <Banner message={t('report.withdrawnNotice')} />}
      <PaddedView style={styles.titles}>
        <Text variant="screenTitle" role="heading">
          {report.title}
        </Text>
        <ReportByline report={report} />
      </PaddedView>
      <Divider />
      <AssetRow symbol={report.symbol} />
      <Divider />
      <View style={styles.text}>
        <ReportText text={report.body ?? report.preview} />
      </View>
      {report.body === undefined && <LockedNotice />}
    </>
  );
}

const styles = StyleSheet.create({
  titles: { gap: SPACING.xs },
  text: { paddingTop: SPACING.lg },
  lockedNotice: { paddingTop: 0 },
  lockedTitle: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
