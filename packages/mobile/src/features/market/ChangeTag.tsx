import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getBoardColor } from '@phin/core';

import { useFormatters } from '../../i18n';
import { getTintColor, RADII, SPACING, useTheme } from '../../theme';
import { Text } from '../../ui';
import type { QuoteFigures } from './quotes/quoteStore';
import { useChangeColumnWidth } from './useChangeColumnWidth';

export function ChangeTag({ quote }: { quote: QuoteFigures }): ReactElement {
  const { formatPercent } = useFormatters();
  const minWidth = useChangeColumnWidth();
  const color = getBoardColor(quote);
  const backgroundColor = getTintColor(useTheme(), color);
  return (
    <View style={[styles.tag, { minWidth, backgroundColor }]}>
      <Text variant="button" color={color} align="center" isNumeric>
        {formatPercent(quote.changePct)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ tag: { padding: SPACING.xs, borderRadius: RADII.tag } });
