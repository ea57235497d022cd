import { useEffect, useEffectEvent } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

import type { CandleChartProps } from '../chartProps';
import { formatCandleCountdown } from '../series/countdown';
import type { Timeline } from '../viewport/timeline';
import { mergeState, type SharedChart } from './useSharedChart';

const UPDATE_INTERVAL_MS = 1000;

/** Sends the countdown's text to the UI thread when it changes, without a React render. */
export function useCountdown({ state }: SharedChart, timeline: Timeline, props: CandleChartProps): void {
  const { holidays, locale, getCurrentTime } = props;
  const { timeframe, kind, times, candleCount } = timeline;
  const candleTime = times[candleCount - 1];

  const getCountdown = useEffectEvent(() => {
    if (candleTime === undefined || !getCurrentTime) return null;
    return formatCandleCountdown(candleTime, getCurrentTime(), { timeframe, kind, holidays }, locale);
  });

  useEffect(() => {
    let previousCountdown: string | null | undefined;
    const updateCountdown = (): void => {
      const countdown = getCountdown();
      if (countdown !== previousCountdown) scheduleOnUI(mergeState, state, { countdown });
      previousCountdown = countdown;
    };
    updateCountdown();
    const timer = setInterval(updateCountdown, UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [state, timeline]);
}
