import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MarketBreadth } from '@phin/core';

import { useFormatters } from '../../i18n';
import { RADII, useTheme } from '../../theme';
import { Section } from '../../ui';
import { FigureRow } from '../research/FigureRow';
import { SectionBody } from '../research/SectionBody';

const GROUPS = ['ceiling', 'up', 'reference', 'down', 'floor'] as const;

export function BreadthSection({ breadth, date }: { breadth: MarketBreadth; date: string }): ReactElement {
  const { t } = useTranslation('today');
  const { colors } = useTheme();
  const { formatDate, formatNumber } = useFormatters();
  const figures = GROUPS.map((group) => ({
    label: t(`breadth.${group}`),
    value: formatNumber(breadth[group]),
    color: group,
  }));
  return (
    <Section title={t('breadth.title')} note={t('session', { date: formatDate(date) })}>
      <SectionBody>
        <View style={styles.bar}>
          {GROUPS.filter((group) => breadth[group] > 0).map((group) => (
            <View key={group} style={[styles.segment, { flex: breadth[group], backgroundColor: colors[group] }]} />
          ))}
        </View>
        <FigureRow figures={figures} />
      </SectionBody>
    </Section>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
  segment: { height: 8, minWidth: 3, borderRadius: RADII.tag },
});
