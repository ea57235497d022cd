import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  blockAuthorRoute,
  flagReportRoute,
  getReportRoute,
  hideReportRoute,
  unblockAuthorRoute,
  unlockReportRoute,
  withdrawReportRoute,
  type Report,
} from '@phin/core';

import { renderScreen, stubRoute, stubRouteError, TEST_TOKEN, TEST_USER } from '../../testing';
import { createTestReport, TEST_REPORT_BODY } from '../../testing/reportFixtures';
import { stubWallet } from '../../testing/walletFixtures';
import { startSession, suspendSession } from '../account/sessionLifecycle';
import { ReportScreen } from './ReportScreen';

const UNLOCK_LABEL = 'Unlock · 10 Coffee';
const UNLOCKED_REPORT = createTestReport({ isUnlocked: true, body: TEST_REPORT_BODY });

async function renderReport(fields: Partial<Report> = {}, balance = 12) {
  const app = await renderScreen('Report', ReportScreen, {
    params: { reportId: 'report-1' },
    user: TEST_USER,
    stubs: [
      stubWallet({ balance }),
      stubRoute(getReportRoute, createTestReport(fields)),
      stubRoute(unlockReportRoute, UNLOCKED_REPORT),
    ],
  });
  await screen.findByText('FPT after earnings');
  return app;
}

async function pressButtons(...names: string[]) {
  for (const name of names) await userEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
}

describe('ReportScreen', () => {
  it('states the remaining balance before it charges', async () => {
    const { server } = await renderReport();

    await pressButtons(UNLOCK_LABEL);

    expect(await screen.findByText('2 Coffee')).toBeOnTheScreen();
    expect(server.getRequests(unlockReportRoute)).toEqual([]);
  });

  it('shows the body after a confirmed unlock', async () => {
    const { server } = await renderReport();
    server.addStubs(stubRoute(getReportRoute, UNLOCKED_REPORT));

    await pressButtons(UNLOCK_LABEL, 'Pay 10 Coffee');

    expect(await screen.findByText('Foreign selling')).toBeOnTheScreen();
  });

  it('shows the body when an unlock was charged but its response was an error', async () => {
    const { server } = await renderReport();
    server.addStubs(
      stubRouteError(unlockReportRoute, 'service_unavailable'),
      stubRoute(getReportRoute, UNLOCKED_REPORT),
    );

    await pressButtons(UNLOCK_LABEL, 'Pay 10 Coffee');

    expect(await screen.findByText('Foreign selling')).toBeOnTheScreen();
  });

  it('does not resume an unlock after a new sign-in', async () => {
    const { runtime } = await renderReport();
    await pressButtons(UNLOCK_LABEL);

    await act(() => suspendSession(runtime));
    await act(() => startSession(runtime, { user: TEST_USER, token: TEST_TOKEN }));
    await screen.findByText('FPT after earnings');

    expect(screen.queryByText('Pay 10 Coffee')).not.toBeOnTheScreen();
  });

  it('offers Coffee packs when the balance is less than the price', async () => {
    await renderReport({}, 9);

    await pressButtons(UNLOCK_LABEL);

    expect(await screen.findByText('This costs 10 Coffee, and you have 9.')).toBeOnTheScreen();
  });

  it('says that nothing was charged when the report was hidden before the unlock', async () => {
    const { server } = await renderReport();
    server.addStubs(stubRouteError(unlockReportRoute, 'not_found'), stubRouteError(getReportRoute, 'not_found'));

    await pressButtons(UNLOCK_LABEL, 'Pay 10 Coffee');

    expect(await screen.findByText(/You have not been charged/)).toBeOnTheScreen();
  });

  it('disables the unlock offline', async () => {
    const { setOnline } = await renderReport();

    await setOnline(false);

    expect(screen.getByRole('button', { name: /^Unlock/ })).toBeDisabled();
  });

  it.each([
    { label: 'Flag report', fields: {}, route: flagReportRoute, id: 'report-1' },
    { label: 'Block author', fields: {}, route: blockAuthorRoute, id: 'author-1' },
    { label: 'Unblock author', fields: { isAuthorBlocked: true }, route: unblockAuthorRoute, id: 'author-1' },
    { label: 'Withdraw report', fields: { isAuthor: true }, route: withdrawReportRoute, id: 'report-1' },
  ])('sends $label after a confirmation', async ({ label, fields, route, id }) => {
    const { server } = await renderReport(fields);
    server.addStubs(stubRoute(route, createTestReport()));

    await pressButtons('Options', label, label);

    await waitFor(() => expect(server.getRequests(route)).toMatchObject([{ params: { id } }]));
  });

  it('shows a moderator the flag count', async () => {
    await renderReport({ flagCount: 3, body: TEST_REPORT_BODY });

    expect(screen.getByText('3 flags')).toBeOnTheScreen();
  });

  it('lets a moderator hide the report', async () => {
    const { server } = await renderReport({ flagCount: 3, body: TEST_REPORT_BODY });
    server.addStubs(stubRoute(hideReportRoute, createTestReport()));

    await pressButtons('Hide report', 'Hide report');

    await waitFor(() => expect(server.getRequests(hideReportRoute)).toHaveLength(1));
  });

  it('does not offer Hide to a reader', async () => {
    await renderReport();

    await pressButtons('Options');

    expect(screen.queryByText('Hide report')).toBeNull();
  });
});
