import { z } from 'zod';

import { PRODUCT_IDS, productIdSchema, storePurchaseSchema, type ProductId, type StorePurchase } from '@phin/core';

import type { StoredValue, VersionedStorage } from '../../../storage';

const savedReceiptSchema = storePurchaseSchema.extend({ buyerId: z.string() });
export type SavedReceipt = z.infer<typeof savedReceiptSchema>;

/** The receipts that the server has not confirmed, of every account on this device. They survive a sign-out. */
export const storedReceipts: StoredValue<SavedReceipt[]> = {
  key: 'unconfirmed-receipts',
  schema: z.array(savedReceiptSchema),
  defaultValue: [],
};

/** The buyer of each checkout in progress. If the app is killed in the store's dialog, it still identifies who paid. */
const storedCheckouts: StoredValue<Partial<Record<ProductId, string>>> = {
  key: 'open-checkouts',
  schema: z.partialRecord(productIdSchema, z.string()),
  defaultValue: {},
};

export function getCheckoutBuyer(storage: VersionedStorage, productId: ProductId): string | undefined {
  return storage.get(storedCheckouts)[productId];
}

/** An undefined `buyerId` ends the checkout. Resolves to false when the device rejected the write. */
export function setCheckoutBuyer(storage: VersionedStorage, productId: ProductId, buyerId?: string): Promise<boolean> {
  return storage.set(storedCheckouts, { ...storage.get(storedCheckouts), [productId]: buyerId });
}

function listOtherReceipts(storage: VersionedStorage, { transactionId }: StorePurchase): SavedReceipt[] {
  return storage.get(storedReceipts).filter((receipt) => receipt.transactionId !== transactionId);
}

/** The store does not know Phin accounts, so the buyer is the one recorded on this device, or else `currentUserId`. */
function findBuyerId(storage: VersionedStorage, purchase: StorePurchase, currentUserId: string): string {
  const savedReceipt = storage.get(storedReceipts).find((receipt) => receipt.transactionId === purchase.transactionId);
  return savedReceipt?.buyerId ?? getCheckoutBuyer(storage, purchase.productId) ?? currentUserId;
}

/** Saves each purchase for its buyer, and then ends the checkouts of those products. */
export async function saveReceipts(
  storage: VersionedStorage,
  purchases: readonly StorePurchase[],
  currentUserId: string,
): Promise<SavedReceipt[]> {
  const receipts = purchases.map((purchase) => ({
    ...purchase,
    buyerId: findBuyerId(storage, purchase, currentUserId),
  }));
  for (const receipt of receipts) await storage.set(storedReceipts, [...listOtherReceipts(storage, receipt), receipt]);
  for (const { productId } of receipts) await setCheckoutBuyer(storage, productId, undefined);
  return receipts;
}

/** Compares the receipt itself, because a renewal saved in the meantime has the same `transactionId`. */
export async function removeReceipt(storage: VersionedStorage, { receipt }: StorePurchase): Promise<void> {
  const otherReceipts = storage.get(storedReceipts).filter((savedReceipt) => savedReceipt.receipt !== receipt);
  await storage.set(storedReceipts, otherReceipts);
}

/** Forgets a deleted account's claim to its unconfirmed purchases, so that Restore can give them to the next account. */
export async function releaseReceipts(storage: VersionedStorage, buyerId: string): Promise<void> {
  const otherReceipts = storage.get(storedReceipts).filter((receipt) => receipt.buyerId !== buyerId);
  await storage.set(storedReceipts, otherReceipts);
  for (const productId of PRODUCT_IDS) {
    if (getCheckoutBuyer(storage, productId) === buyerId) await setCheckoutBuyer(storage, productId, undefined);
  }
}
