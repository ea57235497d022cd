import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { applyOpacity, createThemedStyles } from '../../theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  /** `fill` highlights a row or tile while pressed, and `fade` dims a control. */
  feedback?: 'fill' | 'fade';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped. */
export function Touchable({ feedback = 'fill', isDisabled = false, style, ...props }: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      style={({ pressed }) => [styles.target, style, pressed && styles[feedback], isDisabled && styles.disabled]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  // On Android, a gesture detector below a view without a background takes its taps. `transparent` sets none.
  target: { backgroundColor: applyOpacity(colors.background, 0) },
  fill: { backgroundColor: colors.inputFill },
  fade: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
}));
