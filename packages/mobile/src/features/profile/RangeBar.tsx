import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PriceUnit } from '@phin/core';

import { useFormatters } from '../../i18n';
import { createThemedStyles, RADII } from '../../theme';
import { Text } from '../../ui';

interface RangeBarProps {
  title: string;
  low: number;
  high: number;
  price: number;
  unit: PriceUnit;
}

/** Shows where `price` lies between `low` and `high`. */
export function RangeBar({ title, low, high, price, unit }: RangeBarProps): ReactElement {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const { formatPrice } = useFormatters();
  const position = high > low ? Math.min(1, Math.max(0, (price - low) / (high - low))) : 0.5;
  const labels = { title, low: formatPrice(low, unit), high: formatPrice(high, unit) };
  return (
    <View accessible aria-label={t('ranges.label', labels)} style={styles.range}>
      <View style={styles.bar}>
        <View style={[styles.track, { flex: position }]} />
        <View style={styles.marker} />
        <View style={[styles.track, { flex: 1 - position }]} />
      </View>
      <View style={styles.bar}>
        <Text variant="button" isNumeric style={styles.bound}>
          {labels.low}
        </Text>
        <Text variant="secondary">{title}</Text>
        <Text variant="button" align="right" isNumeric style={styles.bound}>
          {labels.high}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  range: { gap: 2 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  track: { height: 4, borderRadius: RADII.tag, backgroundColor: colors.selectedFill },
  marker: { width: 3, height: 12, borderRadius: RADII.tag, backgroundColor: colors.textPrimary },
  bound: { flex: 1 },
}));
