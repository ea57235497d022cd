export * from './colors';
export * from './metrics';
export * from './typography';
export { createThemedStyles, useTheme } from './useTheme';
export * from './useThemePreference';
