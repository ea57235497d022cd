import { describe, expect, it } from 'vitest';

import { drawingSchema, rescaleDrawing, type Drawing } from './drawing';

const POINT = { t: '2026-03-02T00:00:00Z', price: 61_500 };
const DRAWING: Drawing = {
  id: 'a',
  type: 'text',
  points: [POINT],
  color: '#529eff',
  updatedAt: '2026-03-02T03:00:00Z',
};

describe('drawingSchema', () => {
  it.each([
    ['a text of 200 decomposed characters', { text: 'ế'.normalize('NFD').repeat(200) }, true],
    ['a text of 201 characters', { text: 'a'.repeat(201) }, false],
    ['a negative price', { points: [{ ...POINT, price: -37.63 }] }, true],
    ['a price above 1e15', { points: [{ ...POINT, price: 1e308 }] }, false],
    ['a trend line with one point', { type: 'trend' }, false],
    ['a Fibonacci retracement with two points', { type: 'fib', points: [POINT, POINT] }, true],
    ['an adjustmentFactor of 0', { adjustmentFactor: 0 }, false],
    ['a named color', { color: 'red' }, false],
  ])('validates %s', (_title, fields, expected) => {
    expect(drawingSchema.safeParse({ ...DRAWING, ...fields }).success).toBe(expected);
  });
});

describe('rescaleDrawing', () => {
  it.each([
    [1, 0.5, 30_750],
    [0.5, 0.125, 15_375],
    [0.5, 1, 123_000],
    [0.7, 0.7, 61_500],
    [undefined, 0.5, 61_500],
    [5e-324, 1, 1e15],
  ])('converts 61,500 from factor %s to factor %d as %d', (previousFactor, adjustmentFactor, expectedPrice) => {
    expect(rescaleDrawing({ ...DRAWING, adjustmentFactor: previousFactor }, adjustmentFactor)).toEqual({
      ...DRAWING,
      points: [{ t: POINT.t, price: expectedPrice }],
      adjustmentFactor,
    });
  });
});
