import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { Section } from '../../ui';

interface PaddedSectionProps {
  title: string;
  note?: string;
  children: ReactNode;
}

export function PaddedSection({ title, note, children }: PaddedSectionProps): ReactElement {
  return (
    <Section title={title} note={note}>
      <View style={styles.content}>{children}</View>
    </Section>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
