import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { listReportsRoute, listRunsRoute, type RunSummary } from '@phin/core';

import { renderScreen, stubRoute, TEST_USER } from '../../testing';
import { TEST_COUNCIL, TEST_SCAN } from '../../testing/runFixtures';
import { stubWallet } from '../../testing/walletFixtures';
import { CouncilScreen } from './CouncilScreen';

const COUNCIL: RunSummary = { ...TEST_COUNCIL, trend: null, riskLevel: 'high' };
const SCAN: RunSummary = { ...TEST_SCAN, trend: 'down', riskLevel: null };

function stubRuns(items: RunSummary[]) {
  return stubRoute(listRunsRoute, { items, nextCursor: null });
}

function renderTab(runs: RunSummary[]) {
  return renderScreen('Council', CouncilScreen, {
    user: TEST_USER,
    stubs: [stubRuns(runs), stubWallet({ balance: 0 })],
  });
}

describe('CouncilScreen', () => {
  it('introduces the roles to a user without runs', async () => {
    await renderTab([]);

    expect(await screen.findByText('Contrarian')).toBeOnTheScreen();
  });

  it('asks a guest to sign in for a new session', async () => {
    await renderScreen('Council', CouncilScreen);

    await userEvent.press(screen.getByRole('button', { name: /New session/ }));

    expect(await screen.findByText('Sign in to continue')).toBeOnTheScreen();
  });

  it.each([
    ['High risk', { name: 'CouncilSession', params: { runId: COUNCIL.id } }],
    ['Downtrend', { name: 'QuickScan', params: { runId: SCAN.id } }],
  ])('opens the past run labelled "%s"', async (label, expectedRoute) => {
    const { getCurrentRoute } = await renderTab([COUNCIL, SCAN]);

    await userEvent.press(await screen.findByText(label));

    expect(getCurrentRoute()).toEqual(expectedRoute);
  });

  it('shows the refunded balance when a pending run fails', async () => {
    const { server } = await renderTab([{ ...COUNCIL, status: 'pending', riskLevel: null }]);
    await screen.findByText('Running');

    server.addStubs(stubRuns([{ ...COUNCIL, status: 'failed', riskLevel: null }]), stubWallet({ balance: 5 }));

    expect(await screen.findByLabelText(/balance 5 Coffee/)).toBeOnTheScreen();
  });

  it('loads the reports on the Community sub-tab', async () => {
    const { server } = await renderTab([]);
    server.addStubs(stubRoute(listReportsRoute, { items: [], nextCursor: null }));

    await userEvent.press(screen.getByRole('tab', { name: 'Community' }));

    await waitFor(() => expect(server.getRequests(listReportsRoute)).toHaveLength(1));
  });
});
