import { screen } from '@testing-library/react-native';
import { useImperativeHandle, type ReactElement } from 'react';
import { View } from 'react-native';

import type { CandleChartProps } from '@phin/chart';
import type { Candle } from '@phin/core';

export const updateLastCandle = jest.fn<undefined, [Candle]>();

/** Replaces the plot, which the chart package tests in pixels and the end-to-end tests by touch. */
export function StubCandleChart({ ref, labels }: CandleChartProps): ReactElement {
  useImperativeHandle(ref, () => ({ updateLastCandle }));
  return <View accessible role="img" aria-label={labels.chartSummary} />;
}

export function getPlotProps(): Required<CandleChartProps> {
  return screen.UNSAFE_getByType(StubCandleChart).props as Required<CandleChartProps>;
}
