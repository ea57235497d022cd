import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_SIZE, SPACING } from '../../theme';
import type { Action } from '../action';
import { TrailingButton } from '../controls/TrailingButton';
import { Text } from '../Text';

interface SectionLabelProps {
  title: string;
  /** A short note at the right, such as a date. */
  note?: string;
  action?: Action;
}

export function SectionLabel({ title, note, action }: SectionLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.label}>
      <Text variant="sectionLabel" role="heading" style={styles.title}>
        {title}
      </Text>
      {note !== undefined && (
        <Text variant="secondary" align="right" style={styles.note}>
          {note}
        </Text>
      )}
      {action && <TrailingButton {...action} />}
    </View>
  );
}

/** A labelled group that ends with a hairline. */
export function Section({ children, ...labelProps }: SectionLabelProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <SectionLabel {...labelProps} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { paddingBottom: SPACING.sm, borderBottomWidth: 1, borderColor: colors.border },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  note: { flexShrink: 1 },
}));
