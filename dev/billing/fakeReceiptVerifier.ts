import type { ReceiptVerifier } from '@phin/server/adapters/billing/receiptVerifier';

import { parseFakeReceipt } from './fakeReceipt';

/** Accepts every well-formed FakeBilling receipt. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  verifyReceipt(receipt) {
    const fields = parseFakeReceipt(receipt);
    return Promise.resolve(fields && { ...fields, source: 'fake_billing' });
  },
};
