import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, SPACING } from '../../theme';

/** A vertical divider separates groups of controls in a bar. */
export function Divider({ isVertical = false }: { isVertical?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={isVertical ? styles.vertical : styles.horizontal} />;
}

const useStyles = createThemedStyles((colors) => ({
  horizontal: { height: 1, backgroundColor: colors.border },
  vertical: {
    width: 1,
    height: 16,
    alignSelf: 'center',
    marginHorizontal: SPACING.xs,
    backgroundColor: colors.selectedFill,
  },
}));
