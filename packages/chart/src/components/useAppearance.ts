import { useTypeface } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { PixelRatio } from 'react-native';

import type { CandleChartProps } from '../chartProps';
import type { Size } from '../geometry';
import { createRenderResources } from '../rendering/renderResources';
import { SKIA_API } from './skiaRuntime';
import { useStateField, type SharedChart } from './useSharedChart';

export function useAppearance(chart: SharedChart, size: Size | null, props: CandleChartProps): void {
  const { theme, locale, labels, freshness, legendInset = 0, isLogScale = false } = props;
  const typeface = useTypeface(props.fonts.axis);
  const resources = useMemo(() => typeface && createRenderResources(SKIA_API, typeface), [typeface]);
  const appearance = useMemo(() => {
    if (!size || !resources) return null;
    return { ...resources, size, pixelRatio: PixelRatio.get(), theme, locale, labels, freshness, legendInset };
  }, [resources, size, theme, locale, labels, freshness, legendInset]);

  useStateField(chart, 'appearance', appearance);
  useStateField(chart, 'isLogScale', isLogScale);
}
