import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { SectorChange } from '@phin/core';

import { useFormatters, useLocale } from '../../i18n';
import { applyOpacity, RADII, SPACING, useTheme, type ThemeColors } from '../../theme';
import { Text, Touchable } from '../../ui';
import { getChangeColor } from '../research/changeColor';
import { getSectorName } from '../research/sectorName';

/** A word such as "Telecommunications" is wider than a third of a 360-point screen. */
const LONG_WORD_PATTERN = /\S{14}/;
const FULL_INTENSITY_PCT = 3;
const MIN_OPACITY = 0.1;
/** Keeps a contrast of 4.5 for `textPrimary` in both themes. */
const MAX_OPACITY = 0.46;

function getTileColor(colors: ThemeColors, changePct: number): string {
  const intensity = Math.min(1, Math.abs(changePct) / FULL_INTENSITY_PCT);
  return applyOpacity(colors[getChangeColor(changePct)], MIN_OPACITY + intensity * (MAX_OPACITY - MIN_OPACITY));
}

interface SectorTileProps {
  sector: SectorChange;
  isLarge: boolean;
  onPress: () => void;
}

export function SectorTile({ sector, isLarge, onPress }: SectorTileProps): ReactElement {
  const { formatPercent } = useFormatters();
  const name = getSectorName(sector, useLocale());
  const backgroundColor = getTileColor(useTheme().colors, sector.changePct);

  return (
    <Touchable
      feedback="fade"
      onPress={onPress}
      style={[styles.tile, LONG_WORD_PATTERN.test(name) && styles.wide, isLarge && styles.large, { backgroundColor }]}
    >
      <Text variant="caption" color="textPrimary" align="center" numberOfLines={3}>
        {name}
      </Text>
      <Text variant="rowTitle" isNumeric>
        {formatPercent(sector.changePct)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 60,
    padding: SPACING.xs,
    borderRadius: RADII.tag,
  },
  wide: { flexBasis: 'auto', minWidth: '30%' },
  large: { flexBasis: '45%', minHeight: 84 },
});
