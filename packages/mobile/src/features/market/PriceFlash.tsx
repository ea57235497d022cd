import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

import { RADII, useTheme } from '../../theme';

const FLASH_DURATION_MS = 700;
const FLASH_OPACITY = 0.28;

interface PriceFlashProps {
  /** A recycled row changes its symbol, which is not a price change. */
  symbol: string;
  price: number | null;
  children: ReactNode;
}

/** Flashes behind `children` when `price` changes. The animation runs on the UI thread. */
export function PriceFlash({ symbol, price, children }: PriceFlashProps): ReactElement {
  const { up, down } = useTheme().colors;
  const previous = useRef({ symbol, price });
  /** Decays to 0 from 1 after a rise, and from -1 after a fall. */
  const intensity = useSharedValue(0);

  useEffect(() => {
    const { symbol: previousSymbol, price: previousPrice } = previous.current;
    previous.current = { symbol, price };
    if (symbol !== previousSymbol) {
      intensity.set(0);
    } else if (price !== null && previousPrice !== null && price !== previousPrice) {
      const start = withTiming(Math.sign(price - previousPrice), { duration: 0 });
      intensity.set(withSequence(start, withTiming(0, { duration: FLASH_DURATION_MS })));
    }
  }, [symbol, price, intensity]);

  const flashStyle = useAnimatedStyle(() => ({
    opacity: Math.abs(intensity.get()) * FLASH_OPACITY,
    backgroundColor: intensity.get() < 0 ? down : up,
  }));

  return (
    <View>
      <Animated.View style={[styles.flash, flashStyle]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  flash: { position: 'absolute', top: 0, bottom: 0, left: -3, right: -3, borderRadius: RADII.tag },
});
