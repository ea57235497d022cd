import { useEffect, useEffectEvent, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SCROLL_BUTTON_WIDTH, ScrollButton } from './ScrollButton';

/** A smaller overflow hides only the padding of the first or last button. */
const MIN_OVERFLOW = 8;

interface BarScrollerProps {
  /** Clamped to the content. */
  targetOffset: number;
  /** The bar scrolls to `targetOffset` only when this key or the bar's size changes. */
  targetKey: string;
  children: ReactNode;
}

/** A horizontal scroller with a button at each edge that hides content. */
export function BarScroller({ targetOffset, targetKey, children }: BarScrollerProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [offset, setOffset] = useState(0);
  const maxOffset = viewportWidth > 0 ? Math.max(0, contentWidth - viewportWidth) : 0;
  const pageWidth = viewportWidth - 2 * SCROLL_BUTTON_WIDTH;

  function scrollToOffset(x: number): void {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, Math.min(x, maxOffset)) });
  }

  const scrollToTarget = useEffectEvent(() => scrollToOffset(targetOffset));
  useEffect(() => scrollToTarget(), [maxOffset, targetKey]);

  return (
    <View style={styles.scroller}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.x)}
      >
        {children}
      </ScrollView>
      {offset > MIN_OVERFLOW && <ScrollButton edge="left" onPress={() => scrollToOffset(offset - pageWidth)} />}
      {maxOffset - offset > MIN_OVERFLOW && (
        <ScrollButton edge="right" onPress={() => scrollToOffset(offset + pageWidth)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ scroller: { flex: 1 } });
