import { DefaultTheme, NavigationContainer, type NavigationContainerProps } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';
import { hasOverlayAtom, OverlayHost } from '../ui/sheet/Overlay';
import { ToastHost } from '../ui/toast/ToastHost';

/** The navigation container, with sheets and toasts above its screens. */
export function NavigationRoot({ children, ...containerProps }: NavigationContainerProps): ReactElement {
  const { colors, scheme } = useTheme();
  const hasOverlay = useAtomValue(hasOverlayAtom);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
    }),
    [colors, scheme],
  );

  return (
    <NavigationContainer {...containerProps} theme={navigationTheme} documentTitle={{ enabled: false }}>
      {/* Android has no modal accessibility container, so TalkBack would read the screen under a sheet. */}
      <View
        collapsable={false}
        importantForAccessibility={hasOverlay ? 'no-hide-descendants' : 'auto'}
        style={styles.screens}
      >
        {children}
      </View>
      <OverlayHost />
      <ToastHost />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
