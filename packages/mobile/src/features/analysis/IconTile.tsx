import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTintColor, RADII, useTheme, type ColorToken } from '../../theme';
import { Icon, type IconSource } from '../../ui';

interface IconTileProps {
  icon: IconSource;
  /** Without it the tile is grey. */
  color?: ColorToken;
  size?: number;
}

export function IconTile({ icon, color, size = 18 }: IconTileProps): ReactElement {
  const theme = useTheme();
  const backgroundColor = color ? getTintColor(theme, color) : theme.colors.inputFill;
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon icon={icon} size={size} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { padding: 7, borderRadius: RADII.control } });
