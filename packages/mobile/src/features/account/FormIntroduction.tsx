import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { Text } from '../../ui';

export function FormIntroduction({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.introduction}>
      <Text variant="sheetTitle" role="heading">
        {title}
      </Text>
      <Text variant="label">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ introduction: { gap: SPACING.xs, marginVertical: SPACING.sm } });
