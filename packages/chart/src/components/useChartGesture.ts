import { useMemo } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
  type PanGestureConfig,
  type PinchGestureConfig,
  type TapGestureConfig,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { Position } from '../geometry';
import { endDrag, startDrag, updateDrag } from '../interaction/drag';
import { endPinch, startPinch, updatePinch } from '../interaction/pinch';
import { handleDoubleTap, handleTap } from '../interaction/tap';
import type { ScrollAnimation } from './useScrollAnimation';
import { applyInput, type SharedChart } from './useSharedChart';

const LONG_PRESS_DURATION_MS = 300;
/** A finger that moves farther than this many points is dragging, not tapping. */
const DRAG_THRESHOLD = 8;
/** The largest distance between the taps of a double tap. */
const DOUBLE_TAP_DISTANCE = 32;

interface DragContext {
  chart: SharedChart;
  scroll: ScrollAnimation;
  touchDownPosition: SharedValue<Position>;
}

function createDragConfig({ chart, scroll, touchDownPosition }: DragContext, isLongPress: boolean): PanGestureConfig {
  return {
    ...(isLongPress ? { activateAfterLongPress: LONG_PRESS_DURATION_MS } : { minDistance: DRAG_THRESHOLD }),
    maxPointers: 1,
    onBegin: ({ x, y }) => {
      'worklet';
      scroll.stopScroll();
      touchDownPosition.set({ x, y });
    },
    onActivate: () => {
      'worklet';
      applyInput(chart, startDrag, { position: touchDownPosition.get(), isLongPress });
    },
    onUpdate: ({ x, y }) => {
      'worklet';
      applyInput(chart, updateDrag, { x, y });
    },
    onDeactivate: ({ velocityX, canceled }) => {
      'worklet';
      if (chart.state.get().gesture?.owner === 'viewport' && !canceled) scroll.startMomentum(velocityX);
      applyInput(chart, endDrag, canceled);
    },
  };
}

function createPinchConfig(chart: SharedChart): PinchGestureConfig {
  return {
    onActivate: ({ focalX }) => {
      'worklet';
      applyInput(chart, startPinch, focalX);
    },
    onUpdate: ({ focalX, scaleChange, numberOfPointers }) => {
      'worklet';
      applyInput(chart, updatePinch, { focalX, scaleChange, pointerCount: numberOfPointers });
    },
    onDeactivate: () => {
      'worklet';
      applyInput(chart, endPinch, undefined);
    },
  };
}

function createTapConfig(
  chart: SharedChart,
  handleInput: typeof handleTap,
  options: TapGestureConfig,
): TapGestureConfig {
  return {
    ...options,
    onActivate: ({ x, y }) => {
      'worklet';
      applyInput(chart, handleInput, { x, y });
    },
  };
}

/** Connects the recognizers to the pure handlers in `interaction/`. Every callback runs on the UI thread. */
export function useChartGesture(chart: SharedChart, scroll: ScrollAnimation): ComposedGesture {
  const touchDownPosition = useSharedValue({ x: 0, y: 0 });
  const configs = useMemo(
    () => ({
      drag: createDragConfig({ chart, scroll, touchDownPosition }, false),
      longPress: createDragConfig({ chart, scroll, touchDownPosition }, true),
      pinch: createPinchConfig(chart),
      tap: createTapConfig(chart, handleTap, { maxDistance: DRAG_THRESHOLD }),
      doubleTap: createTapConfig(chart, handleDoubleTap, { numberOfTaps: 2, maxDistance: DOUBLE_TAP_DISTANCE }),
    }),
    [chart, scroll, touchDownPosition],
  );

  const dragGesture = useCompetingGestures(usePanGesture(configs.longPress), usePanGesture(configs.drag));
  // A pinch can start during a drag. A single tap does nothing where a double tap applies, so it never waits for one.
  const movingGesture = useSimultaneousGestures(dragGesture, usePinchGesture(configs.pinch));
  const tapGesture = useSimultaneousGestures(useTapGesture(configs.tap), useTapGesture(configs.doubleTap));
  return useCompetingGestures(movingGesture, tapGesture);
}
