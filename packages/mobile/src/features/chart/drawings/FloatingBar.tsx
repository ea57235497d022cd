import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, FLOATING_SHADOW, RADII, SPACING } from '../../../theme';

/** Floats above the time axis, where it covers no drawing and is within a thumb's reach. */
export function FloatingBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.bar}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    bottom: 36,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '70%',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: colors.floatingFill,
    boxShadow: FLOATING_SHADOW,
  },
}));
