import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_SIZE, RADII } from '../../../theme';
import { Icon, Text, Touchable, type IconSource } from '../../../ui';

interface BarButtonProps {
  /** Read by screen readers. */
  label: string;
  text?: string;
  icon?: IconSource;
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function BarButton({ label, text, icon, isSelected, isDisabled, onPress }: BarButtonProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'textPrimary' : 'text';
  return (
    <Touchable
      feedback="fade"
      aria-label={label}
      aria-selected={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.face, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={18} color={color} />}
        {text !== undefined && (
          <Text variant="button" color={color}>
            {text}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minWidth: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 28,
    paddingHorizontal: 8,
    borderRadius: RADII.barButton,
  },
  selected: { backgroundColor: colors.selectedFill },
}));
