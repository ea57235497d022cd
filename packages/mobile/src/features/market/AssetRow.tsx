import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDisplaySymbol, MISSING_VALUE } from '@phin/core';

import { useLocale } from '../../i18n';
import { useServices } from '../../runtime';
import { createThemedStyles, SPACING } from '../../theme';
import { Tag, Text, Touchable, type Action } from '../../ui';
import { getShortAssetName } from './assetNames';
import { AssetTag } from './AssetTag';
import { useAssetCatalog } from './marketContexts';
import { QuoteColumns } from './QuoteColumns';
import type { QuoteFigures } from './quotes/quoteStore';
import { useQuoteFigures } from './useQuote';

export const ASSET_ROW_HEIGHT = 56;

interface AssetRowProps {
  symbol: string;
  /** Shown in place of the live quote. The symbol is still streamed. */
  sampledQuote?: QuoteFigures;
  /** Defaults to opening the profile. */
  onPress?: (symbol: string) => void;
  /** Whether a long press opens the chart. */
  canOpenChart?: boolean;
  /** Replaces the navigation of a long press. */
  onOpenChart?: () => void;
  /** Shows the change below the price, in place of the volume and the tag. */
  isCompact?: boolean;
  /** Such a list states its kind and freshness once, so its rows do not repeat those tags. */
  isSingleKindList?: boolean;
  /** Buttons at the right edge. They are beside the row's touch target, so screen readers reach them. */
  trailing?: ReactNode;
  /** Screen readers' alternatives to the gestures of an enclosing list. */
  accessibilityActions?: readonly Action[];
}

export const AssetRow = memo(function AssetRow({
  symbol,
  sampledQuote,
  onPress,
  canOpenChart = true,
  onOpenChart,
  isCompact = false,
  isSingleKindList = false,
  trailing,
  accessibilityActions = [],
}: AssetRowProps): ReactElement {
  const { t } = useTranslation('market');
  const styles = useStyles();
  const locale = useLocale();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const catalog = useAssetCatalog();
  const liveQuote = useQuoteFigures(symbol);
  const quote = sampledQuote ?? liveQuote;
  const asset = catalog.assetBySymbol.get(symbol);
  const isUnknown = catalog.data !== undefined && !asset;
  const displaySymbol = getDisplaySymbol(symbol);

  function openChart(): void {
    haptics.trigger('longPress');
    if (onOpenChart) onOpenChart();
    else navigation.navigate('Chart', { symbol });
  }

  const chartAction = { label: t('openChart', { symbol: displaySymbol }), onPress: openChart };
  const actions = canOpenChart ? [chartAction, ...accessibilityActions] : accessibilityActions;

  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => (onPress ? onPress(symbol) : navigation.navigate('AssetProfile', { symbol }))}
        onLongPress={canOpenChart ? openChart : undefined}
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={(event) =>
          actions.find(({ label }) => label === event.nativeEvent.actionName)?.onPress()
        }
        style={[styles.target, Boolean(trailing) && styles.targetWithTrailing]}
      >
        <View style={styles.names}>
          <View style={styles.symbolLine}>
            <Text variant="rowTitle" color={isUnknown ? 'textSecondary' : 'textPrimary'} numberOfLines={1}>
              {displaySymbol}
            </Text>
            {asset &&
              (isSingleKindList && asset.kind !== 'stock' ? (
                <Tag size="small" label={asset.currency} />
              ) : (
                <AssetTag asset={asset} />
              ))}
          </View>
          {asset && (
            <Text variant="secondary" numberOfLines={1}>
              {getShortAssetName(asset, locale)}
            </Text>
          )}
        </View>
        {asset && quote ? (
          <QuoteColumns
            asset={asset}
            quote={quote}
            isCompact={isCompact}
            hasStaleTag={!isCompact && !isSingleKindList}
          />
        ) : (
          <Text variant="secondary">{isUnknown ? t('noData') : MISSING_VALUE}</Text>
        )}
      </Touchable>
      {Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', backgroundColor: colors.background },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: ASSET_ROW_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  targetWithTrailing: { paddingRight: 0 },
  names: { flex: 1 },
  symbolLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
}));
