import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { SIGN_IN_CODE_LENGTH } from '@phin/core';

import { applyOpacity, createThemedStyles, RADII, SPACING, useTheme } from '../../theme';
import { Text } from '../../ui';
import { extractCode } from './extractCode';

interface CodeInputProps {
  label: string;
  code: string;
  onChange: (code: string) => void;
  isInvalid: boolean;
}

/**
 * One cell per digit, under a single input with transparent text. The input itself stays visible to the system,
 * so a long press offers Paste and the keyboard offers the code from Mail.
 */
export function CodeInput({ label, code, onChange, isInvalid }: CodeInputProps): ReactElement {
  const { scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.cell, isInvalid && styles.invalid, isFocused && index === code.length && styles.focused]}
          >
            <Text variant="screenTitle" isNumeric>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={code}
        onChangeText={(text) => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={scheme}
        // `caretHidden` would also disable Paste on Android.
        selectionColor={styles.input.color}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cells: { flexDirection: 'row', gap: SPACING.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 56,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.inputFill,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.down },
  // Android ignores the text colour `transparent`. The tiny font puts the caret after the last digit on any tap.
  input: { color: applyOpacity(colors.background, 0), fontSize: 1, padding: 0 },
}));
