import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../../theme';

/** Fits "+14,99%". */
const BASE_WIDTH = 70;

/** One width for every change tag and its column header, so that they align at any font scale. */
export function useChangeColumnWidth(): number {
  return BASE_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
