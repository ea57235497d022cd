import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuickScanResult } from '@phin/core';

import { Divider, Text } from '../../../ui';
import { Disclaimer } from '../Disclaimer';
import { PaddedSection } from '../PaddedSection';
import { LevelsChart } from './LevelsChart';
import { MovingAverageRows } from './MovingAverageRows';
import { RsiGauge } from './RsiGauge';
import { TrendHeadline } from './TrendHeadline';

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
