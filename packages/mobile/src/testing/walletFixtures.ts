import {
  getWalletRoute,
  PRODUCT_IDS,
  STANDARD_RUN_COSTS,
  type Billing,
  type ProductId,
  type StorePurchase,
  type Wallet,
} from '@phin/core';

import { stubRoute, type RouteStub } from './routeStubs';
import { createTestServices } from './testServices';
import { TEST_USER } from './testUser';

export function createTestWallet(fields: Partial<Wallet> = {}): Wallet {
  return {
    userId: TEST_USER.id,
    balance: 0,
    updatedAt: null,
    entitlement: { vip: false, expiresAt: null, source: null },
    costs: STANDARD_RUN_COSTS,
    freeScansLeft: 0,
    ...fields,
  };
}

export function stubWallet(fields: Partial<Wallet> = {}): RouteStub {
  return stubRoute(getWalletRoute, createTestWallet(fields));
}

export function createTestPurchase(productId: ProductId): StorePurchase {
  return { productId, transactionId: `transaction-${productId}`, receipt: `receipt-${productId}` };
}

/** A store that sells every product for $1 and completes every purchase. */
export function createTestBilling(overrides: Partial<Billing> = {}): Billing {
  return {
    ...createTestServices().billing,
    listProducts: () => Promise.resolve(PRODUCT_IDS.map((productId) => ({ productId, displayPrice: '$1' }))),
    purchase: (productId) => Promise.resolve({ status: 'purchased', purchase: createTestPurchase(productId) }),
    ...overrides,
  };
}
