import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type TextStyle, type ViewStyle } from 'react-native';

import { createThemedStyles, FONTS, MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from '../../theme';
import { AnnouncedText } from '../AnnouncedText';
import { Icon, type IconSource } from '../Icon';
import { Text } from '../Text';
import { useSheetInput } from './useSheetInput';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus'> {
  label: string;
  value: string;
  /** Leaves `label` to screen readers. */
  isLabelHidden?: boolean;
  /** Shown below the field, in place of `hint`. */
  error?: string | null;
  hint?: string;
  icon?: IconSource;
  /** Sits at the field's right edge: a unit or a button. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  inputStyle?: StyleProp<TextStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  value,
  onChangeText,
  onBlur,
  isLabelHidden = false,
  error,
  hint,
  icon,
  trailing,
  style,
  inputStyle,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const controlProps = useSheetInput({ value, onChangeText, onFocus: () => setIsFocused(true) });

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="secondary" color="text" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon icon={icon} size={18} color="textSecondary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
          {...controlProps}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? (
        <AnnouncedText variant="secondary" color="down" role="alert">
          {error}
        </AnnouncedText>
      ) : (
        hint !== undefined && <Text variant="secondary">{hint}</Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.inputFill,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.down },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE - 2,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 15,
    color: colors.textPrimary,
  },
  multiline: { minHeight: 96, paddingVertical: 10, textAlignVertical: 'top' },
}));
