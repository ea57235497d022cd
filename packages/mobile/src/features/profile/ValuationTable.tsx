import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Valuation, ValuationRatios } from '@phin/core';

import { useFormatters } from '../../i18n';
import { Section, Text } from '../../ui';
import { TableRow } from './TableRow';

export function ValuationTable({ symbol, valuation }: { symbol: string; valuation: Valuation }): ReactElement {
  const { t } = useTranslation('profile');
  const { formatDate, formatNumber, formatUnsignedPercent } = useFormatters();
  const { periodEnd, ratios, sectorMedians } = valuation;
  const rows: { label: string; formatRatio: (values: ValuationRatios) => string }[] = [
    { label: 'P/E', formatRatio: ({ pe }) => formatNumber(pe, 1) },
    { label: 'P/B', formatRatio: ({ pb }) => formatNumber(pb, 2) },
    { label: 'EPS', formatRatio: ({ eps }) => formatNumber(eps) },
    { label: 'ROE', formatRatio: ({ roe }) => formatUnsignedPercent(roe === null ? null : roe * 100, 1) },
  ];
  const note = periodEnd === null ? undefined : t('valuation.period', { date: formatDate(periodEnd) });
  return (
    <Section title={t('valuation.title')} note={note}>
      <TableRow label="">
        <Text variant="secondary" style={styles.cell}>
          {symbol}
        </Text>
        <Text variant="secondary" style={styles.cell}>
          {t('valuation.sectorMedian')}
        </Text>
      </TableRow>
      {rows.map(({ label, formatRatio }) => (
        <TableRow key={label} label={label}>
          <Text variant="button" isNumeric style={styles.cell}>
            {formatRatio(ratios)}
          </Text>
          <Text variant="label" isNumeric style={styles.cell}>
            {formatRatio(sectorMedians)}
          </Text>
        </TableRow>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ cell: { width: '34%', textAlign: 'right' } });
