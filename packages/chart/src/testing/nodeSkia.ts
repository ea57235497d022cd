/// <reference types="node" />
import { readFileSync } from 'node:fs';
import { URL } from 'node:url';
import type { SkTypeface } from '@shopify/react-native-skia';
import headless from '@shopify/react-native-skia/lib/commonjs/headless/index.js';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb.js';

import { createTextLayoutFactory } from '../drawings/textLayout';
import { createRenderResources } from '../rendering/renderResources';
import type { SkiaApi } from '../skiaApi';

await LoadSkiaWeb();

/** Real Skia, as CanvasKit. The cast is needed because the headless entry point has its own copy of the types. */
export const NODE_SKIA_API = { ...headless, ...headless.getSkiaExports() } as unknown as SkiaApi;

/** Tests use the fonts that the app ships, so that they measure the same text. */
function loadTypeface(fileName: string): SkTypeface {
  const { Skia } = NODE_SKIA_API;
  const bytes = readFileSync(new URL(`../../../mobile/assets/fonts/${fileName}`, import.meta.url));
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(bytes));
  if (!typeface) throw new Error(`${fileName} is not a font`);
  return typeface;
}

export const TEST_RENDER_RESOURCES = createRenderResources(NODE_SKIA_API, loadTypeface('JetBrainsMono-Regular.ttf'));
export const layOutTestText = createTextLayoutFactory(NODE_SKIA_API, loadTypeface('Inter-Medium.ttf'));
