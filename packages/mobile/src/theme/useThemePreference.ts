import { z } from 'zod';

import { useStoredValue, type StoredValue } from '../storage';

export const THEME_PREFERENCES = ['system', 'dark', 'light'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

const storedPreference: StoredValue<ThemePreference> = {
  key: 'theme',
  schema: z.enum(THEME_PREFERENCES),
  defaultValue: 'system',
};

export function useThemePreference(): [ThemePreference, (preference: ThemePreference) => void] {
  return useStoredValue(storedPreference);
}
