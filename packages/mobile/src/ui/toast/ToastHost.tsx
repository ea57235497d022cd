import { useAtom, useAtomValue } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW, RADII, SPACING, useTheme } from '../../theme';
import { TrailingButton } from '../controls/TrailingButton';
import { Icon } from '../Icon';
import { hasOverlayAtom } from '../sheet/Overlay';
import { Text } from '../Text';
import { toastAtom } from './toastAtom';

const DURATION_MS = 4_000;
const DURATION_WITH_ACTION_MS = 7_000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 80;

export function ToastHost(): ReactElement {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  // At the bottom, a toast would cover the buttons of a sheet.
  const justifyContent = useAtomValue(hasOverlayAtom) ? 'flex-start' : 'flex-end';
  const [toast, setToast] = useAtom(toastAtom);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer, { justifyContent }]}>
      {toast && (
        <View
          role="status"
          style={[
            styles.toast,
            { marginTop: top + SPACING.sm, marginBottom: bottom + BOTTOM_OFFSET, backgroundColor: colors.floatingFill },
          ]}
        >
          {toast.tone === 'error' && <Icon icon={CircleAlert} size={18} color="down" />}
          <Text variant="label" color="textPrimary" style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && <TrailingButton label={toast.action.label} onPress={runAction} />}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: 'center', paddingHorizontal: SPACING.lg, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'box-none',
  },
  message: { flexShrink: 1, paddingVertical: SPACING.md, pointerEvents: 'none' },
});
