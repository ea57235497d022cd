import type { ReactElement } from 'react';
import { Text as BaseText, StyleSheet, type TextProps as BaseTextProps } from 'react-native';

import { MAX_FONT_SCALE, TEXT_VARIANTS, useTheme, type ColorToken, type TextVariant } from '../theme';

export interface TextProps extends BaseTextProps {
  variant?: TextVariant;
  /** Defaults to the variant's colour. */
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
  /** Uses tabular numerals, so that a changing figure keeps its width. */
  isNumeric?: boolean;
}

const DEFAULT_COLORS: Record<TextVariant, ColorToken> = {
  mono: 'text',
  caption: 'textSecondary',
  sectionLabel: 'textSecondary',
  secondary: 'textSecondary',
  label: 'text',
  button: 'textPrimary',
  rowText: 'textPrimary',
  rowTitle: 'textPrimary',
  body: 'text',
  sheetTitle: 'textPrimary',
  screenTitle: 'textPrimary',
  price: 'textPrimary',
};

export function Text({ variant = 'body', color, align, isNumeric, style, ...props }: TextProps): ReactElement {
  const { colors } = useTheme();
  const appearance = { color: colors[color ?? DEFAULT_COLORS[variant]], textAlign: align };
  return (
    <BaseText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_VARIANTS[variant],
        appearance,
        isNumeric && styles.numeric,
        props.adjustsFontSizeToFit && styles.fitted,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'] },
  // iOS shrinks the font to 4 points when rounding leaves the frame lower than a fixed line height.
  fitted: { lineHeight: undefined },
});
