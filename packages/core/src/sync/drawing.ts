import { z } from 'zod';

import { createTextSchema, timestampSchema } from '../api';
import { syncRecordSchema } from './record';

/** Per user and symbol. */
export const MAX_DRAWING_COUNT = 200;
export const MAX_DRAWING_TEXT_LENGTH = 200;
/** Keeps a price finite when a split rescales it. */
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
  })
  .refine(({ type, points }) => points.length === POINT_COUNT_BY_DRAWING_TYPE[type], {
    path: ['points'],
    error: `length must match type: ${JSON.stringify(POINT_COUNT_BY_DRAWING_TYPE)}`,
  });
export type Drawing = z.infer<typeof drawingSchema>;
