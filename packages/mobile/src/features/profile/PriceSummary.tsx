import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getBoardColor, getDisplayPrice, hasTraded, type Asset } from '@phin/core';

import { useFormatters, useLocale } from '../../i18n';
import { SPACING } from '../../theme';
import { Tag, Text } from '../../ui';
import { FreshnessBadge, getAssetName, PriceFlash, SessionBadge, useQuoteFigures, type QuoteFigures } from '../market';

function PriceChange({ asset, quote }: { asset: Asset; quote: QuoteFigures }): ReactElement {
  const { t } = useTranslation(['profile', 'market']);
  const { formatPercent, formatPriceChange } = useFormatters();
  const color = getBoardColor(quote);
  return (
    <View style={styles.line}>
      <Text variant="rowTitle" color={color} isNumeric>
        {hasTraded(quote) ? `${formatPriceChange(quote, asset)} (${formatPercent(quote.changePct)})` : t('noTradeYet')}
      </Text>
      {(color === 'ceiling' || color === 'floor') && <Tag color={color} label={t(`market:limits.${color}`)} />}
    </View>
  );
}

export function PriceSummary({ asset }: { asset: Asset }): ReactElement {
  const { t } = useTranslation('profile');
  const locale = useLocale();
  const { formatPrice } = useFormatters();
  const quote = useQuoteFigures(asset.symbol);
  const price = quote ? getDisplayPrice(quote) : null;
  return (
    <View style={styles.summary}>
      <Text variant="label">{getAssetName(asset, locale)}</Text>
      <View style={[styles.line, styles.priceLine]}>
        <PriceFlash symbol={asset.symbol} price={price}>
          <Text variant="price" isNumeric>
            {formatPrice(price, asset)}
          </Text>
        </PriceFlash>
        <Text variant="secondary">{asset.kind === 'index' ? t('points') : asset.currency}</Text>
      </View>
      {quote && <PriceChange asset={asset} quote={quote} />}
      <View style={[styles.line, styles.badges]}>
        <SessionBadge asset={asset} />
        <FreshnessBadge symbol={asset.symbol} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  priceLine: { alignItems: 'baseline' },
  badges: { marginTop: SPACING.sm },
});
