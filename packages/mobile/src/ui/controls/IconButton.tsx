import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_SIZE, RADII, type ColorToken } from '../../theme';
import { Icon, type IconSource } from '../Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconSource;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorToken;
  size?: number;
  isFilled?: boolean;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ label, onPress, isSelected, isDisabled, ...iconProps }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      feedback="fade"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      isDisabled={isDisabled}
      style={styles.target}
    >
      <View style={[styles.face, isSelected && styles.selected]}>
        <Icon {...iconProps} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  face: { padding: 6, borderRadius: RADII.barButton },
  selected: { backgroundColor: colors.selectedFill },
}));
