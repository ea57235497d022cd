import { act, screen, userEvent } from '@testing-library/react-native';

import { listRunsRoute } from '@phin/core';

import { createUserQueryKey } from '../../api';
import { renderComponent, stubRoute, TEST_USER } from '../../testing';
import { TEST_SCAN } from '../../testing/runFixtures';
import { stubWallet } from '../../testing/walletFixtures';
import { BalanceButton } from './BalanceButton';

describe('BalanceButton', () => {
  it('opens the wallet', async () => {
    const { getCurrentRoute } = await renderComponent(<BalanceButton />, {
      user: TEST_USER,
      stubs: [stubWallet({ balance: 12 })],
    });

    await userEvent.press(await screen.findByRole('button', { name: 'Wallet & VIP, balance 12 Coffee' }));

    expect(getCurrentRoute().name).toBe('Wallet');
  });

  it('shows the refund of a run that fails after the user has left it', async () => {
    const run = { ...TEST_SCAN, trend: null, riskLevel: null };
    const { runtime, server } = await renderComponent(<BalanceButton />, {
      user: TEST_USER,
      stubs: [
        stubWallet({ balance: 4 }),
        stubRoute(listRunsRoute, { items: [{ ...run, status: 'pending' }], nextCursor: null }),
      ],
    });
    await screen.findByText('4');
    server.addStubs(
      stubWallet({ balance: 5 }),
      stubRoute(listRunsRoute, { items: [{ ...run, status: 'failed' }], nextCursor: null }),
    );

    await act(() => runtime.queryClient.refetchQueries({ queryKey: createUserQueryKey(TEST_USER.id, 'runs') }));

    expect(await screen.findByText('5')).toBeOnTheScreen();
  });

  it('prompts a guest to sign in', async () => {
    await renderComponent(<BalanceButton />);

    await userEvent.press(screen.getByRole('button', { name: 'Wallet & VIP' }));

    expect(await screen.findByText('Sign in to continue')).toBeOnTheScreen();
  });
});
