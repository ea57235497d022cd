import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StackScreenProps } from '../../navigation';
import { Button, ScrollContent } from '../../ui';
import { buttonRowStyles } from './buttonRowStyles';
import { NewCouncilButton } from './council/NewCouncilButton';
import { ScanProgress } from './quickScan/ScanProgress';
import { ScanResult } from './quickScan/ScanResult';
import { useRun } from './runs/runQueries';
import { RunScreen } from './runs/RunScreen';

export function QuickScanScreen({ navigation, route }: StackScreenProps<'QuickScan'>): ReactElement {
  const { t } = useTranslation('analysis');
  const query = useRun(route.params.runId);
  const run = query.data?.kind === 'quick_scan' ? query.data : undefined;

  const footer = run?.status === 'done' && (
    <View style={buttonRowStyles.row}>
      <Button
        variant="secondary"
        icon={ChartCandlestick}
        label={t('scan.openChart')}
        onPress={() => navigation.navigate('Chart', { symbol: run.symbol })}
        style={buttonRowStyles.button}
      />
      <NewCouncilButton
        variant="secondary"
        label={t('kinds.council')}
        symbol={run.symbol}
        style={buttonRowStyles.button}
      />
    </View>
  );

  return (
    <RunScreen kind="quick_scan" query={query} footer={footer}>
      <ScrollContent>{run?.result ? <ScanResult result={run.result} /> : <ScanProgress />}</ScrollContent>
    </RunScreen>
  );
}
