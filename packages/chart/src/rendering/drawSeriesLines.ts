import type { Frame, PaneFrame } from '../layout/frame';
import { convertValueToY } from '../viewport/valueScale';
import { preparePaint, type Painter } from './painter';

const BAND_OPACITY = 0.08;

/** Draws segment by segment: the GPU batches segments, whereas Skia can rasterize a long stroked path on the CPU. */
export function drawSeriesLines(painter: Painter, { bars }: Frame, { lines, scale }: PaneFrame): void {
  'worklet';
  const { canvas } = painter;
  for (const { values, color, width } of lines) {
    const paint = preparePaint(painter, 'line', color, width);
    let previousX = NaN;
    let previousY = NaN;
    for (let index = 0; index < bars.length; index++) {
      const x = bars[index]?.x ?? NaN;
      const y = convertValueToY(scale, values[index] ?? NaN);
      if (!Number.isNaN(y + previousY)) canvas.drawLine(previousX, previousY, x, y, paint);
      previousX = x;
      previousY = y;
    }
  }
}

export function drawBands(painter: Painter, { bars }: Frame, { bands, scale }: PaneFrame): void {
  'worklet';
  for (const { upperValues, lowerValues, color } of bands) {
    const firstIndex = upperValues.findIndex((value) => !Number.isNaN(value));
    if (firstIndex < 0) continue;

    const builder = painter.skiaApi.Skia.PathBuilder.Make();
    builder.moveTo(bars[firstIndex]?.x ?? NaN, convertValueToY(scale, upperValues[firstIndex] ?? NaN));
    for (let index = firstIndex + 1; index < bars.length; index++) {
      builder.lineTo(bars[index]?.x ?? NaN, convertValueToY(scale, upperValues[index] ?? NaN));
    }
    for (let index = bars.length - 1; index >= firstIndex; index--) {
      builder.lineTo(bars[index]?.x ?? NaN, convertValueToY(scale, lowerValues[index] ?? NaN));
    }
    const path = builder.detach();
    const paint = preparePaint(painter, 'area', color);
    paint.setAlphaf(BAND_OPACITY);
    painter.canvas.drawPath(path, paint);
    path.dispose();
    builder.dispose();
  }
}
