import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createMemoryStorage } from '@phin/mobile/src/testing/memoryStorage';

import { fakeReceiptVerifier } from './billing/fakeReceiptVerifier';
import { createFakeBilling, type BillingBehavior } from './FakeBilling';

function createStore(behavior: BillingBehavior) {
  const options = { storage: createMemoryStorage(), getTime: () => Date.parse('2026-03-02T03:00:00Z') };
  const billing = createFakeBilling(options);
  billing.setBehavior(behavior);
  return { billing, options };
}

describe('FakeBilling', () => {
  it('issues a VIP receipt that its verifier reads as a 30-day term', async () => {
    const { billing } = createStore('succeed');

    await billing.purchase('vip');

    const [purchase] = await billing.restore();
    expect(await fakeReceiptVerifier.verifyReceipt(purchase!.receipt)).toMatchObject({
      productId: 'vip',
      expiresAt: Date.parse('2026-04-01T03:00:00Z'),
    });
  });

  it('charges nothing for a cancelled purchase', async () => {
    const { billing } = createStore('cancel');

    expect(await billing.purchase('coffee_10')).toEqual({ status: 'cancelled' });
    expect(await billing.restore()).toEqual([]);
  });

  it('rejects a failed purchase', async () => {
    await expect(createStore('fail').billing.purchase('coffee_10')).rejects.toThrow('behavior is "fail"');
  });

  it('restores a delayed purchase in an app that restarted before the answer', async () => {
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    const { billing, options } = createStore('delay');

    void billing.purchase('coffee_50');
    await vi.advanceTimersByTimeAsync(1_000);

    expect(await createFakeBilling(options).restore()).toMatchObject([{ productId: 'coffee_50' }]);
  });

  it("reports a renewal under the subscription's transactionId", async () => {
    const { billing } = createStore('succeed');
    const listener = vi.fn();
    billing.onEntitlementChange(listener);
    await billing.purchase('vip');
    const [subscription] = await billing.restore();

    await billing.renewSubscription();

    expect(listener.mock.calls).toMatchObject([[{ productId: 'vip', transactionId: subscription!.transactionId }]]);
  });
});
