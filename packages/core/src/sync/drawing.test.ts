import { describe, expect, it } from 'vitest';

import { drawingSchema } from './drawing';

const POINT = { t: '2026-03-02T00:00:00Z', price: 61_500 };
const DRAWING = { id: 'a', type: 'text', points: [POINT], color: '#529eff', updatedAt: '2026-03-02T03:00:00Z' };

describe('drawingSchema', () => {
  it.each([
    ['a text of 200 decomposed characters', { text: 'ế'.normalize('NFD').repeat(200) }, true],
    ['a text of 201 characters', { text: 'a'.repeat(201) }, false],
    ['a negative price', { points: [{ ...POINT, price: -37.63 }] }, true],
    ['a price that rescaling could overflow', { points: [{ ...POINT, price: 1e308 }] }, false],
    ['a trend line with one point', { type: 'trend' }, false],
    ['a Fibonacci retracement with two points', { type: 'fib', points: [POINT, POINT] }, true],
    ['a named color', { color: 'red' }, false],
  ])('validates %s', (_title, fields, expected) => {
    expect(drawingSchema.safeParse({ ...DRAWING, ...fields }).success).toBe(expected);
  });
});
