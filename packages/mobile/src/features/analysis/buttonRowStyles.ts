import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';

/** For buttons of equal width, side by side. */
export const buttonRowStyles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
