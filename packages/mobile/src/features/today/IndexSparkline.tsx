import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MiniChart } from '@phin/chart';
import { getBoardColor, type Asset, type Quote } from '@phin/core';

import { SPACING, useTheme } from '../../theme';
import { usePriceHistory } from '../research/usePriceHistory';

const SPARKLINE_HEIGHT = 32;

/** Grey, because the month's direction can differ from the day's change above it. */
function MonthSparkline({ asset }: { asset: Asset }): ReactElement | null {
  const { colors } = useTheme();
  const { history } = usePriceHistory(asset, 'month');
  if (!history) return null;
  return <MiniChart variant="line" values={history.prices} color={colors.textSecondary} height={SPARKLINE_HEIGHT} />;
}

/** The session's line against its reference or, without minute candles, the last month. */
export function IndexSparkline({ asset, quote }: { asset: Asset; quote: Quote }): ReactElement {
  const { colors } = useTheme();
  const { history } = usePriceHistory(asset, 'day');
  const levels = quote.referencePrice === null ? [] : [{ value: quote.referencePrice, color: colors.selectedFill }];
  return (
    <View style={styles.sparkline}>
      {history && (
        <MiniChart
          variant="line"
          values={history.prices}
          levels={levels}
          color={colors[getBoardColor(quote)]}
          height={SPARKLINE_HEIGHT}
        />
      )}
      {history === null && <MonthSparkline asset={asset} />}
    </View>
  );
}

const styles = StyleSheet.create({ sparkline: { height: SPARKLINE_HEIGHT, marginVertical: SPACING.xs } });
