import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, MIN_TOUCH_SIZE, RADII } from '../../theme';
import { Text } from '../Text';
import { Touchable } from './Touchable';

/** Five Vietnamese labels fit 360 points up to this scale. */
const MAX_LABEL_SCALE = 1.3;

export interface SelectOption<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.control, style]}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            feedback="fade"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.face, isSelected && styles.selected]}>
              <Text
                variant="button"
                color={isSelected ? 'textPrimary' : 'text'}
                align="center"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors, { scheme }) => ({
  control: { flexDirection: 'row', paddingHorizontal: 2 },
  track: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    left: 0,
    right: 0,
    borderRadius: RADII.control,
    backgroundColor: colors.inputFill,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: 7 },
  face: { minHeight: 30, justifyContent: 'center', paddingHorizontal: 2, borderRadius: RADII.control - 2 },
  selected: { backgroundColor: scheme === 'dark' ? colors.selectedFill : colors.background },
}));
