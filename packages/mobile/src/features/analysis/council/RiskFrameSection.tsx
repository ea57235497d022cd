import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RISK_LEVEL_NAMES, RISK_LEVELS, type RiskFrame } from '@phin/core';

import { useLocale } from '../../../i18n';
import { SPACING } from '../../../theme';
import { Section, Text } from '../../../ui';
import { RISK_LEVEL_COLORS } from '../appearance';
import { SegmentBar } from './SegmentBar';

export function RiskFrameSection({ riskFrame: { level, keyRisks } }: { riskFrame: RiskFrame }): ReactElement {
  const { t } = useTranslation('analysis');
  const locale = useLocale();
  const color = RISK_LEVEL_COLORS[level];
  const reachedLevels = RISK_LEVELS.slice(0, RISK_LEVELS.indexOf(level) + 1);
  return (
    <Section title={t('council.riskFrame')}>
      <View style={styles.content}>
        <Text variant="screenTitle" color={color}>
          {RISK_LEVEL_NAMES[level][locale]}
        </Text>
        <SegmentBar segmentCount={RISK_LEVELS.length} fillColors={reachedLevels.map(() => color)} />
        {keyRisks.map((keyRisk, index) => (
          <View key={keyRisk} style={styles.keyRisk}>
            <Text color="textSecondary" isNumeric>{`${index + 1}.`}</Text>
            <Text selectable style={styles.keyRiskText}>
              {keyRisk}
            </Text>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  keyRisk: { flexDirection: 'row', gap: SPACING.sm },
  keyRiskText: { flex: 1 },
});
