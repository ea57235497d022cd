import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, RADII, SPACING } from '../../theme';
import { SheetHeader, SheetHeaderContext } from './SheetHeader';

const ANIMATION_DURATION_MS = 220;
const ANIMATION = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };
const FULL_HEIGHT = ['100%'];
const CLOSED_INDEX = -1;

export interface SheetProps {
  isOpen: boolean;
  /** Called by the close button, the backdrop, a drag down and Android's back button. */
  onClose: () => void;
  title: string;
  /** Stays above the scrolling content. Needs `isFullHeight`. */
  header?: ReactNode;
  /** Otherwise the sheet is as high as its content. */
  isFullHeight?: boolean;
  /** Set it to false while `onClose` may leave the sheet open, for example to ask about unsaved text. */
  canDragToClose?: boolean;
  children: ReactNode;
}

interface SheetPanelProps extends SheetProps {
  /** Called after `isOpen` became false, once the panel is off screen. */
  onHidden: () => void;
}

export function SheetPanel(props: SheetPanelProps): ReactElement {
  const { isOpen, onClose, title, header, isFullHeight = false, canDragToClose = true, children } = props;
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const animatedIndex = useSharedValue(CLOSED_INDEX);
  const backdropOpacity = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  const sheetRef = useRef<BottomSheet>(null);

  const reportHidden = useEffectEvent(props.onHidden);

  useEffect(() => {
    if (isOpen) {
      sheetRef.current?.snapToIndex(0);
    } else if (animatedIndex.get() === CLOSED_INDEX) {
      // After a drag down, or before its first layout, the panel has no closing animation to wait for.
      reportHidden();
    } else {
      sheetRef.current?.close();
      // The library's `onClose` is not called when a keyboard event interrupts the animation.
      const timer = setTimeout(reportHidden, ANIMATION_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isOpen, animatedIndex]);

  function closeIfOpen(): void {
    if (isOpen) onClose();
  }

  /** Ignores the second tap of a double tap on the control that opened the sheet. */
  function handleBackdropPress(): void {
    if (animatedIndex.get() > -0.1) closeIfOpen();
  }

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      onAccessibilityEscape={closeIfOpen}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop, backdropOpacity]}>
        <Pressable accessible={false} onPress={handleBackdropPress} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <SheetHeaderContext value={{ title, onClose: closeIfOpen }}>
        <BottomSheet
          ref={sheetRef}
          onClose={closeIfOpen}
          snapPoints={isFullHeight ? FULL_HEIGHT : undefined}
          enableDynamicSizing={!isFullHeight}
          enablePanDownToClose={canDragToClose}
          enableBlurKeyboardOnGesture
          keyboardBehavior={isFullHeight ? 'extend' : 'interactive'}
          keyboardBlurBehavior="restore"
          topInset={top + SPACING.xl}
          animatedIndex={animatedIndex}
          animationConfigs={ANIMATION}
          handleComponent={SheetHeader}
          backgroundComponent={null}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          style={[styles.sheet, { marginLeft: left, marginRight: right }]}
        >
          {header}
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: bottom + SPACING.sm }}
          >
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </SheetHeaderContext>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  closing: { pointerEvents: 'none' },
  sheet: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card, backgroundColor: colors.background },
}));
