import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { calculateMarketCap, getDisplayPrice, MISSING_VALUE, type Asset } from '@phin/core';

import { useFormatters, useLocale } from '../../i18n';
import { Section, Text } from '../../ui';
import { useQuote } from '../market';
import { getSectorName } from '../research/sectorName';
import { TableRow } from './TableRow';

export function KeyFigures({ asset }: { asset: Asset }): ReactElement {
  const { t } = useTranslation(['profile', 'market']);
  const locale = useLocale();
  const { formatCompactNumber, formatPrice } = useFormatters();
  const quote = useQuote(asset.symbol);
  const marketCap = calculateMarketCap(quote ? getDisplayPrice(quote) : null, asset.sharesOutstanding);

  const quoteFigures = [
    { label: t('figures.open'), value: formatPrice(quote?.open, asset) },
    { label: t('figures.volume'), value: formatCompactNumber(quote?.volume) },
  ];
  const companyFigures = [
    { label: t('figures.marketCap'), value: formatCompactNumber(marketCap) },
    { label: t('figures.sharesOutstanding'), value: formatCompactNumber(asset.sharesOutstanding) },
    { label: t('figures.exchange'), value: asset.exchange ? t(`market:exchanges.${asset.exchange}`) : MISSING_VALUE },
    { label: t('figures.sector'), value: getSectorName(asset, locale) ?? MISSING_VALUE },
  ];
  const figures = asset.kind === 'stock' ? [...quoteFigures, ...companyFigures] : quoteFigures;
  return (
    <Section title={t('figures.title')}>
      {figures.map(({ label, value }) => (
        <TableRow key={label} label={label}>
          <Text variant="button" align="right" isNumeric style={styles.value}>
            {value}
          </Text>
        </TableRow>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ value: { flexShrink: 1 } });
