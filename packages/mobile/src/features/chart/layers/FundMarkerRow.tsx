import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatMonthYear, type FundMarker } from '@phin/core';

import { useFormatters, useLocale } from '../../../i18n';
import { SPACING } from '../../../theme';
import { Text } from '../../../ui';
import { getChangeColor } from '../../research/changeColor';

export function FundMarkerRow({ marker }: { marker: FundMarker }): ReactElement {
  const { label, value, weightPct, weightChange } = marker;
  const { t } = useTranslation('chart');
  const locale = useLocale();
  const { formatCompactNumber, formatDate, formatSignedNumber, formatUnsignedPercent } = useFormatters();

  const changeText = weightChange
    ? t('markers.weightChange', {
        points: formatSignedNumber(weightChange.points, 2),
        date: formatMonthYear(Date.parse(weightChange.since), locale),
      })
    : t('markers.firstDisclosure');

  return (
    <View accessible style={styles.row}>
      <View style={styles.line}>
        <Text variant="rowText" style={styles.name}>
          {label}
        </Text>
        <Text variant="rowTitle" isNumeric>
          {t('markers.weight', { weight: formatUnsignedPercent(weightPct) })}
        </Text>
      </View>
      <View style={styles.details}>
        <Text variant="secondary">
          {formatDate(marker.t)}
          {value !== null && ` · ${t('markers.holdingValue', { value: formatCompactNumber(value) })}`}
        </Text>
        <Text variant="secondary" color={weightChange ? getChangeColor(weightChange.points) : undefined} isNumeric>
          {changeText}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  line: { flexDirection: 'row', gap: SPACING.md },
  name: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
});
