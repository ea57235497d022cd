import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MarketOverview } from '@phin/core';

import { SPACING } from '../../theme';
import { PaddedView, Section, SegmentedControl, Text } from '../../ui';
import { MoverRows } from './MoverRows';

const DIRECTIONS = ['gainers', 'losers'] as const;
type Direction = (typeof DIRECTIONS)[number];

export function MoverSection({ movers }: { movers: Pick<MarketOverview, Direction> }): ReactElement | null {
  const { t } = useTranslation('today');
  const [direction, setDirection] = useState<Direction>('gainers');
  if (movers.gainers.length === 0 && movers.losers.length === 0) return null;

  const options = DIRECTIONS.map((value) => ({ value, label: t(`movers.${value}`) }));
  const symbols = movers[direction];
  return (
    <Section title={t('movers.title')} note={t('movers.note')}>
      <SegmentedControl options={options} value={direction} onChange={setDirection} style={styles.control} />
      <MoverRows symbols={symbols} />
      {symbols.length === 0 && (
        <PaddedView>
          <Text variant="secondary" align="center">
            {t(`movers.empty.${direction}`)}
          </Text>
        </PaddedView>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ control: { marginHorizontal: SPACING.lg } });
