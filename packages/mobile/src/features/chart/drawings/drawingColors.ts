export const DRAWING_COLOR_NAMES = ['blue', 'amber', 'red', 'green', 'violet'] as const;

/** A drawing stores its colour, so each must be legible on both the dark and the light background. */
export const DRAWING_COLORS: Record<(typeof DRAWING_COLOR_NAMES)[number], string> = {
  blue: '#2f7bf5',
  amber: '#c96a05',
  red: '#e5393f',
  green: '#14934a',
  violet: '#a352f2',
};
