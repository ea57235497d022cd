import { z } from 'zod';

export const COFFEE_PACK_IDS = ['coffee_10', 'coffee_50', 'coffee_120'] as const;
export type CoffeePackId = (typeof COFFEE_PACK_IDS)[number];

export const COFFEE_BY_PACK_ID: Record<CoffeePackId, number> = { coffee_10: 10, coffee_50: 50, coffee_120: 120 };

export const PRODUCT_IDS = [...COFFEE_PACK_IDS, 'vip'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export const productIdSchema = z.enum(PRODUCT_IDS);

export interface StoreProduct {
  productId: ProductId;
  /** Formatted by the store, in the currency of the user's store account. */
  displayPrice: string;
}

export const storePurchaseSchema = z.object({
  productId: productIdSchema,
  /** A subscription keeps its id across renewals. */
  transactionId: z.string(),
  /** Proof of payment, which only the server can verify. */
  receipt: z.string().min(1),
});
export type StorePurchase = z.infer<typeof storePurchaseSchema>;

export type PurchaseResult = { status: 'purchased'; purchase: StorePurchase } | { status: 'cancelled' };

/** The phone's app store. Each method rejects when the store fails. */
export interface Billing {
  /** Resolves to an empty array when nothing can be bought. */
  listProducts(): Promise<StoreProduct[]>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** Resolves to the purchases of the store account, which may include some that the server has already credited. */
  restore(): Promise<StorePurchase[]>;
  /** Opens the store's subscription settings. */
  manageSubscription(): Promise<void>;
  /** Reports a purchase that completes outside `purchase()`, such as a renewal. Returns the unsubscribe function. */
  onEntitlementChange(listener: (purchase: StorePurchase) => void): () => void;
}
