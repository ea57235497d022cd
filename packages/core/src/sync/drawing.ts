import { z } from 'zod';

import { createTextSchema, timestampSchema } from '../api';
import { syncRecordSchema } from './record';

/** Per user and symbol. */
export const MAX_DRAWING_COUNT = 200;
export const MAX_DRAWING_TEXT_LENGTH = 200;
const MAX_DRAWING_PRICE = 1e15;

export const DRAWING_TYPES = ['trend', 'hline', 'rect', 'text', 'fib'] as const;
export type DrawingType = (typeof DRAWING_TYPES)[number];

export const POINT_COUNT_BY_DRAWING_TYPE: Record<DrawingType, number> = {
  trend: 2,
  hline: 1,
  rect: 2,
  text: 1,
  fib: 2,
};

const drawingPointSchema = z.object({
  t: timestampSchema,
  price: z.number().min(-MAX_DRAWING_PRICE).max(MAX_DRAWING_PRICE),
});
export type DrawingPoint = z.infer<typeof drawingPointSchema>;

export const drawingTextSchema = createTextSchema(0, MAX_DRAWING_TEXT_LENGTH);

export const drawingSchema = syncRecordSchema
  .extend({
    type: z.enum(DRAWING_TYPES),
    points: z.array(drawingPointSchema),
    text: drawingTextSchema.nullish(),
    color: z.string().regex(/^#[0-9a-fA-F]{6}$/, 'must be #rrggbb'),
    adjustmentFactor: z
      .number()
      .positive()
      .optional()
      .describe("The adjustmentFactor of the candles that `points` refer to. Defaults to the asset's current one"),
  })
  .refine(({ type, points }) => points.length === POINT_COUNT_BY_DRAWING_TYPE[type], {
    path: ['points'],
    error: `length must match type: ${JSON.stringify(POINT_COUNT_BY_DRAWING_TYPE)}`,
  });
export type Drawing = z.infer<typeof drawingSchema>;

/** Keeps a rescaled price valid for `drawingSchema`. */
function clampPrice(price: number): number {
  return Math.max(-MAX_DRAWING_PRICE, Math.min(price, MAX_DRAWING_PRICE));
}

/** Converts the prices of `drawing` to those of candles with `adjustmentFactor`. */
export function rescaleDrawing<Item extends Drawing>(drawing: Item, adjustmentFactor: number): Item {
  const previousFactor = drawing.adjustmentFactor ?? adjustmentFactor;
  if (previousFactor === adjustmentFactor) return { ...drawing, adjustmentFactor };

  const points = drawing.points.map(({ t, price }) => ({
    t,
    price: clampPrice((price * adjustmentFactor) / previousFactor),
  }));
  return { ...drawing, points, adjustmentFactor };
}
