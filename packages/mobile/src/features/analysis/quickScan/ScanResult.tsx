import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QuickScanResult } from '@phin/core';

import { SPACING } from '../../../theme';
import { Divider, Section, Text } from '../../../ui';
import { Disclaimer } from '../Disclaimer';
import { LevelsChart } from './LevelsChart';
import { MovingAverageRows } from './MovingAverageRows';
import { RsiGauge } from './RsiGauge';
import { TrendHeadline } from './TrendHeadline';

function PaddedSection({
  children,
  ...labelProps
}: {
  title: string;
  note?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Section {...labelProps}>
      <View style={styles.content}>{children}</View>
    </Section>
  );
}

export function ScanResult({ result }: { result: QuickScanResult }): ReactElement {
  const { t } = useTranslation('analysis');
  return (
    <>
      <TrendHeadline result={result} />
      <Divider />
      <PaddedSection title={t('scan.rsi')}>
        <RsiGauge rsi={result.rsi} />
      </PaddedSection>
      <PaddedSection title={t('scan.movingAverages')}>
        <MovingAverageRows result={result} />
      </PaddedSection>
      <PaddedSection title={t('scan.levels')} note={t('scan.sessionCount', { sessionCount: result.closes.length })}>
        <LevelsChart result={result} />
      </PaddedSection>
      <PaddedSection title={t('scan.summary')}>
        <Text selectable>{result.summary}</Text>
      </PaddedSection>
      <Disclaimer text={result.disclaimer} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
