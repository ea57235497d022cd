import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  FIGURE_DEFINITIONS,
  formatFigureValue,
  MISSING_VALUE,
  type CitedHeadline,
  type Figure,
  type PriceUnit,
} from '@phin/core';

import { useFormatters, useLocale } from '../../../i18n';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme';
import { Divider, Icon, Text, Touchable } from '../../../ui';

const DATE_COLUMN_WIDTH = 70;

interface CitedSourcesProps {
  figures: readonly Figure[];
  headlines?: readonly CitedHeadline[];
  priceUnit: PriceUnit;
}

/** The figures and headlines behind a text, each with its date, so that a reader can check it. */
export function CitedSources({ figures, headlines = [], priceUnit }: CitedSourcesProps): ReactElement {
  const { formatDate } = useFormatters();
  const locale = useLocale();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  return (
    <>
      <Divider />
      <View style={styles.list}>
        {figures.map((figure) => (
          <View key={figure.id} accessible style={styles.figure}>
            <Text variant="secondary" style={styles.label}>
              {FIGURE_DEFINITIONS[figure.id][locale]}
            </Text>
            <Text variant="secondary" color="textPrimary" isNumeric>
              {formatFigureValue(figure, priceUnit, locale)}
            </Text>
            <Text variant="caption" align="right" isNumeric style={{ minWidth: DATE_COLUMN_WIDTH * fontScale }}>
              {figure.date === null ? MISSING_VALUE : formatDate(figure.date)}
            </Text>
          </View>
        ))}
        {headlines.map(({ id, headline, source, publishedAt }) => (
          <Touchable
            key={id}
            feedback="fade"
            onPress={() => navigation.navigate('NewsDetail', { id })}
            style={styles.headline}
          >
            <View style={styles.label}>
              <Text variant="secondary" color="textPrimary" numberOfLines={2}>
                {headline}
              </Text>
              <Text variant="caption">{`${source} · ${formatDate(publishedAt)}`}</Text>
            </View>
            <Icon icon={ChevronRight} size={14} color="textSecondary" />
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  headline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: SPACING.xs,
  },
  label: { flex: 1 },
});
