import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n';
import { SPACING } from '../../theme';
import { Text } from '../../ui';
import { FreshnessBadge } from '../market';
import type { MarketFilter, MarketSort } from './marketList';

interface MarketSummaryProps {
  symbols: readonly string[] | undefined;
  filter: MarketFilter;
  sort: MarketSort;
}

/** Says what the list holds, and how fresh its first row is. */
export function MarketSummary({ symbols, filter: { exchange, screener }, sort }: MarketSummaryProps): ReactElement {
  const { t } = useTranslation(['markets', 'market']);
  const { formatNumber } = useFormatters();
  if (!symbols) return <View style={styles.summary} />;

  const [firstSymbol] = symbols;
  const parts: string[] = [t('symbolCount', { count: symbols.length, formattedCount: formatNumber(symbols.length) })];
  if (exchange) parts.push(t(`market:exchanges.${exchange}`));
  if (screener) parts.push(t(`screeners.${screener}.description`));
  else if (sort.key === 'tradedValue') parts.push(t('defaultOrder'));

  return (
    <View style={styles.summary}>
      <Text variant="secondary" style={styles.text}>
        {parts.join(' · ')}
      </Text>
      {firstSymbol !== undefined && <FreshnessBadge symbol={firstSymbol} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 20,
    marginTop: SPACING.xs,
    // The column headers' touch targets supply the space below.
    marginBottom: -SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
