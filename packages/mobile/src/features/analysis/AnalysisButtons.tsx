import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '../../api';
import { Button } from '../../ui';
import { KIND_ICONS } from './appearance';
import { buttonRowStyles } from './buttonRowStyles';
import { NewCouncilButton } from './council/NewCouncilButton';
import { useStartRun } from './runs/useStartRun';

/** The Quick Scan and AI Council buttons of an asset, each with this user's price. */
export function AnalysisButtons({ symbol }: { symbol: string }): ReactElement {
  const { t } = useTranslation('analysis');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const scan = useStartRun('quick_scan', (runId) => navigation.navigate('QuickScan', { runId }));

  return (
    <View style={buttonRowStyles.row}>
      <Button
        variant="secondary"
        icon={KIND_ICONS.quick_scan}
        label={t('kinds.quick_scan')}
        detail={scan.priceLabel}
        isDisabled={!isOnline}
        isLoading={scan.isStarting}
        onPress={() => scan.startRun({ symbol })}
        style={buttonRowStyles.button}
      />
      <NewCouncilButton variant="secondary" label={t('kinds.council')} symbol={symbol} style={buttonRowStyles.button} />
    </View>
  );
}
