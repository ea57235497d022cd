export type ChartColorScheme = 'dark' | 'light';

type ColorToken =
  | 'background'
  | 'grid'
  | 'selectedFill'
  | 'floatingFill'
  | 'textPrimary'
  | 'text'
  | 'textSecondary'
  | 'up'
  | 'down'
  | 'reference'
  | 'accent';

export interface PlotTheme {
  scheme: ChartColorScheme;
  colors: Record<ColorToken, string>;
}

const DARK_SERIES_COLORS = {
  amber: '#f5b83d',
  blue: '#4fb3ff',
  violet: '#b98cff',
  pink: '#ff9cc6',
  teal: '#6fd8c8',
  lime: '#c3d957',
  slate: '#9aa7c7',
  orange: '#ff8a4c',
  cyan: '#3fe3f5',
  neutral: '#eceef1',
};

export type SeriesColorName = keyof typeof DARK_SERIES_COLORS;

/** The legend prints text in these colours, so each has a contrast of at least 4.5 on its scheme's background. */
export const SERIES_COLORS: Record<ChartColorScheme, Record<SeriesColorName, string>> = {
  dark: DARK_SERIES_COLORS,
  light: {
    amber: '#9a6700',
    blue: '#0b68c9',
    violet: '#7c45e0',
    pink: '#b82f7d',
    teal: '#0a756a',
    lime: '#5c7000',
    slate: '#55628a',
    orange: '#c2410c',
    cyan: '#0e7490',
    neutral: '#18181b',
  },
};

const COMPARISON_COLOR_NAMES = ['orange', 'cyan', 'neutral'] as const;

/** Returns the colour of `comparisons[index]`. */
export function getComparisonColor(scheme: ChartColorScheme, index: number): string {
  'worklet';
  return SERIES_COLORS[scheme][COMPARISON_COLOR_NAMES[index] ?? 'slate'];
}
