import {
  formatDate,
  formatDateTime,
  formatMonthYear,
  isIntradayTimeframe,
  type Locale,
  type Timeframe,
} from '@phin/core';

import type { ReadyChartState } from '../chartState';
import { roundToDisplayedPrice } from '../drawings/anchor';
import { clampToBox, type Box } from '../geometry';
import { convertYToValue } from '../viewport/valueScale';
import { convertIndexToX, snapXToIndex } from '../viewport/viewport';
import type { CrosshairFrame, PaneFrame, PlotLayout } from './frame';

/** The crosshair snaps to candles, and with an active tool also to the slots after the last candle. */
function snapCrosshair({ data, viewport, activeTool }: ReadyChartState, plot: Box, x: number): number {
  'worklet';
  return snapXToIndex(viewport, plot, x, activeTool ? data.times.length : data.candleCount);
}

function formatCandleTime(time: number, timeframe: Timeframe, locale: Locale): string {
  'worklet';
  if (isIntradayTimeframe(timeframe)) return formatDateTime(time, locale);
  return timeframe === '1M' ? formatMonthYear(time, locale) : formatDate(time, locale);
}

export function buildCrosshair({ state, plot }: PlotLayout, panes: readonly PaneFrame[]): CrosshairFrame | null {
  'worklet';
  const { crosshair, data, viewport, appearance } = state;
  if (!crosshair) return null;
  const pane = panes.reduce((upperPane, nextPane) => (nextPane.top <= crosshair.y ? nextPane : upperPane));
  const index = snapCrosshair(state, plot, crosshair.x);
  const { y } = clampToBox(crosshair, pane.content);
  const value = convertYToValue(pane.scale, y);
  return {
    x: convertIndexToX(viewport, plot, index),
    y,
    valueLabel: pane.formatValue(value),
    timeLabel: formatCandleTime(data.times[index] ?? NaN, data.timeframe, appearance.locale),
    price: pane === panes[0] ? roundToDisplayedPrice(value, data.asset) : null,
  };
}
