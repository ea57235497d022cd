import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { redeemReceiptRoute, unlockReportRoute } from '@phin/core';

import { renderComponent, stubRoute, stubRouteError, TEST_USER } from '../../testing';
import { createTestBilling, createTestWallet, stubWallet } from '../../testing/walletFixtures';
import { suspendSession } from '../account/sessionLifecycle';

async function receiveInsufficientBalance() {
  const app = await renderComponent(<></>, {
    user: TEST_USER,
    services: { billing: createTestBilling() },
    stubs: [
      stubWallet({ balance: 2 }),
      stubRouteError(unlockReportRoute, 'insufficient_balance'),
      stubRoute(redeemReceiptRoute, createTestWallet({ balance: 12 })),
    ],
  });
  await act(() => app.runtime.api.callRoute(unlockReportRoute, { params: { id: 'report-1' } }).catch(() => undefined));
  return app;
}

describe('PackSheet', () => {
  it('opens on any 402', async () => {
    await receiveInsufficientBalance();

    expect(await screen.findByText('You have 2 Coffee.')).toBeOnTheScreen();
  });

  it('closes when the session ends', async () => {
    const { runtime } = await receiveInsufficientBalance();
    await screen.findByText('Get Coffee');

    await act(() => suspendSession(runtime));

    await waitFor(() => expect(screen.queryByText('Get Coffee')).not.toBeOnTheScreen());
  });

  it('closes after a purchase', async () => {
    await receiveInsufficientBalance();

    await userEvent.press(await screen.findByLabelText('Buy 10 Coffee for $1'));

    await waitFor(() => expect(screen.queryByText('Get Coffee')).not.toBeOnTheScreen());
  });

  it('does not repeat the refused request after a purchase', async () => {
    const { server } = await receiveInsufficientBalance();

    await userEvent.press(await screen.findByLabelText('Buy 10 Coffee for $1'));
    await screen.findByText('10 Coffee added');

    expect(server.getRequests(unlockReportRoute)).toHaveLength(1);
  });
});
