import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { calculatePercentChange, type QuickScanResult } from '@phin/core';

import { useFormatters } from '../../../i18n';
import { SPACING } from '../../../theme';
import { Text } from '../../../ui';
import { useChangeColumnWidth } from '../../market';

const POSITION_COLORS = { above: 'up', at: 'reference', below: 'down' } as const;

function getPosition(close: number, average: number): keyof typeof POSITION_COLORS {
  if (close === average) return 'at';
  return close > average ? 'above' : 'below';
}

export function MovingAverageRows({
  result: { asset, close, movingAverages },
}: {
  result: QuickScanResult;
}): ReactElement[] {
  const { t } = useTranslation('analysis');
  const { formatPercent, formatPrice } = useFormatters();
  const minWidth = useChangeColumnWidth();

  return movingAverages.map(({ period, value }) => {
    const position = getPosition(close, value);
    return (
      <View key={period} accessible style={styles.row}>
        <Text variant="rowText" style={styles.position}>
          {t(`scan.positions.${position}`, { period })}
        </Text>
        <Text variant="rowText" color="text" isNumeric>
          {formatPrice(value, asset)}
        </Text>
        <Text variant="rowText" color={POSITION_COLORS[position]} align="right" isNumeric style={{ minWidth }}>
          {formatPercent(calculatePercentChange(value, close))}
        </Text>
      </View>
    );
  });
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: SPACING.sm }, position: { flex: 1 } });
