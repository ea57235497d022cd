import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type ColorToken } from '../../theme';
import { Text } from '../../ui';

export interface LabelledFigure {
  label: string;
  value: string;
  color?: ColorToken;
}

function getAlignment(index: number, figureCount: number): 'left' | 'center' | 'right' {
  if (index === 0) return 'left';
  return index === figureCount - 1 ? 'right' : 'center';
}

/** A few figures spread over the full width, each under its label. */
export function FigureRow({ figures }: { figures: readonly LabelledFigure[] }): ReactElement {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, color }, index) => {
        const align = getAlignment(index, figures.length);
        return (
          <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.figure}>
            <Text variant="secondary" align={align}>
              {label}
            </Text>
            <Text variant="rowTitle" color={color} align={align} isNumeric>
              {value}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
  figure: { flexShrink: 1 },
});
