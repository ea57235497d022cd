import type { CoffeePackId } from '@phin/core';

interface VerifiedTransaction {
  /** Unique across stores. A subscription keeps its id across renewals. */
  transactionId: string;
  /** The name of the store. */
  source: string;
}

/** `expiresAt` is the end of the latest paid term, in epoch milliseconds. */
export type VerifiedReceipt = VerifiedTransaction &
  ({ productId: CoffeePackId } | { productId: 'vip'; expiresAt: number });

export interface ReceiptVerifier {
  /** Resolves to null when the store did not issue `receipt`, and rejects when the store cannot be asked. */
  verifyReceipt(receipt: string): Promise<VerifiedReceipt | null>;
}

/** The verifier of a server without a store adapter. */
export const rejectingReceiptVerifier: ReceiptVerifier = { verifyReceipt: () => Promise.resolve(null) };
