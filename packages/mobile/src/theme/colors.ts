export type ColorScheme = 'dark' | 'light';

const DARK_COLORS = {
  background: '#16171a',
  border: '#202124',
  grid: '#202124',
  inputFill: '#ffffff0f',
  selectedFill: '#ffffff1f',
  /** Toasts and floating bars. */
  floatingFill: '#2a2c31',
  backdrop: '#00000099',
  textPrimary: '#eceef1',
  text: '#adb1b8',
  textSecondary: '#8d9097',
  up: '#0ecb81',
  down: '#f9586d',
  ceiling: '#d96ff0',
  floor: '#2ee0f0',
  reference: '#ecd62c',
  stale: '#f58a1f',
  /** Actions, never a price. */
  accent: '#529eff',
  onAccent: '#0b1220',
};

export type ColorToken = keyof typeof DARK_COLORS;
export type ThemeColors = Record<ColorToken, string>;

const LIGHT_COLORS: ThemeColors = {
  background: '#ffffff',
  border: '#18181b14',
  grid: '#18181b14',
  inputFill: '#0000000f',
  selectedFill: '#0000001f',
  floatingFill: '#ffffff',
  backdrop: '#00000066',
  textPrimary: '#18181b',
  text: '#52525b',
  textSecondary: '#6b6b74',
  up: '#087a4a',
  down: '#cc2445',
  ceiling: '#a726b8',
  floor: '#08758a',
  reference: '#7a6c00',
  stale: '#a84a00',
  accent: '#1e4dc6',
  onAccent: '#ffffff',
};

export interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
  /** Opacity of a colour used as the fill behind text of the same colour. Keeps a contrast of 4.5. */
  tintOpacity: number;
}

export const THEMES: Record<ColorScheme, Theme> = {
  dark: { scheme: 'dark', colors: DARK_COLORS, tintOpacity: 0.14 },
  light: { scheme: 'light', colors: LIGHT_COLORS, tintOpacity: 0.09 },
};

/** Replaces the alpha of a `#rrggbb` or `#rrggbbaa` colour with `opacity`, from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color.slice(0, 7) + alpha.toString(16).padStart(2, '0');
}

export function getTintColor(theme: Theme, token: ColorToken): string {
  return applyOpacity(theme.colors[token], theme.tintOpacity);
}
