import { useEffect, useMemo } from 'react';
import {
  cancelAnimation,
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';

import { panTime } from '../interaction/navigation';
import { calculateDistanceToLatest } from '../viewport/viewport';
import { mergeState, type SharedChart } from './useSharedChart';

/** Each function is a worklet. */
export interface ScrollAnimation {
  /** `velocityX` is in points per second. */
  startMomentum: (velocityX: number) => void;
  scrollToLatest: () => void;
  stopScroll: () => void;
}

const MIN_MOMENTUM_VELOCITY = 80;
const MOMENTUM_DECELERATION = 0.9985;
const SCROLL_TO_LATEST_DURATION_MS = 350;

/**
 * Animates a distance in points and pans by each change in it. The viewport itself is never animated, so older
 * candles can arrive and shift its indices without interrupting the motion.
 */
export function useScrollAnimation({ state, frame }: SharedChart, seriesKey: string): ScrollAnimation {
  const distance = useSharedValue(0);
  const appliedDistance = useSharedValue(0);
  useAnimatedReaction(
    () => distance.get(),
    (currentDistance) => {
      const currentFrame = frame.get();
      if (currentFrame) state.set(panTime(state.get(), currentFrame, currentDistance - appliedDistance.get()));
      appliedDistance.set(currentDistance);
    },
  );
  useEffect(() => () => cancelAnimation(distance), [distance, seriesKey]);

  return useMemo(
    () => ({
      startMomentum: (velocityX) => {
        'worklet';
        if (Math.abs(velocityX) < MIN_MOMENTUM_VELOCITY) return;
        distance.set(withDecay({ velocity: velocityX, deceleration: MOMENTUM_DECELERATION }));
      },
      scrollToLatest: () => {
        'worklet';
        const currentFrame = frame.get();
        // Older candles can arrive between two frames, so the indices and their count both come from `state`.
        const { viewport, data } = state.get();
        if (!currentFrame || !data) return;
        const target = appliedDistance.get() + calculateDistanceToLatest(viewport, currentFrame.plot, data.candleCount);
        mergeState(state, { manualPriceRange: null, crosshair: null });
        distance.set(withTiming(target, { duration: SCROLL_TO_LATEST_DURATION_MS, easing: Easing.out(Easing.cubic) }));
      },
      stopScroll: () => {
        'worklet';
        cancelAnimation(distance);
      },
    }),
    [state, frame, distance, appliedDistance],
  );
}
