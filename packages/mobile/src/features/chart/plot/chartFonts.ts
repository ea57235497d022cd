// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- Packages that import the app need it too.
/// <reference path="./fontAssets.d.ts" />
import type { ChartFontSources } from '@phin/chart';

import textFont from '../../../../assets/fonts/Inter-Medium.ttf';
import axisFont from '../../../../assets/fonts/JetBrainsMono-Regular.ttf';

/** Skia cannot use the fonts that are linked into the native projects, and loads its own from the bundle. */
export const CHART_FONTS: ChartFontSources = { axis: axisFont, text: textFont };
