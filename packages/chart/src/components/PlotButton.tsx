import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import type { Position } from '../geometry';
import { BUTTON_TARGET_SIZE } from '../layout/buttons';
import type { PlotTheme } from '../theme';

interface PlotButtonProps {
  /** Null hides the button. It moves, appears and disappears without a React render. */
  center: Pick<DerivedValue<Position | null>, 'get'>;
  icon: LucideIcon;
  label: string;
  theme: PlotTheme;
  onPress: () => void;
}

const DIAMETER = 28;

/** A round button over the plot. */
export function PlotButton(props: PlotButtonProps): ReactElement {
  const { center, icon: Icon, label, theme, onPress } = props;
  const { floatingFill, selectedFill, textPrimary } = theme.colors;
  const positionStyle = useAnimatedStyle(() => {
    const position = center.get();
    // Offsets rather than a transform: Reanimated skips an unchanged style only when its values are primitives.
    return {
      display: position ? 'flex' : 'none',
      left: (position?.x ?? 0) - BUTTON_TARGET_SIZE / 2,
      top: (position?.y ?? 0) - BUTTON_TARGET_SIZE / 2,
    };
  });

  return (
    <Animated.View style={[styles.container, positionStyle]}>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={label}
        onPress={onPress}
        style={({ pressed }) => [styles.target, pressed && styles.pressed]}
      >
        <View style={[styles.circle, { backgroundColor: floatingFill, borderColor: selectedFill }]}>
          <Icon size={16} strokeWidth={1.8} color={textPrimary} />
        </View>
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute' },
  target: {
    width: BUTTON_TARGET_SIZE,
    height: BUTTON_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    // On Android, Gesture Handler passes a touch through a view without a background, and 'transparent' sets none.
    backgroundColor: '#ffffff00',
  },
  pressed: { opacity: 0.6 },
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: DIAMETER / 2,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
