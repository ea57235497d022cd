import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../../theme';
import { Touchable } from '../../../ui';

interface ColorButtonProps {
  color: string;
  /** Read by screen readers. */
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function ColorButton({ color, label, isSelected, onPress }: ColorButtonProps): ReactElement {
  return (
    <Touchable feedback="fade" aria-label={label} aria-selected={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.ring, isSelected && { borderColor: color }]}>
        <View style={[styles.swatch, { backgroundColor: color }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 3, borderRadius: 14, borderWidth: 2, borderColor: 'transparent' },
  swatch: { width: 18, height: 18, borderRadius: 9 },
});
