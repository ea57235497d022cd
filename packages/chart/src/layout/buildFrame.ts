import { formatPrice } from '@phin/core';

import { isChartReady, type ChartState, type ReadyChartState } from '../chartState';
import type { ValueRange } from '../viewport/valueScale';
import { snapXToIndex } from '../viewport/viewport';
import { buildBadges } from './badges';
import { buildBars } from './bars';
import { buildCrosshair } from './crosshair';
import { buildDrawingFrames } from './drawingFrames';
import type { Frame, PlotLayout } from './frame';
import { buildLowerPane, listLowerPaneContents } from './lowerPanes';
import { AXIS_PADDING, TIME_SCALE_HEIGHT } from './metrics';
import { buildPricePane } from './pricePane';
import { buildTimeTicks } from './timeTicks';

/** In characters. Fits a percentage and a compact volume. */
const MIN_AXIS_LENGTH = 7;
const LOWER_PANE_HEIGHT_RATIO = 0.15;
const MIN_PRICE_PANE_HEIGHT_RATIO = 0.5;

function getLongestPriceLength({ data, appearance }: ReadyChartState, range: ValueRange | null): number {
  'worklet';
  if (!range) return 0;
  const { locale } = appearance;
  return Math.max(formatPrice(range.min, data.asset, locale).length, formatPrice(range.max, data.asset, locale).length);
}

/** The axis fits the prices of the whole series rather than the visible ones, so its width holds during a pan. */
function buildPlotLayout(state: ReadyChartState): PlotLayout {
  'worklet';
  const { data, viewport, manualPriceRange, countdown, crosshair } = state;
  const { size, characterWidth } = state.appearance;
  const priceLength = getLongestPriceLength(state, data.priceRange);
  const manualPriceLength = getLongestPriceLength(state, manualPriceRange);
  const axisLength = Math.max(MIN_AXIS_LENGTH, priceLength, manualPriceLength, countdown?.length ?? 0);
  const axisWidth = Math.ceil(axisLength * characterWidth) + 2 * AXIS_PADDING;
  const plot = { x: 0, y: 0, width: Math.max(size.width - axisWidth, 1), height: size.height - TIME_SCALE_HEIGHT };
  const legendIndex = snapXToIndex(viewport, plot, crosshair?.x ?? plot.width, data.candleCount);
  return { state, plot, legendIndex, priceLength, ...buildBars(data.prices, viewport, plot) };
}

/** Lays out one frame, at a cost proportional to what is visible. Returns null when there is nothing to draw. */
export function buildFrame(state: ChartState): Frame | null {
  'worklet';
  if (!isChartReady(state)) return null;
  const layout = buildPlotLayout(state);
  const contents = listLowerPaneContents(layout);
  const lowerPaneRatio = Math.min(LOWER_PANE_HEIGHT_RATIO, (1 - MIN_PRICE_PANE_HEIGHT_RATIO) / contents.length);
  const lowerPaneHeight = Math.round(layout.plot.height * lowerPaneRatio);
  const pricePaneHeight = layout.plot.height - lowerPaneHeight * contents.length;

  const pricePane = buildPricePane(layout, pricePaneHeight);
  const lowerPanes = contents.map((content, index) =>
    buildLowerPane(layout, content, pricePaneHeight + index * lowerPaneHeight, lowerPaneHeight),
  );
  const panes = [pricePane, ...lowerPanes];
  return {
    ...layout,
    pricePane,
    panes,
    timeTicks: buildTimeTicks(layout),
    badges: buildBadges(layout, pricePane),
    drawings: buildDrawingFrames(layout, pricePane),
    crosshair: buildCrosshair(layout, panes),
  };
}
