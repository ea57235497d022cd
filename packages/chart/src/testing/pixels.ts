import type { Box, Position } from '../geometry';
import type { Frame } from '../layout/frame';
import { recordFramePicture } from '../rendering/drawFrame';
import { NODE_SKIA_API } from './nodeSkia';

/** Positions and boxes are in points, and colours are `#rrggbb`. */
export interface RenderedImage {
  getColor(position: Position): string;
  /** Counts the pixels of exactly `color` in `box`. */
  countPixels(color: string, box: Box): number;
}

/** Rasterizes the picture that the app would show for `frame`. */
export function renderImage(frame: Frame): RenderedImage {
  const { Skia } = NODE_SKIA_API;
  const { size, pixelRatio, theme } = frame.state.appearance;
  const surface = Skia.Surface.Make(size.width * pixelRatio, size.height * pixelRatio);
  if (!surface) throw new Error(`Skia could not create a surface of ${size.width} × ${size.height} points`);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(theme.colors.background));
  canvas.scale(pixelRatio, pixelRatio);
  canvas.drawPicture(recordFramePicture(NODE_SKIA_API, frame));
  const image = surface.makeImageSnapshot();
  const bytes = image.readPixels() ?? [];
  image.dispose();
  surface.dispose();

  const readRgb = (x: number, y: number): number => {
    const offset = (Math.floor(y * pixelRatio) * size.width * pixelRatio + Math.floor(x * pixelRatio)) * 4;
    return ((bytes[offset] ?? 0) << 16) | ((bytes[offset + 1] ?? 0) << 8) | (bytes[offset + 2] ?? 0);
  };
  return {
    getColor: ({ x, y }) => `#${readRgb(x, y).toString(16).padStart(6, '0')}`,
    countPixels: (color, box) => {
      const rgb = Number.parseInt(color.slice(1), 16);
      let pixelCount = 0;
      for (let y = box.y; y < box.y + box.height; y += 1 / pixelRatio) {
        for (let x = box.x; x < box.x + box.width; x += 1 / pixelRatio) pixelCount += Number(readRgb(x, y) === rgb);
      }
      return pixelCount;
    },
  };
}

export function createBoxAround({ x, y }: Position, radius: number): Box {
  return { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
}
