import { z } from 'zod';

import { idSchema, timestampSchema } from '../api';

const entitlementSchema = z.object({
  vip: z.boolean(),
  /** The end of the latest VIP term, also after it has passed. Null for a user who was never VIP. */
  expiresAt: timestampSchema.nullable(),
  /** The store that sold that term. */
  source: z.string().nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const walletSchema = z.object({
  userId: idSchema,
  balance: z.int().nonnegative(),
  /** Null until the balance first changes. */
  updatedAt: timestampSchema.nullable(),
  entitlement: entitlementSchema,
  /** What this user's next run costs, by run kind. */
  costs: z.object({ quick_scan: z.int(), council: z.int() }),
  freeScansLeft: z.int(),
});
export type Wallet = z.infer<typeof walletSchema>;

const LEDGER_REASONS = [
  'purchase',
  'quick_scan',
  'council',
  'report_unlock',
  'report_earning',
  'refund',
  'adjustment',
] as const;
export type LedgerReason = (typeof LEDGER_REASONS)[number];

export const ledgerEntrySchema = z.object({
  id: idSchema,
  userId: idSchema,
  delta: z.int(),
  balanceAfter: z.int(),
  reason: z.enum(LEDGER_REASONS),
  /** The run, the unlock or the store transaction. Null for an adjustment. */
  refId: z.string().nullable(),
  /** The asset of that run or unlocked report, while it exists. */
  symbol: z.string().nullable(),
  createdAt: timestampSchema,
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;
