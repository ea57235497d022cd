import { describe, expect, it } from 'vitest';

import { buildMiniChartPaths, calculateLabelMargins, createMiniChartScale } from './miniChartLayout';

describe('buildMiniChartPaths', () => {
  it.each([
    { values: [10, 30, 20], expectedLine: 'M0.0 38.0L50.0 2.0L100.0 20.0' },
    { values: [5000, 5000], expectedLine: 'M0.0 20.0L100.0 20.0' },
    { values: [7], expectedLine: 'M0.0 20.0L100.0 20.0' },
    { values: [], expectedLine: '' },
  ])('fits $values into the box', ({ values, expectedLine }) => {
    const scale = createMiniChartScale(values, 40, 2);

    expect(buildMiniChartPaths(values, scale, { width: 100, height: 40 }).line).toBe(expectedLine);
  });
});

describe('calculateLabelMargins', () => {
  it.each([
    { title: 'centres distant labels on their levels', centers: [20, 80], expectedMargins: [10, 40] },
    { title: 'stacks close labels', centers: [50, 52], expectedMargins: [40, 0] },
    { title: 'keeps close labels above the bottom edge', centers: [88, 90], expectedMargins: [60, 0] },
  ])('$title', ({ centers, expectedMargins }) => {
    expect(calculateLabelMargins(centers, 20, 100)).toEqual(expectedMargins);
  });
});
