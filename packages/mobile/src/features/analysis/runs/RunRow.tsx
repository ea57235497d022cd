import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDisplaySymbol, RISK_LEVEL_NAMES, type RunSummary } from '@phin/core';

import { useFormatters, useLocale } from '../../../i18n';
import { SPACING } from '../../../theme';
import { Tag, Text, Touchable } from '../../../ui';
import { KIND_ICONS, RISK_LEVEL_COLORS, TREND_COLORS } from '../appearance';
import { IconTile } from '../IconTile';

const RESULT_SCREENS = { quick_scan: 'QuickScan', council: 'CouncilSession' } as const;

function OutcomeTag({ run: { trend, riskLevel, status } }: { run: RunSummary }): ReactElement {
  const { t } = useTranslation('analysis');
  const locale = useLocale();
  if (trend) return <Tag label={t(`trends.${trend}`)} color={TREND_COLORS[trend]} />;
  if (riskLevel) return <Tag label={RISK_LEVEL_NAMES[riskLevel][locale]} color={RISK_LEVEL_COLORS[riskLevel]} />;
  return status === 'pending' ? <Tag hasDot label={t('statuses.pending')} /> : <Tag label={t('statuses.failed')} />;
}

export function RunRow({ run, currentTime }: { run: RunSummary; currentTime: number }): ReactElement {
  const { t } = useTranslation('analysis');
  const { formatRecentTime } = useFormatters();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate(RESULT_SCREENS[run.kind], { runId: run.id })} style={styles.row}>
      <IconTile icon={KIND_ICONS[run.kind]} />
      <View style={styles.titles}>
        <Text variant="rowTitle" numberOfLines={1}>
          {getDisplaySymbol(run.symbol)}
        </Text>
        <Text variant="secondary" numberOfLines={1}>
          {run.question ?? t(`kinds.${run.kind}`)}
        </Text>
      </View>
      <View style={styles.outcome}>
        <OutcomeTag run={run} />
        <Text variant="secondary" isNumeric>
          {formatRecentTime(run.createdAt, currentTime)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1, gap: 2 },
  outcome: { alignItems: 'flex-end', gap: 2 },
});
