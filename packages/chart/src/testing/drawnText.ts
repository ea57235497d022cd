import type { Box } from '../geometry';
import type { Frame } from '../layout/frame';
import { drawFrame } from '../rendering/drawFrame';
import { NODE_SKIA_API } from './nodeSkia';

/** Lists the text that `frame` draws in the axis font, with the bounds of its glyphs as Skia measures them. */
export function listDrawnText(frame: Frame): (Box & { text: string })[] {
  const recorder = NODE_SKIA_API.Skia.PictureRecorder();
  const canvas = recorder.beginRecording();
  const labels: (Box & { text: string })[] = [];
  canvas.drawText = (text, x, y, _paint, font) => {
    const bounds = font.measureText(text);
    labels.push({ text, x: x + bounds.x, y: y + bounds.y, width: bounds.width, height: bounds.height });
  };
  drawFrame(canvas, NODE_SKIA_API, frame);
  recorder.dispose();
  return labels;
}
