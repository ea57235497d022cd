import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDisplayPrice, type Asset, type YearRange } from '@phin/core';

import { useFormatters } from '../../i18n';
import { Section } from '../../ui';
import { useQuote } from '../market';
import { FigureRow } from '../research/FigureRow';
import { SectionBody } from '../research/SectionBody';
import { RangeBar } from './RangeBar';

const LIMIT_NAMES = ['floor', 'reference', 'ceiling'] as const;

export function PriceRanges({ asset, yearRange }: { asset: Asset; yearRange?: YearRange | null }): ReactElement | null {
  const { t } = useTranslation('profile');
  const { formatPrice } = useFormatters();
  const quote = useQuote(asset.symbol);
  const price = quote ? getDisplayPrice(quote) : null;
  if (!quote || price === null) return null;

  const { low, high } = quote;
  const limits = LIMIT_NAMES.map((name) => ({
    label: t(`limits.${name}`),
    value: formatPrice(quote[`${name}Price`], asset),
    color: name,
  }));
  return (
    <Section title={t('ranges.title')}>
      <SectionBody>
        {asset.kind === 'stock' && <FigureRow figures={limits} />}
        {low !== null && high !== null && (
          <RangeBar title={t('ranges.day')} low={low} high={high} price={price} unit={asset} />
        )}
        {yearRange && <RangeBar title={t('ranges.year')} {...yearRange} price={price} unit={asset} />}
      </SectionBody>
    </Section>
  );
}
