import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';

import type { Frame, PaneFrame } from '../layout/frame';
import type { SkiaApi } from '../skiaApi';
import { drawSeriesTags, drawTimeLabels, drawValueAxis } from './drawAxes';
import { drawBadges } from './drawBadges';
import { drawCandles, drawHistograms } from './drawBars';
import { drawCrosshair } from './drawCrosshair';
import { drawDrawingFills, drawDrawingLabels, drawDrawingSegments, drawHandles, drawTextBoxes } from './drawDrawings';
import { drawGridLines } from './drawGrid';
import { drawTextRun } from './drawLabels';
import { drawAlertLabels, drawAlertLines, drawLastPrice } from './drawPriceLines';
import { drawBands, drawSeriesLines } from './drawSeriesLines';
import { drawClipped, type Painter } from './painter';

function drawPane(painter: Painter, frame: Frame, pane: PaneFrame): void {
  'worklet';
  const isPricePane = pane === frame.pricePane;
  drawClipped(painter, pane.content, () => {
    if (isPricePane) drawDrawingFills(painter, frame);
    drawBands(painter, frame, pane);
    drawHistograms(painter, frame, pane);
    if (isPricePane) drawCandles(painter, frame);
    drawSeriesLines(painter, frame, pane);
    if (isPricePane) drawDrawingSegments(painter, frame);
  });
  for (const run of pane.legend) drawTextRun(painter, run);
}

export function drawFrame(canvas: SkCanvas, skiaApi: SkiaApi, frame: Frame): void {
  'worklet';
  const painter: Painter = { ...frame.state.appearance, canvas, skiaApi, labelBoxes: [] };

  drawGridLines(painter, frame);
  for (const pane of frame.panes) drawPane(painter, frame, pane);
  drawAlertLines(painter, frame);
  // From here on the order is also the priority of labels: one that overlaps an earlier label is left out.
  drawCrosshair(painter, frame);
  drawLastPrice(painter, frame);
  drawSeriesTags(painter, frame.pricePane);
  drawBadges(painter, frame);
  drawTextBoxes(painter, frame);
  drawHandles(painter, frame);
  drawAlertLabels(painter, frame);
  drawDrawingLabels(painter, frame);
  for (const pane of frame.panes) drawValueAxis(painter, pane);
  drawTimeLabels(painter, frame);
}

/** A null `frame` gives an empty picture. The caller disposes the picture. */
export function recordFramePicture(skiaApi: SkiaApi, frame: Frame | null): SkPicture {
  'worklet';
  const recorder = skiaApi.Skia.PictureRecorder();
  const canvas = recorder.beginRecording();
  if (frame) drawFrame(canvas, skiaApi, frame);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
