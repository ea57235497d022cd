import type { SkParagraph, SkTypeface } from '@shopify/react-native-skia';

import type { Size } from '../geometry';
import type { SkiaApi } from '../skiaApi';

export interface TextLayout extends Size {
  paragraph: SkParagraph;
}

export type LayOutText = (text: string, color: string) => TextLayout;

const FONT_FAMILY = 'DrawingText';
const FONT_SIZE = 12;
const MAX_WIDTH = 200;
const MAX_LINE_COUNT = 10;

/** Text drawings are Skia paragraphs, which wrap lines, shape combining accents and fall back to system emoji. */
export function createTextLayoutFactory({ Skia }: SkiaApi, typeface: SkTypeface): LayOutText {
  const fontProvider = Skia.TypefaceFontProvider.Make();
  fontProvider.registerFont(typeface, FONT_FAMILY);

  return (text, color) => {
    const paragraph = Skia.ParagraphBuilder.Make({ maxLines: MAX_LINE_COUNT, ellipsis: '…' }, fontProvider)
      .pushStyle({ fontFamilies: [FONT_FAMILY], fontSize: FONT_SIZE, color: Skia.Color(color) })
      .addText(text)
      .build();
    paragraph.layout(MAX_WIDTH);
    return { paragraph, width: Math.ceil(Math.max(paragraph.getLongestLine(), 0)), height: paragraph.getHeight() };
  };
}
