import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { Candle } from '@phin/core';

import type { CandleChartProps } from '../chartProps';
import { replaceData, type ChartState } from '../chartState';
import { createChartData, writeLastCandle, type ChartData } from '../series/chartData';
import { addLiveCandle, mergeLiveCandles, NO_LIVE_CANDLES, selectLiveCandles } from '../series/liveCandles';
import { mergeState, type SharedChart } from './useSharedChart';

function storeData(state: SharedValue<ChartState>, data: ChartData): void {
  'worklet';
  state.set(replaceData(state.get(), data));
}

function storeLastCandle(state: SharedValue<ChartState>, candle: Candle): void {
  'worklet';
  const { data } = state.get();
  if (data) mergeState(state, { data: writeLastCandle(data, candle) });
}

/** Builds the columns and sends them to the UI thread. A live tick sends one candle; only a new candle rebuilds them. */
export function useChartData({ state }: SharedChart, props: CandleChartProps): ChartData {
  const { ref, series, indicators, holidays } = props;
  const latestLiveCandlesRef = useRef(NO_LIVE_CANDLES);
  const [renderedLiveCandles, setRenderedLiveCandles] = useState(NO_LIVE_CANDLES);
  const data = useMemo(
    () => createChartData(mergeLiveCandles(series, renderedLiveCandles), indicators ?? [], holidays),
    [series, renderedLiveCandles, indicators, holidays],
  );

  useEffect(() => {
    scheduleOnUI(storeData, state, data);
    const lastLiveCandle = selectLiveCandles(latestLiveCandlesRef.current, series).at(-1);
    if (lastLiveCandle) scheduleOnUI(storeLastCandle, state, lastLiveCandle);
  }, [state, data, series]);

  const lastCandleTime = data.times[data.candleCount - 1];
  useImperativeHandle(
    ref,
    () => ({
      updateLastCandle: (candle) => {
        latestLiveCandlesRef.current = addLiveCandle(latestLiveCandlesRef.current, series, candle);
        if (candle.t === lastCandleTime) scheduleOnUI(storeLastCandle, state, candle);
        else setRenderedLiveCandles(latestLiveCandlesRef.current);
      },
    }),
    [state, series, lastCandleTime],
  );
  return data;
}
