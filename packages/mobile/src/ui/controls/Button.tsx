import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getTintColor, MIN_TOUCH_SIZE, RADII, SPACING, useTheme, type ColorToken, type Theme } from '../../theme';
import { Icon, type IconSource } from '../Icon';
import { Text } from '../Text';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `small` looks 28 high, and still takes touches over 44. */
  size?: 'small' | 'regular';
  icon?: IconSource;
  /** A second line, such as a price. */
  detail?: string;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const TEXT_COLORS: Record<ButtonVariant, ColorToken> = {
  primary: 'onAccent',
  secondary: 'textPrimary',
  destructive: 'down',
  text: 'accent',
};

function getFillColor(theme: Theme, variant: ButtonVariant): string {
  const { accent, inputFill } = theme.colors;
  return { primary: accent, secondary: inputFill, destructive: getTintColor(theme, 'down'), text: 'transparent' }[
    variant
  ];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  detail,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const fill = { backgroundColor: getFillColor(theme, variant), borderRadius: RADII.control };
  const color = TEXT_COLORS[variant];

  return (
    <Touchable
      feedback="fade"
      onPress={() => onPress()}
      // Without `aria-busy`: Android would replace the label with "busy" and never restore it.
      isDisabled={isDisabled || isLoading}
      aria-label={accessibilityLabel}
      style={[styles.target, size === 'regular' && fill, style]}
    >
      <View style={[styles.face, styles[size], size === 'small' && fill]}>
        <View style={styles.labelRow}>
          {isLoading && <ActivityIndicator color={theme.colors[color]} aria-hidden />}
          {!isLoading && icon && <Icon icon={icon} size={16} color={color} />}
          <Text variant="button" color={color} align="center" style={styles.label}>
            {label}
          </Text>
        </View>
        {detail !== undefined && (
          <Text variant="caption" color={variant === 'secondary' ? 'text' : color} align="center">
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  face: { justifyContent: 'center', paddingHorizontal: SPACING.md },
  regular: { paddingVertical: 6 },
  small: { minHeight: 28, paddingVertical: SPACING.xs },
  labelRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
