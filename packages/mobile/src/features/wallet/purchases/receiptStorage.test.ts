import { describe, expect, it } from 'vitest';

import { loadVersionedStorage } from '../../../storage/versionedStorage';
import { createMemoryStorage } from '../../../testing/memoryStorage';
import { releaseReceipts, removeReceipt, saveReceipts, setCheckoutBuyer, storedReceipts } from './receiptStorage';

const PACK = { productId: 'coffee_50', transactionId: 'pack', receipt: 'pack-receipt' } as const;
const SUBSCRIPTION = { productId: 'vip', transactionId: 'subscription', receipt: 'vip-receipt' } as const;

describe('removeReceipt', () => {
  it('keeps a renewal that was saved while the previous receipt was being sent', async () => {
    const storage = await loadVersionedStorage(createMemoryStorage());
    await saveReceipts(storage, [SUBSCRIPTION], 'buyer');
    await saveReceipts(storage, [{ ...SUBSCRIPTION, receipt: 'renewal-receipt' }], 'buyer');

    await removeReceipt(storage, SUBSCRIPTION);

    expect(storage.get(storedReceipts)).toMatchObject([{ receipt: 'renewal-receipt' }]);
  });
});

describe('releaseReceipts', () => {
  it.each([
    { deletedUserId: 'buyer', expectedBuyerId: 'next-user' },
    { deletedUserId: 'other-user', expectedBuyerId: 'buyer' },
  ])('of $deletedUserId leaves restored purchases to $expectedBuyerId', async ({ deletedUserId, expectedBuyerId }) => {
    const storage = await loadVersionedStorage(createMemoryStorage());
    await saveReceipts(storage, [PACK], 'buyer');
    await setCheckoutBuyer(storage, 'vip', 'buyer');

    await releaseReceipts(storage, deletedUserId);

    const receipts = await saveReceipts(storage, [PACK, SUBSCRIPTION], 'next-user');
    expect(receipts.map((receipt) => receipt.buyerId)).toEqual([expectedBuyerId, expectedBuyerId]);
  });
});
