import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { useServices } from '../runtime';
import { THEMES } from './colors';
import { ThemeContext } from './useTheme';
import { useThemePreference } from './useThemePreference';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { setNativeColorScheme } = useServices();
  const [preference] = useThemePreference();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = preference === 'system' ? systemScheme : preference;
  useEffect(
    () => setNativeColorScheme(preference === 'system' ? null : preference),
    [preference, setNativeColorScheme],
  );

  return (
    <ThemeContext value={THEMES[scheme]}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
