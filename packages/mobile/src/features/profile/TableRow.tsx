import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { Text } from '../../ui';

/** A label, then its cells at the right. A screen reader reads the row as one item. */
export function TableRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
  },
  label: { flexGrow: 1 },
});
