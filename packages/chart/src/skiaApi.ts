import type * as SkiaModule from '@shopify/react-native-skia';

/** The run-time parts of Skia. The engine takes them as a parameter, so that it also runs on CanvasKit in Node. */
export type SkiaApi = Pick<typeof SkiaModule, 'Skia' | 'ClipOp' | 'PaintStyle' | 'StrokeCap'>;
