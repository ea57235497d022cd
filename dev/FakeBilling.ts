import { z } from 'zod';

import { storePurchaseSchema, type Billing, type StoreProduct, type StorePurchase } from '@phin/core';
import { createEmitter } from '@phin/mobile/src/runtime/emitter';
import type { KeyValueStorage } from '@phin/mobile/src/services';

import { createFakePurchase } from './billing/fakeReceipt';

const STORAGE_KEY = 'fake-billing:purchases';
const DELAY_MS = 5_000;

const PRODUCTS: StoreProduct[] = [
  { productId: 'coffee_10', displayPrice: '29.000 ₫' },
  { productId: 'coffee_50', displayPrice: '129.000 ₫' },
  { productId: 'coffee_120', displayPrice: '279.000 ₫' },
  { productId: 'vip', displayPrice: '99.000 ₫' },
];

/**
 * `delay` charges at once and resolves five seconds later, which leaves time to kill the app in between.
 * `unavailable` lists no products, as the release app does.
 */
export const BILLING_BEHAVIORS = ['succeed', 'cancel', 'fail', 'delay', 'unavailable'] as const;
export type BillingBehavior = (typeof BILLING_BEHAVIORS)[number];

export interface FakeBilling extends Billing {
  getBehavior(): BillingBehavior;
  setBehavior(behavior: BillingBehavior): void;
  /** Starts a new term of the VIP subscription, if there is one, and reports it as a store would. */
  renewSubscription(): Promise<void>;
}

export interface FakeBillingOptions {
  /** Stands for the store account: purchases survive a restart and a sign-out. */
  storage: Pick<KeyValueStorage, 'getItem' | 'setItem'>;
  getTime: () => number;
  /** Stands for the store's subscription page. */
  onManageSubscription?: () => void;
}

export function createFakeBilling({ storage, getTime, onManageSubscription }: FakeBillingOptions): FakeBilling {
  const entitlementChanges = createEmitter<StorePurchase>();
  let behavior: BillingBehavior = 'succeed';

  async function loadPurchases(): Promise<StorePurchase[]> {
    if (behavior === 'fail') throw new Error('FakeBilling behavior is "fail"');
    return z.array(storePurchaseSchema).parse(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]'));
  }

  async function savePurchase(purchase: StorePurchase): Promise<void> {
    const otherPurchases = (await loadPurchases()).filter((other) => other.transactionId !== purchase.transactionId);
    await storage.setItem(STORAGE_KEY, JSON.stringify([...otherPurchases, purchase]));
  }

  return {
    listProducts: () => Promise.resolve(behavior === 'unavailable' ? [] : PRODUCTS),
    async purchase(productId) {
      if (behavior === 'cancel') return { status: 'cancelled' };
      const transactionId = `${Date.now()}-${Math.random().toString(36).slice(2)}`;
      const purchase = createFakePurchase(productId, transactionId, getTime());
      await savePurchase(purchase);
      if (behavior === 'delay') await new Promise((resolve) => setTimeout(resolve, DELAY_MS));
      return { status: 'purchased', purchase };
    },
    restore: loadPurchases,
    manageSubscription() {
      onManageSubscription?.();
      return Promise.resolve();
    },
    onEntitlementChange: entitlementChanges.subscribe,
    getBehavior: () => behavior,
    setBehavior(nextBehavior) {
      behavior = nextBehavior;
    },
    async renewSubscription() {
      const subscription = (await loadPurchases()).filter((purchase) => purchase.productId === 'vip').pop();
      if (subscription === undefined) return;
      const renewal = createFakePurchase('vip', subscription.transactionId, getTime());
      await savePurchase(renewal);
      entitlementChanges.emit(renewal);
    },
  };
}
