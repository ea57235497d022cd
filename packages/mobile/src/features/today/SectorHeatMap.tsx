import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SectorChange } from '@phin/core';

import { Section } from '../../ui';
import { SectionBody } from '../research/SectionBody';
import { SectorSheet } from './SectorSheet';
import { SectorTile } from './SectorTile';

const LARGE_TILE_COUNT = 2;

/** Tiles in the order of market capitalization. True-to-scale areas would leave most names unreadable on a phone. */
export function SectorHeatMap({ sectors }: { sectors: readonly SectorChange[] }): ReactElement | null {
  const { t } = useTranslation('today');
  const [openSector, setOpenSector] = useState<SectorChange | null>(null);
  if (sectors.length === 0) return null;
  return (
    <Section title={t('sectors.title')} note={t('sectors.note')}>
      <SectionBody>
        <View style={styles.grid}>
          {sectors.map((sector, index) => (
            <SectorTile
              key={sector.sector}
              sector={sector}
              isLarge={index < LARGE_TILE_COUNT}
              onPress={() => setOpenSector(sector)}
            />
          ))}
        </View>
      </SectionBody>
      <SectorSheet sector={openSector} onClose={() => setOpenSector(null)} />
    </Section>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 } });
