import type { Generated, GeneratedAlways } from 'kysely';

import type { LedgerReason, ProductId } from '@phin/core';

export interface WalletTables {
  /** A user without a row has a balance of 0. */
  wallets: { userId: string; balance: Generated<number>; updatedAt: Date | null };
  /** Append-only. `sequenceNumber` orders one user's entries exactly, which the clocks of several instances cannot. */
  ledgerEntries: {
    id: Generated<string>;
    sequenceNumber: GeneratedAlways<number>;
    userId: string;
    delta: number;
    balanceAfter: number;
    reason: LedgerReason;
    refId: string | null;
    createdAt: Date;
  };
  /** One row per store transaction. A row with `expiresAt` is a VIP entitlement. */
  purchases: {
    transactionId: string;
    userId: string;
    productId: ProductId;
    source: string;
    expiresAt: Date | null;
    createdAt: Date;
  };
}
