import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EXCHANGES, SCREENERS } from '@phin/core';

import { SPACING } from '../../theme';
import { Chip, ChipRow, Divider, SegmentedControl } from '../../ui';
import { DEFAULT_FILTER, MARKET_SEGMENTS, type MarketFilter } from './marketList';

interface MarketFiltersProps {
  filter: MarketFilter;
  onChange: (filter: MarketFilter) => void;
}

export function MarketFilters({ filter, onChange }: MarketFiltersProps): ReactElement {
  const { t } = useTranslation(['markets', 'market']);
  return (
    <>
      <SegmentedControl
        options={MARKET_SEGMENTS.map((kind) => ({ value: kind, label: t(`segments.${kind}`) }))}
        value={filter.kind}
        onChange={(kind) => onChange({ ...DEFAULT_FILTER, kind })}
        style={styles.segments}
      />
      {filter.kind === 'stock' && (
        <ChipRow>
          {[null, ...EXCHANGES].map((exchange) => (
            <Chip
              key={exchange ?? 'all'}
              label={exchange ? t(`market:exchanges.${exchange}`) : t('allExchanges')}
              isSelected={exchange === filter.exchange}
              onPress={() => onChange({ ...filter, exchange })}
            />
          ))}
          <Divider isVertical />
          {SCREENERS.map((screener) => (
            <Chip
              key={screener}
              label={t(`screeners.${screener}.label`)}
              isSelected={screener === filter.screener}
              onPress={() => onChange({ ...filter, screener: screener === filter.screener ? null : screener })}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({ segments: { marginHorizontal: SPACING.lg, marginTop: 6 } });
