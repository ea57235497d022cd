import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDisplaySymbol, parseReportText, type ReportSummary } from '@phin/core';

import { SPACING } from '../../theme';
import { Tag, Text, Touchable } from '../../ui';
import { ReportByline } from './ReportByline';

function StatusTag({ report }: { report: ReportSummary }): ReactElement {
  const { t } = useTranslation('community');
  if (report.isUnlocked) return <Tag label={t('status.unlocked')} color="up" />;
  if (report.hidden) return <Tag label={t('status.hidden')} color="stale" />;
  if (report.withdrawn) return <Tag label={t('status.withdrawn')} />;
  return <Tag label={t('price', { price: report.price })} color="accent" />;
}

export function ReportRow({ report }: { report: ReportSummary }): ReactElement {
  const navigation = useNavigation();
  const previewProse = parseReportText(report.preview).map((paragraph) => paragraph.prose);

  return (
    <Touchable onPress={() => navigation.navigate('Report', { reportId: report.id })} style={styles.row}>
      <View style={styles.tags}>
        <Tag label={getDisplaySymbol(report.symbol)} color="textPrimary" />
        <StatusTag report={report} />
      </View>
      <Text variant="sheetTitle">{report.title}</Text>
      <Text variant="label" numberOfLines={3}>
        {previewProse.join(' ')}
      </Text>
      <ReportByline report={report} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  tags: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: 2 },
});
