import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createRunRoute } from '@phin/core';

import {
  createMemoryStorage,
  renderComponent,
  stubRoute,
  stubRouteError,
  TEST_TOKEN,
  TEST_USER,
  type RouteStub,
} from '../../testing';
import { TEST_SCAN } from '../../testing/runFixtures';
import { stubWallet } from '../../testing/walletFixtures';
import { startSession } from '../account/sessionLifecycle';
import { AnalysisButtons } from './AnalysisButtons';

const VIP_PRICING = { costs: { quick_scan: 0, council: 4 }, freeScansLeft: 2 };

function renderButtons(...stubs: RouteStub[]) {
  return renderComponent(<AnalysisButtons symbol="HPG" />, {
    user: TEST_USER,
    stubs: [stubWallet(), stubRoute(createRunRoute, TEST_SCAN), ...stubs],
  });
}

async function pressScan(name = /Quick Scan/) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

describe('AnalysisButtons', () => {
  it("shows a VIP's costs and the free scans left", async () => {
    await renderButtons(stubWallet(VIP_PRICING));

    expect(await screen.findByText('Free · 2 left today')).toBeOnTheScreen();
    expect(screen.getByText('4 Coffee')).toBeOnTheScreen();
  });

  it('starts a scan at the displayed cost', async () => {
    const { server } = await renderButtons(stubWallet(VIP_PRICING));

    await pressScan(/Free/);

    const expectedBody = { symbol: 'HPG', kind: 'quick_scan', expectedCost: 0 };
    await waitFor(() => expect(server.getRequests(createRunRoute)).toMatchObject([{ body: expectedBody }]));
  });

  it('opens the scan that it started', async () => {
    const { getCurrentRoute } = await renderButtons();

    await pressScan();

    await waitFor(() => expect(getCurrentRoute().name).toBe('QuickScan'));
  });

  it('ignores a press that arrives while the result is opening', async () => {
    const { server, getCurrentRoute } = await renderButtons();
    const scanButton = screen.getByRole('button', { name: /Quick Scan/ });
    await userEvent.press(scanButton);
    await waitFor(() => expect(getCurrentRoute().name).toBe('QuickScan'));

    await userEvent.press(scanButton);

    expect(server.getRequests(createRunRoute)).toHaveLength(1);
  });

  it('opens the Council form without starting a run', async () => {
    const { server, getCurrentRoute } = await renderButtons();

    await userEvent.press(screen.getByRole('button', { name: /AI Council/ }));

    expect(getCurrentRoute()).toEqual({ name: 'NewCouncil', params: { symbol: 'HPG' } });
    expect(server.getRequests(createRunRoute)).toEqual([]);
  });

  it('does not resume the scan of a guest after the sign-in', async () => {
    const { server, runtime } = await renderComponent(<AnalysisButtons symbol="HPG" />, {
      stubs: [stubWallet(VIP_PRICING)],
    });
    await pressScan();
    await screen.findByText('Sign in to continue');

    await act(() => startSession(runtime, { user: TEST_USER, token: TEST_TOKEN }));

    await screen.findByText('4 Coffee', { includeHiddenElements: true });
    expect(server.getRequests(createRunRoute)).toEqual([]);
  });

  it('disables both buttons offline', async () => {
    const { setOnline } = await renderButtons();

    await setOnline(false);

    expect(screen.getByRole('button', { name: /Quick Scan/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: /AI Council/ })).toBeDisabled();
  });

  it('opens the Coffee packs with the shortfall after a 402', async () => {
    await renderButtons(stubWallet({ balance: 0 }), stubRouteError(createRunRoute, 'insufficient_balance'));

    await pressScan();

    expect(await screen.findByText('This costs 1 Coffee, and you have 0.')).toBeOnTheScreen();
  });

  it('shows the new cost after a 409 without repeating the request', async () => {
    const { server } = await renderButtons(stubWallet(VIP_PRICING), stubRouteError(createRunRoute, 'cost_changed'));
    await screen.findByText('4 Coffee');
    server.addStubs(stubWallet());

    await pressScan();

    expect(await screen.findByText('1 Coffee')).toBeOnTheScreen();
    expect(screen.getByText(/The cost has changed/)).toBeOnTheScreen();
    expect(server.getRequests(createRunRoute)).toHaveLength(1);
  });

  it('repeats the run id when the outcome of the first request is unknown', async () => {
    const { server } = await renderButtons(stubRouteError(createRunRoute, 'service_unavailable'));

    await pressScan();
    await screen.findByText(/The service is unavailable/);
    await pressScan();

    await waitFor(() => expect(server.getRequests(createRunRoute)).toHaveLength(2));
    const [firstRequest, secondRequest] = server.getRequests(createRunRoute);
    expect(secondRequest).toEqual(firstRequest);
  });

  it('sends no request when the run id cannot be saved', async () => {
    const storage = createMemoryStorage();
    const { server } = await renderComponent(<AnalysisButtons symbol="HPG" />, {
      user: TEST_USER,
      services: { storage },
    });
    storage.isFull = true;

    await pressScan();

    expect(await screen.findByText(/Could not save to this phone/)).toBeOnTheScreen();
    expect(server.getRequests(createRunRoute)).toEqual([]);
  });
});
