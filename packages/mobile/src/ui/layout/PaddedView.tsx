import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../../theme';

/** Rows reach the edges of a screen or sheet. Text, fields and buttons go in this, which spaces them too. */
export function PaddedView({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.padded, style]} {...props} />;
}

const styles = StyleSheet.create({ padded: { gap: SPACING.md, padding: SPACING.lg } });
