import { useCallback, useEffect, useLayoutEffect, useMemo, useRef } from 'react';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import type { ChartCallbacks } from '../chartProps';
import { getOlderPageKey, INITIAL_CHART_STATE, type ChartState } from '../chartState';
import { dispatchChartEvent, type ChartEvent, type Transition } from '../interaction/chartEvent';
import { buildFrame } from '../layout/buildFrame';
import type { Frame } from '../layout/frame';

/** The chart's values on the UI thread. Reading `state` or `frame` from JavaScript would copy every column back. */
export interface SharedChart {
  state: SharedValue<ChartState>;
  frame: DerivedValue<Frame | null>;
  /** Runs on the JavaScript thread. */
  reportEvent: (event: ChartEvent) => void;
}

export function useSharedChart(callbacks: ChartCallbacks): SharedChart {
  const callbacksRef = useRef(callbacks);
  useLayoutEffect(() => {
    callbacksRef.current = callbacks;
  });
  const reportEvent = useCallback((event: ChartEvent) => dispatchChartEvent(callbacksRef.current, event), []);

  const state = useSharedValue(INITIAL_CHART_STATE);
  const frame = useDerivedValue(() => buildFrame(state.get()));
  useAnimatedReaction(
    () => getOlderPageKey(state.get()),
    (pageKey, previousPageKey) => {
      if (pageKey !== null && pageKey !== previousPageKey) scheduleOnRN(reportEvent, { type: 'needOlderCandles' });
    },
  );
  return useMemo(() => ({ state, frame, reportEvent }), [state, frame, reportEvent]);
}

/** Passes `input` to `handleInput`, stores the next state and reports its event. Ignored before the first frame. */
export function applyInput<Input>(
  { state, frame, reportEvent }: SharedChart,
  handleInput: (state: ChartState, frame: Frame, input: Input) => Transition,
  input: Input,
): void {
  'worklet';
  const currentFrame = frame.get();
  if (!currentFrame) return;
  const transition = handleInput(state.get(), currentFrame, input);
  state.set(transition.state);
  if (transition.event) scheduleOnRN(reportEvent, transition.event);
}

export function mergeState(state: SharedValue<ChartState>, fields: Partial<ChartState>): void {
  'worklet';
  state.set({ ...state.get(), ...fields });
}

/** Copies `value` to the UI thread when it changes. The fields of one React commit arrive before the same frame. */
export function useStateField<Name extends keyof ChartState>(
  { state }: SharedChart,
  name: Name,
  value: ChartState[Name],
): void {
  useEffect(() => scheduleOnUI(mergeState, state, { [name]: value }), [state, name, value]);
}
