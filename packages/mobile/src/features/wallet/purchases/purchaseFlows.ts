import { redeemReceiptRoute, type ProductId, type StorePurchase } from '@phin/core';

import { getErrorCode } from '../../../api';
import type { AppRuntime } from '../../../runtime';
import { getUserId } from '../../account/session';
import { createWalletQueryKey } from '../useWallet';
import {
  getCheckoutBuyer,
  removeReceipt,
  saveReceipts,
  setCheckoutBuyer,
  storedReceipts,
  type SavedReceipt,
} from './receiptStorage';

/** From the outcome that the user most needs to hear about to the least. */
const RECEIPT_OUTCOMES = ['unconfirmed', 'confirmed', 'otherAccount'] as const;

/** Null when there was no receipt. */
export type ReceiptOutcome = (typeof RECEIPT_OUTCOMES)[number] | null;

/** Sends a receipt as its buyer only. It stays on the device until the server has credited it to some account. */
async function submitReceipt(runtime: AppRuntime, savedReceipt: SavedReceipt): Promise<ReceiptOutcome> {
  const { api, queryClient, storage } = runtime;
  const { buyerId, productId, receipt } = savedReceipt;
  if (getUserId(runtime) !== buyerId) return 'otherAccount';
  try {
    const wallet = await api.callRoute(redeemReceiptRoute, { body: { productId, receipt } });
    queryClient.setQueryData(createWalletQueryKey(buyerId), wallet);
    await removeReceipt(storage, savedReceipt);
    return 'confirmed';
  } catch (error) {
    if (getErrorCode(error) !== 'receipt_already_used') return 'unconfirmed';
    await removeReceipt(storage, savedReceipt);
    return 'otherAccount';
  }
}

async function submitReceipts(runtime: AppRuntime, receipts: readonly SavedReceipt[]): Promise<ReceiptOutcome> {
  const outcomes = new Set<ReceiptOutcome>();
  for (const receipt of receipts) outcomes.add(await submitReceipt(runtime, receipt));
  if (outcomes.has('confirmed')) {
    void runtime.queryClient.invalidateQueries({ queryKey: createWalletQueryKey(getUserId(runtime)) });
  }
  return RECEIPT_OUTCOMES.find((outcome) => outcomes.has(outcome)) ?? null;
}

export function submitSavedReceipts(runtime: AppRuntime): Promise<ReceiptOutcome> {
  return submitReceipts(runtime, runtime.storage.get(storedReceipts));
}

/** Saves the receipts before sending them, so that neither a failed request nor a killed app loses one. */
export async function redeemPurchases(
  runtime: AppRuntime,
  userId: string,
  purchases: readonly StorePurchase[],
): Promise<ReceiptOutcome> {
  return submitReceipts(runtime, await saveReceipts(runtime.storage, purchases, userId));
}

/** Saves what an interrupted checkout paid for under its own buyer, whom the next checkout would overwrite. */
async function settleInterruptedCheckout({ services, storage }: AppRuntime, productId: ProductId): Promise<void> {
  const buyerId = getCheckoutBuyer(storage, productId);
  if (buyerId === undefined) return;
  const purchases = (await services.billing.restore()).filter((purchase) => purchase.productId === productId);
  await saveReceipts(storage, purchases, buyerId);
}

/** Rejects when the store fails. A device that cannot write is not charged, since it could not keep the receipt. */
export async function buyProduct(runtime: AppRuntime, userId: string, productId: ProductId): Promise<ReceiptOutcome> {
  const { services, storage } = runtime;
  await settleInterruptedCheckout(runtime, productId);
  try {
    const isCheckoutSaved = await setCheckoutBuyer(storage, productId, userId);
    if (!isCheckoutSaved) return null;
    const result = await services.billing.purchase(productId);
    return result.status === 'cancelled' ? null : await redeemPurchases(runtime, userId, [result.purchase]);
  } finally {
    await setCheckoutBuyer(storage, productId, undefined);
  }
}
