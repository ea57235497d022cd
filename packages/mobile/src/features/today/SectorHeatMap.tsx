import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SectorChange } from '@phin/core';

import { useFormatters, useLocale } from '../../i18n';
import { applyOpacity, RADII, SPACING, useTheme, type ThemeColors } from '../../theme';
import { Section, Text, Touchable } from '../../ui';
import { getChangeColor } from '../research/changeColor';
import { SectionBody } from '../research/SectionBody';
import { getSectorName } from '../research/sectorName';
import { SectorSheet } from './SectorSheet';

const LARGE_TILE_COUNT = 2;
const FULL_INTENSITY_PCT = 3;
const MIN_OPACITY = 0.1;
/** Keeps a contrast of 4.5 for `textPrimary` in both themes. */
const MAX_OPACITY = 0.46;

function getTileColor(colors: ThemeColors, changePct: number): string {
  const intensity = Math.min(1, Math.abs(changePct) / FULL_INTENSITY_PCT);
  return applyOpacity(colors[getChangeColor(changePct)], MIN_OPACITY + intensity * (MAX_OPACITY - MIN_OPACITY));
}

/** A single long word is shortened instead of being broken across lines. */
function SectorName({ name }: { name: string }): ReactElement {
  return (
    <Text variant="caption" color="textPrimary" align="center" numberOfLines={name.includes(' ') ? 3 : 1}>
      {name}
    </Text>
  );
}

/** Tiles in the order of market capitalization. True-to-scale areas would leave most names unreadable on a phone. */
export function SectorHeatMap({ sectors }: { sectors: readonly SectorChange[] }): ReactElement | null {
  const { t } = useTranslation('today');
  const { colors } = useTheme();
  const locale = useLocale();
  const { formatPercent } = useFormatters();
  const [openSector, setOpenSector] = useState<SectorChange | null>(null);
  if (sectors.length === 0) return null;
  return (
    <Section title={t('sectors.title')} note={t('sectors.note')}>
      <SectionBody>
        <View style={styles.grid}>
          {sectors.map((sector, index) => (
            <Touchable
              key={sector.sector}
              feedback="fade"
              onPress={() => setOpenSector(sector)}
              style={[
                styles.tile,
                index < LARGE_TILE_COUNT && styles.largeTile,
                { backgroundColor: getTileColor(colors, sector.changePct) },
              ]}
            >
              <SectorName name={getSectorName(sector, locale)} />
              <Text variant="rowTitle" isNumeric>
                {formatPercent(sector.changePct)}
              </Text>
            </Touchable>
          ))}
        </View>
      </SectionBody>
      <SectorSheet sector={openSector} onClose={() => setOpenSector(null)} />
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 60,
    padding: SPACING.xs,
    borderRadius: RADII.tag,
  },
  largeTile: { flexBasis: '45%', minHeight: 84 },
});
