import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../theme';
import { useRefreshControl } from './useRefreshControl';

interface ScrollContentProps {
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function ScrollContent({ onRefresh, children }: ScrollContentProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: SPACING.lg } });
