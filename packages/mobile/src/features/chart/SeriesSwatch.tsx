import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** A short stroke in the colour of a line on the chart. */
export function SeriesSwatch({ color }: { color: string }): ReactElement {
  return <View style={[styles.swatch, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({ swatch: { width: 14, height: 3, borderRadius: 1.5 } });
