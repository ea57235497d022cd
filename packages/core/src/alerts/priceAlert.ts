import { z } from 'zod';

import { idSchema, timestampSchema } from '../api';

export const MAX_ACTIVE_ALERTS = 50;

export const ALERT_OPERATORS = ['above', 'below'] as const;
export type AlertOperator = (typeof ALERT_OPERATORS)[number];

export const priceAlertSchema = z.object({
  id: idSchema,
  userId: idSchema,
  symbol: z.string(),
  /** Both comparisons include `price` itself. */
  op: z.enum(ALERT_OPERATORS),
  price: z.number(),
  /** False once the alert has fired. */
  active: z.boolean(),
  createdAt: timestampSchema,
  firedAt: timestampSchema.nullable(),
  /** The last price of the quote that fired the alert. */
  firedPrice: z.number().nullable(),
  /** Whether one of the user's phones has notified them of the firing. */
  isAcknowledged: z.boolean(),
});
export type PriceAlert = z.infer<typeof priceAlertSchema>;

export type FiredAlert = PriceAlert & { firedAt: string; firedPrice: number };

export function hasAlertFired(alert: PriceAlert): alert is FiredAlert {
  return alert.firedAt !== null && alert.firedPrice !== null;
}
