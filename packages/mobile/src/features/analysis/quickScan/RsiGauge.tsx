import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../../i18n';
import { createThemedStyles, RADII, SPACING, useTheme } from '../../../theme';
import { Text } from '../../../ui';

const OVERSOLD_LIMIT = 30;
const OVERBOUGHT_LIMIT = 70;
const MARKER_SIZE = 14;

const ZONES = [
  { name: 'oversold', start: 0, end: OVERSOLD_LIMIT, color: 'stale' },
  { name: 'neutral', start: OVERSOLD_LIMIT, end: OVERBOUGHT_LIMIT, color: 'text' },
  { name: 'overbought', start: OVERBOUGHT_LIMIT, end: 100, color: 'stale' },
] as const;

function getZone(rsi: number): (typeof ZONES)[number] {
  if (rsi < OVERSOLD_LIMIT) return ZONES[0];
  return rsi > OVERBOUGHT_LIMIT ? ZONES[2] : ZONES[1];
}

export function RsiGauge({ rsi }: { rsi: number }): ReactElement {
  const { t } = useTranslation('analysis');
  const { formatNumber } = useFormatters();
  const { colors } = useTheme();
  const styles = useStyles();
  const currentZone = getZone(rsi);
  return (
    <>
      <View accessible style={styles.reading}>
        <Text variant="screenTitle" isNumeric>
          {formatNumber(rsi, 2)}
        </Text>
        <Text variant="label" color={currentZone.color}>
          {t(`scan.rsiZones.${currentZone.name}`)}
        </Text>
      </View>
      <View aria-hidden style={styles.gauge}>
        {ZONES.map((zone) => (
          <View key={zone.name} style={[styles.zone, { flex: zone.end - zone.start }]}>
            <View
              style={[styles.track, { backgroundColor: colors[zone === currentZone ? zone.color : 'selectedFill'] }]}
            />
            <Text variant="caption" align="center" isNumeric>{`${zone.start}–${zone.end}`}</Text>
          </View>
        ))}
        <View style={[styles.marker, { left: `${rsi}%` }]} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  reading: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  gauge: { flexDirection: 'row', paddingTop: SPACING.xs },
  zone: { gap: 6, paddingHorizontal: 1 },
  track: { height: 6, borderRadius: RADII.tag },
  marker: {
    position: 'absolute',
    top: 0,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.textPrimary,
  },
}));
