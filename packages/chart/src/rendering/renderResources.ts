import type { SkColor, SkFont, SkPaint, SkTypeface } from '@shopify/react-native-skia';

import { AXIS_FONT_SIZE } from '../layout/metrics';
import type { SkiaApi } from '../skiaApi';

/**
 * - `fill`: text and rounded shapes.
 * - `area`: large fills whose edges a line covers. Without anti-aliasing, the GPU draws them directly.
 * - `line`: sloped lines and outlines. Its square caps close the joints between consecutive segments.
 * - `bar`: horizontal and vertical lines, including bars. Without anti-aliasing, their edges stay sharp.
 */
export type PaintName = 'fill' | 'area' | 'line' | 'bar' | 'dashed' | 'dotted';

/** The Skia objects that live as long as a chart. After their creation only the UI thread uses them. */
export interface RenderResources {
  paints: Record<PaintName, SkPaint>;
  /** The colours that earlier frames parsed. */
  parsedColors: Record<string, SkColor>;
  font: SkFont;
  /** The advance of every character of `font`, which is monospaced, so that no frame measures text. */
  characterWidth: number;
}

function createStrokePaint({ Skia, PaintStyle }: SkiaApi, dashIntervals?: number[]): SkPaint {
  const paint = Skia.Paint();
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(1);
  if (dashIntervals) paint.setPathEffect(Skia.PathEffect.MakeDash(dashIntervals, 0));
  return paint;
}

function createPaints(skiaApi: SkiaApi): RenderResources['paints'] {
  const paints = {
    fill: skiaApi.Skia.Paint(),
    area: skiaApi.Skia.Paint(),
    line: createStrokePaint(skiaApi),
    bar: createStrokePaint(skiaApi),
    dashed: createStrokePaint(skiaApi, [4, 4]),
    dotted: createStrokePaint(skiaApi, [1, 2]),
  };
  paints.area.setAntiAlias(false);
  paints.bar.setAntiAlias(false);
  paints.line.setStrokeCap(skiaApi.StrokeCap.Square);
  return paints;
}

export function createRenderResources(skiaApi: SkiaApi, axisTypeface: SkTypeface): RenderResources {
  const font = skiaApi.Skia.Font(axisTypeface, AXIS_FONT_SIZE);
  // Without these, FreeType on Android rounds each advance to a whole point, and the layout differs from iOS.
  font.setSubpixel(true);
  font.setLinearMetrics(true);
  const [characterWidth = 0] = font.getGlyphWidths(font.getGlyphIDs('0'));
  return { paints: createPaints(skiaApi), parsedColors: {}, font, characterWidth };
}
