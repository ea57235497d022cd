import { screen, userEvent } from '@testing-library/react-native';

import { getWalletRoute, listLedgerEntriesRoute, type LedgerEntry } from '@phin/core';

import { renderScreen, stubRoute, stubRouteError, TEST_USER, type RouteStub } from '../../testing';
import { createTestBilling, stubWallet } from '../../testing/walletFixtures';
import { WalletScreen } from './WalletScreen';

const ENTRY = { userId: TEST_USER.id, refId: null, symbol: null };
const ENTRIES: LedgerEntry[] = [
  { ...ENTRY, id: '3', reason: 'refund', delta: 5, balanceAfter: 50, createdAt: '2026-03-02T02:00:00Z' },
  { ...ENTRY, id: '2', reason: 'council', delta: -5, balanceAfter: 45, createdAt: '2026-03-01T17:00:00Z' },
  { ...ENTRY, id: '1', reason: 'purchase', delta: 50, balanceAfter: 50, createdAt: '2026-03-01T16:59:00Z' },
];

function renderWallet(stubs: RouteStub[], billing = createTestBilling()) {
  const ledgerStub = stubRoute(listLedgerEntriesRoute, { items: ENTRIES, nextCursor: null });
  return renderScreen('Wallet', WalletScreen, {
    user: TEST_USER,
    stubs: [ledgerStub, ...stubs],
    services: { billing },
  });
}

describe('WalletScreen', () => {
  it('shows the balance', async () => {
    await renderWallet([stubWallet({ balance: 1_250 })]);

    expect(await screen.findByText('1,250 Coffee')).toBeOnTheScreen();
  });

  it('groups the ledger by Vietnam day', async () => {
    await renderWallet([stubWallet()]);
    await screen.findByText('+50');

    const lines = screen.getAllByText(/^(Today|1 Mar 2026|[+-]\d+)$/).map((line) => line.children[0]);

    expect(lines).toEqual(['Today', '+5', '-5', '1 Mar 2026', '+50']);
  });

  it('shows a VIP the end of their term instead of the offer', async () => {
    await renderWallet([
      stubWallet({ entitlement: { vip: true, expiresAt: '2026-04-01T03:00:00Z', source: 'store' } }),
    ]);
    await screen.findByText('Restore purchases');

    expect(screen.getByText('Valid until 1 Apr 2026, 10:00')).toBeOnTheScreen();
    expect(screen.queryByText('Subscribe to VIP')).toBeNull();
  });

  it('says that purchases are not available when the store lists no products', async () => {
    await renderWallet([stubWallet()], createTestBilling({ listProducts: () => Promise.resolve([]) }));

    expect(await screen.findByText('Purchases are not available yet')).toBeOnTheScreen();
  });

  it('offers Manage subscription when the products fail to load', async () => {
    await renderWallet([stubWallet()], createTestBilling({ listProducts: () => Promise.reject(new Error('timeout')) }));

    expect(await screen.findByText('Manage subscription')).toBeOnTheScreen();
  });

  it.each(['Buy 50 Coffee for $1', 'Subscribe to VIP', 'Restore purchases'])('disables %j offline', async (name) => {
    const { setOnline } = await renderWallet([stubWallet()]);
    await screen.findByRole('button', { name });

    await setOnline(false);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it("opens the store's subscription settings", async () => {
    const manageSubscription = jest.fn().mockResolvedValue(undefined);
    await renderWallet([stubWallet()], createTestBilling({ manageSubscription }));

    await userEvent.press(await screen.findByText('Manage subscription'));

    expect(manageSubscription).toHaveBeenCalledTimes(1);
  });

  it('loads on retry after an error', async () => {
    const { server } = await renderWallet([stubRouteError(getWalletRoute, 'internal_error')]);
    server.addStubs(stubWallet({ balance: 7 }));

    await userEvent.press(await screen.findByText('Try again'));

    expect(await screen.findByText('7 Coffee')).toBeOnTheScreen();
  });

  it('invites a guest to sign in', async () => {
    await renderScreen('Wallet', WalletScreen);

    expect(screen.getByRole('button', { name: /sign in/i })).toBeOnTheScreen();
  });
});
