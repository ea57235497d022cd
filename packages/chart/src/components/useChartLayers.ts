import { useTypeface } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

import type { CandleChartProps } from '../chartProps';
import { anchorDrawing } from '../drawings/anchor';
import { createTextLayoutFactory } from '../drawings/textLayout';
import { alignComparison, alignForeignFlow, alignMarkers } from '../series/alignment';
import type { Timeline } from '../viewport/timeline';
import { SKIA_API } from './skiaRuntime';
import { mergeState, useStateField, type SharedChart } from './useSharedChart';

const EMPTY_LIST = [] as const;

/** Converts the times of each data layer to indices of `timeline`, and sends the layers to the UI thread. */
export function useDataLayers(chart: SharedChart, timeline: Timeline, props: CandleChartProps): void {
  const { comparisons = EMPTY_LIST, markers = EMPTY_LIST, alertPrices = EMPTY_LIST, foreignFlow } = props;
  const alignedComparisons = useMemo(
    () => comparisons.map((comparison) => alignComparison(timeline, comparison)),
    [timeline, comparisons],
  );
  const alignedMarkers = useMemo(() => alignMarkers(timeline, markers), [timeline, markers]);
  const netForeignVolumes = useMemo(
    () => (foreignFlow ? alignForeignFlow(timeline, foreignFlow) : null),
    [timeline, foreignFlow],
  );

  useStateField(chart, 'comparisons', alignedComparisons);
  useStateField(chart, 'markers', alignedMarkers);
  useStateField(chart, 'netForeignVolumes', netForeignVolumes);
  useStateField(chart, 'alertPrices', alertPrices);
}

export function useDrawingLayer(chart: SharedChart, timeline: Timeline, props: CandleChartProps): void {
  const { drawings = EMPTY_LIST, selectedDrawingId = null, activeTool = null } = props;
  const typeface = useTypeface(props.fonts.text);
  const layOutText = useMemo(() => typeface && createTextLayoutFactory(SKIA_API, typeface), [typeface]);
  const textLayouts = useMemo(
    () => drawings.map(({ text, color }) => (text && layOutText ? layOutText(text, color) : null)),
    [drawings, layOutText],
  );
  const anchoredDrawings = useMemo(
    () => drawings.map((drawing, index) => anchorDrawing(timeline, drawing, textLayouts[index] ?? null)),
    [timeline, drawings, textLayouts],
  );

  useStateField(chart, 'drawings', anchoredDrawings);
  useStateField(chart, 'selectedDrawingId', selectedDrawingId);
  useEffect(
    () => scheduleOnUI(mergeState, chart.state, { activeTool, pendingAnchors: [], crosshair: null }),
    [chart, activeTool],
  );
}
