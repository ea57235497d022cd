import { ClipOp, PaintStyle, Skia, StrokeCap } from '@shopify/react-native-skia';

import type { SkiaApi } from '../skiaApi';

export const SKIA_API: SkiaApi = { Skia, ClipOp, PaintStyle, StrokeCap };
