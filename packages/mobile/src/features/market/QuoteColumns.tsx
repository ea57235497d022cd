import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getBoardColor, getDisplayPrice, type Asset } from '@phin/core';

import { useFormatters } from '../../i18n';
import { SPACING } from '../../theme';
import { Icon, Tag, Text } from '../../ui';
import { ChangeTag } from './ChangeTag';
import { PriceFlash } from './PriceFlash';
import type { QuoteFigures } from './quotes/quoteStore';
import { useFreshness } from './useQuote';

interface QuoteColumnsProps {
  asset: Asset;
  quote: QuoteFigures;
  isCompact: boolean;
  /** Whether a stale quote shows a tag in place of the volume. Otherwise it shows an icon. */
  hasStaleTag: boolean;
}

function DetailLine({ asset, quote, isCompact, hasStaleTag }: QuoteColumnsProps): ReactElement {
  const { t } = useTranslation('market');
  const { formatCompactNumber, formatPercent } = useFormatters();
  const isStale = useFreshness(asset.symbol) === 'stale';
  if (isStale && hasStaleTag) return <Tag size="small" color="stale" label={t('stale')} />;

  const volume = formatCompactNumber(quote.volume);
  return (
    <View style={styles.line}>
      {isStale && (
        <View role="img" aria-label={t('stale')}>
          <Icon icon={ClockAlert} size={12} color="stale" />
        </View>
      )}
      {isCompact ? (
        <Text variant="secondary" color={getBoardColor(quote)} isNumeric>
          {formatPercent(quote.changePct)}
        </Text>
      ) : (
        <Text variant="secondary" isNumeric aria-label={t('volume', { volume })}>
          {volume}
        </Text>
      )}
    </View>
  );
}

export function QuoteColumns(props: QuoteColumnsProps): ReactElement {
  const { asset, quote, isCompact } = props;
  const { t } = useTranslation('market');
  const { formatPrice } = useFormatters();
  const color = getBoardColor(quote);
  const price = getDisplayPrice(quote);

  return (
    <>
      <View style={styles.column}>
        <View style={styles.line}>
          {(color === 'ceiling' || color === 'floor') && (
            <Text variant="caption" color={color}>
              {t(`limits.${color}`)}
            </Text>
          )}
          <PriceFlash symbol={asset.symbol} price={price}>
            <Text variant="rowTitle" color={color} isNumeric>
              {formatPrice(price, asset)}
            </Text>
          </PriceFlash>
        </View>
        <DetailLine {...props} />
      </View>
      {!isCompact && <ChangeTag quote={quote} />}
    </>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end' },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
