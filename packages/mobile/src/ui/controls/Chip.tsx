import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme';
import { Icon, type IconSource } from '../Icon';
import { Text } from '../Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconSource;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function Chip({ label, onPress, icon, isSelected, isDisabled }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'textPrimary' : 'text';
  return (
    <Touchable
      feedback="fade"
      aria-selected={isSelected}
      onPress={() => onPress()}
      isDisabled={isDisabled}
      style={styles.target}
    >
      <View style={[styles.face, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={14} color={color} />}
        <Text variant="button" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls horizontally. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { alignItems: 'center', gap: 6, paddingHorizontal: SPACING.lg },
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: 28,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.selectedFill,
  },
  selected: { backgroundColor: colors.selectedFill, borderColor: 'transparent' },
  label: { flexShrink: 1 },
}));
