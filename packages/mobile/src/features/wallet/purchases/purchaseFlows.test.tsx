import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { listLedgerEntriesRoute, redeemReceiptRoute, type Billing, type StorePurchase, type User } from '@phin/core';

import { createEmitter } from '../../../runtime';
import {
  createMemoryStorage,
  renderScreen,
  stubRoute,
  stubRouteError,
  TEST_USER,
  type MemoryStorage,
  type RouteStub,
} from '../../../testing';
import { createTestBilling, createTestPurchase, createTestWallet, stubWallet } from '../../../testing/walletFixtures';
import { WalletScreen } from '../WalletScreen';
import { storedReceipts } from './receiptStorage';

const PACK = createTestPurchase('coffee_50');
const PACK_LABEL = 'Buy 50 Coffee for $1';
const OTHER_USER = { ...TEST_USER, id: '00000000-0000-4000-8000-000000000002' };
const SERVER_OUTAGE = stubRouteError(redeemReceiptRoute, 'service_unavailable');

interface LaunchOptions {
  billing?: Partial<Billing>;
  storage?: MemoryStorage;
  user?: User;
  redeemStub?: RouteStub;
}

async function launchApp({
  billing,
  storage = createMemoryStorage(),
  user = TEST_USER,
  redeemStub,
}: LaunchOptions = {}) {
  const app = await renderScreen('Wallet', WalletScreen, {
    user,
    services: { storage, billing: createTestBilling({ restore: () => Promise.resolve([PACK]), ...billing }) },
    stubs: [
      stubWallet({ userId: user.id }),
      stubRoute(listLedgerEntriesRoute, { items: [], nextCursor: null }),
      redeemStub ?? stubRoute(redeemReceiptRoute, createTestWallet({ userId: user.id, balance: 50 })),
    ],
  });
  await screen.findByLabelText(PACK_LABEL);
  const getSentReceipts = () => app.server.getRequests(redeemReceiptRoute).map(({ body }) => body.receipt);
  return { ...app, storage, getSentReceipts };
}

/** Pays for the pack, and returns the device's storage as the killed app leaves it. */
async function killAppBeforeVerification() {
  const { storage } = await launchApp({ redeemStub: SERVER_OUTAGE });
  await userEvent.press(screen.getByLabelText(PACK_LABEL));
  await screen.findByText(/waiting for confirmation/);
  screen.unmount();
  return storage;
}

async function killAppInStoreDialog() {
  const purchase = jest.fn(() => new Promise<never>(() => undefined));
  const { storage } = await launchApp({ billing: { purchase } });
  await userEvent.press(screen.getByLabelText(PACK_LABEL));
  await waitFor(() => expect(purchase).toHaveBeenCalled());
  screen.unmount();
  return storage;
}

describe('buying a pack', () => {
  it('forgets the receipt once the server has confirmed it', async () => {
    const { runtime, getSentReceipts } = await launchApp();

    await userEvent.press(screen.getByLabelText(PACK_LABEL));
    await screen.findByText('50 Coffee added');

    expect([getSentReceipts(), runtime.storage.get(storedReceipts)]).toEqual([[PACK.receipt], []]);
  });

  it('starts one purchase for a double tap', async () => {
    const { getSentReceipts } = await launchApp();

    fireEvent.press(screen.getByLabelText(PACK_LABEL));
    fireEvent.press(screen.getByLabelText(PACK_LABEL));
    await screen.findByText('50 Coffee added');

    expect(getSentReceipts()).toEqual([PACK.receipt]);
  });

  it('reports a store failure', async () => {
    await launchApp({ billing: { purchase: () => Promise.reject(new Error('declined')) } });

    await userEvent.press(screen.getByLabelText(PACK_LABEL));

    expect(await screen.findByText(/The payment did not go through/)).toBeOnTheScreen();
  });

  it('does not charge a device whose storage rejects writes', async () => {
    const purchase = jest.fn();
    const { storage } = await launchApp({ billing: { purchase } });
    storage.isFull = true;

    await userEvent.press(screen.getByLabelText(PACK_LABEL));
    await screen.findByText(/Could not save/);

    expect(purchase).not.toHaveBeenCalled();
  });

  it('resends an unconfirmed receipt when the connection returns', async () => {
    const { server, setOnline } = await launchApp({ redeemStub: SERVER_OUTAGE });
    await userEvent.press(screen.getByLabelText(PACK_LABEL));
    await screen.findByText(/waiting for confirmation/);
    await setOnline(false);
    server.addStubs(stubRoute(redeemReceiptRoute, createTestWallet()));

    await setOnline(true);

    await waitFor(() => expect(screen.queryByText(/waiting for confirmation/)).toBeNull());
  });

  it('resends an unconfirmed receipt at the next launch', async () => {
    const storage = await killAppBeforeVerification();

    const { getSentReceipts } = await launchApp({ storage });

    await waitFor(() => expect(getSentReceipts()).toEqual([PACK.receipt]));
  });
});

describe('Restore purchases', () => {
  it('keeps an interrupted purchase for its buyer when another account buys the same pack', async () => {
    const otherPack = { ...PACK, transactionId: 'other', receipt: 'other' };
    const restore = jest.fn().mockResolvedValueOnce([PACK]).mockResolvedValue([PACK, otherPack]);
    const purchaseOtherPack = () => Promise.resolve({ status: 'purchased' as const, purchase: otherPack });
    const app = await launchApp({
      storage: await killAppInStoreDialog(),
      user: OTHER_USER,
      billing: { purchase: purchaseOtherPack, restore },
    });

    await userEvent.press(screen.getByLabelText(PACK_LABEL));
    await waitFor(() => expect(app.getSentReceipts()).toEqual(['other']));

    expect(app.runtime.storage.get(storedReceipts)).toContainEqual({ ...PACK, buyerId: TEST_USER.id });
  });

  it("sends a pack that was paid for when the app was killed in the store's dialog", async () => {
    const { getSentReceipts } = await launchApp({ storage: await killAppInStoreDialog() });

    await userEvent.press(screen.getByText('Restore purchases'));
    await screen.findByText('Your purchases are restored');

    expect(getSentReceipts()).toEqual([PACK.receipt]);
  });

  it.each([
    ['before verification', killAppBeforeVerification],
    ["in the store's dialog", killAppInStoreDialog],
  ])('never sends a pack interrupted %s as another account', async (_name, interruptPurchase) => {
    const { runtime, getSentReceipts } = await launchApp({ storage: await interruptPurchase(), user: OTHER_USER });

    await userEvent.press(screen.getByText('Restore purchases'));
    await screen.findByText('These purchases belong to another Phin account.');

    expect([getSentReceipts(), runtime.storage.get(storedReceipts)]).toEqual([
      [],
      [{ ...PACK, buyerId: TEST_USER.id }],
    ]);
  });
});

describe('a renewal', () => {
  it('is sent when the store reports it', async () => {
    const renewals = createEmitter<StorePurchase>();
    const { getSentReceipts } = await launchApp({ billing: { onEntitlementChange: renewals.subscribe } });

    act(() => renewals.emit(createTestPurchase('vip')));

    await waitFor(() => expect(getSentReceipts()).toEqual(['receipt-vip']));
  });
});
