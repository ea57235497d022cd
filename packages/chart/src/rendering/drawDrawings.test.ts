import { describe, expect, it } from 'vitest';

import { containsBox } from '../geometry';
import { createTestDrawing, createTestSeries, TEST_DRAWING_COLOR, TEST_THEME } from '../testing/fixtures';
import { createBoxAround, renderImage } from '../testing/pixels';
import type { TestStateOptions } from '../testing/stateFactory';
import { createTestFrame, getCandlePosition } from '../testing/testState';

/** Indices 1 and 7. */
const START: [string, number] = ['2026-03-03', 1200];
const END: [string, number] = ['2026-03-11', 1800];

function createDrawingFrame(options: TestStateOptions) {
  return createTestFrame({ series: createTestSeries([1000, 2000]), viewport: { start: 0, end: 10 }, ...options });
}

describe('drawings', () => {
  it.each([
    { title: 'a trend line through its midpoint', type: 'trend', points: [START, END], index: 4, price: 1500 },
    { title: 'a horizontal line across the plot', type: 'hline', points: [START], index: 9, price: 1200 },
    { title: "a rectangle's third side", type: 'rect', points: [START, END], index: 4, price: 1800 },
    { title: 'the Fibonacci level 0.618', type: 'fib', points: [START, END], index: 6, price: 1429.2 },
  ] as const)('draws $title', ({ type, points, index, price }) => {
    const frame = createDrawingFrame({ drawings: [createTestDrawing(type, [...points])] });
    const box = createBoxAround(getCandlePosition(frame, index, price), 1);

    expect(renderImage(frame).countPixels(TEST_DRAWING_COLOR, box)).toBeGreaterThan(0);
  });

  it.each([
    { selectedDrawingId: 'trend', hasHandles: true },
    { selectedDrawingId: null, hasHandles: false },
  ])('draws handles: $hasHandles when the selection is $selectedDrawingId', ({ selectedDrawingId, hasHandles }) => {
    const frame = createDrawingFrame({ drawings: [createTestDrawing('trend', [START, END])], selectedDrawingId });
    const box = createBoxAround(getCandlePosition(frame, 7, 1800), 7);

    expect(renderImage(frame).countPixels(TEST_THEME.colors.accent, box) > 0).toBe(hasHandles);
  });

  it('marks the first point of a drawing in progress', () => {
    const frame = createDrawingFrame({ activeTool: 'trend', pendingAnchors: [{ time: 0, index: 4, price: 1500 }] });
    const box = createBoxAround(getCandlePosition(frame, 4, 1500), 7);

    expect(renderImage(frame).countPixels(TEST_THEME.colors.accent, box)).toBeGreaterThan(100);
  });
});

describe('text drawings', () => {
  function createTextFrame(text: string) {
    return createDrawingFrame({ drawings: [createTestDrawing('text', [START], text)] });
  }

  /** Counts the pixels inside the box that are not background. */
  function countGlyphPixels(text: string) {
    const frame = createTextFrame(text);
    const { x, y, width, height } = frame.drawings[0]!.shape.textBox!;
    const interior = { x: Math.round(x) + 4, y: Math.round(y) + 2, width: width - 8, height: Math.round(height) - 4 };
    return (
      interior.width * interior.height * 4 - renderImage(frame).countPixels(TEST_THEME.colors.background, interior)
    );
  }

  it('draw Vietnamese accents', () => {
    expect(countGlyphPixels('Hỗ trợ')).toBeGreaterThan(countGlyphPixels('Ho tro') + 30);
  });

  it('draw decomposed accents like composed ones', () => {
    expect(countGlyphPixels('Hỗ trợ'.normalize('NFD'))).toBe(countGlyphPixels('Hỗ trợ'));
  });

  it('wrap 200 characters inside the plot', () => {
    const { drawings, pricePane } = createTextFrame('Vùng giá. '.repeat(20));

    expect(containsBox(pricePane.content, drawings[0]!.shape.textBox!)).toBe(true);
  });
});
