import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';
import { PaddedView } from '../../ui';

/** Padded content directly under a section's label, which already leaves the space above it. */
export function SectionBody({ children }: { children: ReactNode }): ReactElement {
  return <PaddedView style={styles.body}>{children}</PaddedView>;
}

const styles = StyleSheet.create({ body: { gap: SPACING.lg, paddingTop: 0, paddingBottom: SPACING.sm } });
