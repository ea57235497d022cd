import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTintColor, RADII, SPACING, useTheme, type ColorToken } from '../theme';
import { Text } from './Text';

interface TagProps {
  label: string;
  /** Tints the tag. Without it the tag is grey. */
  color?: ColorToken;
  /** `small` fits beside a row title. */
  size?: 'small' | 'regular';
  /** Adds a status dot, as on the session and freshness badges. */
  hasDot?: boolean;
}

export function Tag({ label, color, size = 'regular', hasDot = false }: TagProps): ReactElement {
  const theme = useTheme();
  const textColor = color ?? 'text';
  const backgroundColor = color ? getTintColor(theme, color) : theme.colors.inputFill;
  return (
    <View style={styles.row}>
      <View style={[styles.tag, styles[size], { backgroundColor }]}>
        {hasDot && <View style={[styles.dot, { backgroundColor: theme.colors[textColor] }]} />}
        <Text variant="caption" color={textColor} numberOfLines={1} style={size === 'small' && styles.smallText}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the tag at the size of its label in both a row and a column.
  row: { flexDirection: 'row', alignItems: 'center' },
  tag: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, borderRadius: RADII.tag },
  regular: { paddingHorizontal: 6, paddingVertical: 2 },
  small: { paddingHorizontal: SPACING.xs },
  smallText: { fontSize: 10, lineHeight: 15 },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
