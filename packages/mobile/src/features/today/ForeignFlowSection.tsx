import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ForeignFlowSummary } from '@phin/core';

import { useFormatters } from '../../i18n';
import { getTintColor, MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from '../../theme';
import { Section, Text, Touchable } from '../../ui';
import { FigureRow, type LabelledFigure } from '../research/FigureRow';
import { SectionBody } from '../research/SectionBody';

interface NetFlowListProps {
  title: string;
  flows: ForeignFlowSummary['topNetBuys'];
  color: 'up' | 'down';
  /** The value of a full-width bar. Both lists share it, so that their bars compare. */
  maxValue: number;
}

function NetFlowList({ title, flows, color, maxValue }: NetFlowListProps): ReactElement | null {
  const navigation = useNavigation();
  const backgroundColor = getTintColor(useTheme(), color);
  const { formatCompactNumber } = useFormatters();
  if (flows.length === 0) return null;
  return (
    <View style={styles.list}>
      <Text variant="secondary">{title}</Text>
      {flows.map(({ symbol, netValue }) => (
        <Touchable
          key={symbol}
          feedback="fade"
          onPress={() => navigation.navigate('AssetProfile', { symbol })}
          style={styles.row}
        >
          <View style={[styles.bar, { backgroundColor, width: `${(Math.abs(netValue) / maxValue) * 100}%` }]} />
          <Text variant="rowTitle" style={styles.cell}>
            {symbol}
          </Text>
          <Text variant="button" color={color} isNumeric style={styles.cell}>
            {`${netValue > 0 ? '+' : ''}${formatCompactNumber(netValue)}`}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export function ForeignFlowSection({ summary }: { summary: ForeignFlowSummary }): ReactElement {
  const { t } = useTranslation('today');
  const { formatCompactNumber, formatDate } = useFormatters();
  const { date, buyValue, sellValue, topNetBuys, topNetSells } = summary;
  const isNetBuy = buyValue >= sellValue;
  const maxValue = Math.max(...[...topNetBuys, ...topNetSells].map((flow) => Math.abs(flow.netValue)));
  const totals: LabelledFigure[] = [
    { label: t('foreignFlow.bought'), value: formatCompactNumber(buyValue) },
    { label: t('foreignFlow.sold'), value: formatCompactNumber(sellValue) },
    {
      label: t(isNetBuy ? 'foreignFlow.netBuy' : 'foreignFlow.netSell'),
      value: formatCompactNumber(Math.abs(buyValue - sellValue)),
      color: isNetBuy ? 'up' : 'down',
    },
  ];
  return (
    <Section title={t('foreignFlow.title')} note={t('session', { date: formatDate(date) })}>
      <SectionBody>
        <FigureRow figures={totals} />
        <View style={styles.lists}>
          <NetFlowList title={t('foreignFlow.topNetBuys')} flows={topNetBuys} color="up" maxValue={maxValue} />
          <NetFlowList title={t('foreignFlow.topNetSells')} flows={topNetSells} color="down" maxValue={maxValue} />
        </View>
      </SectionBody>
    </Section>
  );
}

const styles = StyleSheet.create({
  lists: { flexDirection: 'row', gap: SPACING.md },
  list: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', minHeight: MIN_TOUCH_SIZE },
  bar: { position: 'absolute', top: 6, bottom: 6, left: 0, borderRadius: RADII.tag },
  cell: { paddingHorizontal: 6 },
});
