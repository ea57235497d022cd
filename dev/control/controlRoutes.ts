import { z } from 'zod';

import { defineRoute } from '@phin/core';

/** The clock only moves forward, because stored candles and news must not lie in its future. */
export const CLOCK_TARGETS = ['next session', 'next close', 'next Saturday'] as const;
export type ClockTarget = (typeof CLOCK_TARGETS)[number];

export const MODEL_BEHAVIORS = ['normal', 'fail', 'hang', 'invalid'] as const;
export type ModelBehavior = (typeof MODEL_BEHAVIORS)[number];

export const FEED_BEHAVIORS = ['live', 'frozen'] as const;

const controlStateSchema = z.object({
  time: z.number(),
  modelBehavior: z.enum(MODEL_BEHAVIORS),
  /** Null without the simulated market. */
  feedBehavior: z.enum(FEED_BEHAVIORS).nullable(),
  logins: z.array(z.object({ email: z.string(), description: z.string() })),
  /** Newest first. */
  inbox: z.array(z.object({ to: z.string(), subject: z.string(), code: z.string().nullable() })),
});
export type ControlState = z.infer<typeof controlStateSchema>;

const controlChangeSchema = z.object({
  clockTarget: z.enum(CLOCK_TARGETS).optional(),
  modelBehavior: z.enum(MODEL_BEHAVIORS).optional(),
  feedBehavior: z.enum(FEED_BEHAVIORS).optional(),
});
export type ControlChange = z.infer<typeof controlChangeSchema>;

export const updateControlsRoute = defineRoute({
  method: 'PATCH',
  path: '/dev/controls',
  summary: 'Apply the given switches and return the state of the stand-ins',
  access: 'public',
  body: controlChangeSchema,
  response: controlStateSchema,
});
