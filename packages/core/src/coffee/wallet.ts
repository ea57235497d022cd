import { z } from 'zod';

import { createPageSchema, defineRoute, idSchema, pageQuerySchema, timestampSchema } from '../api';
import { storePurchaseSchema } from './billing';

export const entitlementSchema = z.object({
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

export const LEDGER_REASONS = [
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

export const getWalletRoute = defineRoute({
  method: 'GET',
  path: '/wallet',
  summary: "Get the balance, the VIP entitlement and this user's run costs",
  access: 'user',
  response: walletSchema,
});

export const listLedgerEntriesRoute = defineRoute({
  method: 'GET',
  path: '/wallet/ledger',
  summary: 'List the changes of the balance, newest first',
  access: 'user',
  query: pageQuerySchema,
  response: createPageSchema(ledgerEntrySchema),
});

export const redeemReceiptRoute = defineRoute({
  method: 'POST',
  path: '/purchases',
  summary: 'Verify a store receipt and credit it, once per transaction',
  access: 'user',
  body: storePurchaseSchema.pick({ productId: true, receipt: true }),
  response: walletSchema,
});
