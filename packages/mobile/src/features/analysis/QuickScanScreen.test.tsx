import { screen, userEvent } from '@testing-library/react-native';

import { createRunRoute, DISCLAIMER, getRunRoute, type QuickScanRun } from '@phin/core';

import { renderScreen, stubRoute, stubRouteError, TEST_USER, type RouteStub } from '../../testing';
import { TEST_SCAN, TEST_SCAN_RESULT } from '../../testing/runFixtures';
import { stubWallet } from '../../testing/walletFixtures';
import { QuickScanScreen } from './QuickScanScreen';

const PENDING_SCAN: QuickScanRun = { ...TEST_SCAN, status: 'pending', result: null };
const FAILED_SCAN: QuickScanRun = { ...TEST_SCAN, status: 'failed', failureReason: 'timeout', result: null };

function renderScan(...stubs: RouteStub[]) {
  return renderScreen('QuickScan', QuickScanScreen, {
    params: { runId: TEST_SCAN.id },
    user: TEST_USER,
    stubs: [stubWallet(), ...stubs],
  });
}

describe('QuickScanScreen', () => {
  it('shows the trend, RSI, MA position, levels, summary and disclaimer', async () => {
    await renderScan(stubRoute(getRunRoute, TEST_SCAN));

    expect(await screen.findByText('Uptrend')).toBeOnTheScreen();
    expect(screen.getByText('58.30')).toBeOnTheScreen();
    expect(screen.getByText('Above MA50')).toBeOnTheScreen();
    expect(screen.getByText('Below MA200')).toBeOnTheScreen();
    expect(screen.getByLabelText('Price chart, support 24,900, resistance 27,000')).toBeOnTheScreen();
    expect(screen.getByText(TEST_SCAN_RESULT.summary)).toBeOnTheScreen();
    expect(screen.getByText(DISCLAIMER.en)).toBeOnTheScreen();
  });

  it.each([
    [29.9, 'Oversold'],
    [70, 'Neutral'],
    [70.1, 'Overbought'],
  ])('labels an RSI of %d as %s', async (rsi, expectedLabel) => {
    await renderScan(stubRoute(getRunRoute, { ...TEST_SCAN, result: { ...TEST_SCAN_RESULT, rsi } }));

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it('polls a pending scan until its result arrives', async () => {
    const { server } = await renderScan(stubRoute(getRunRoute, PENDING_SCAN));
    await screen.findByText('Reading the trend and price levels…');

    server.addStubs(stubRoute(getRunRoute, TEST_SCAN));

    expect(await screen.findByText('Uptrend')).toBeOnTheScreen();
  });

  it.each([
    [1, /1 Coffee has been refunded/],
    [0, /Your free scan has been given back/],
  ])('states the refund of a failed scan that cost %i', async (cost, expectedMessage) => {
    await renderScan(stubRoute(getRunRoute, { ...FAILED_SCAN, cost }));

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('shows the new run after a failed scan is tried again', async () => {
    await renderScan(stubRoute(getRunRoute, FAILED_SCAN), stubRoute(createRunRoute, TEST_SCAN));

    await userEvent.press(await screen.findByRole('button', { name: 'Try again · 1 Coffee' }));

    expect(await screen.findByText('Uptrend')).toBeOnTheScreen();
  });

  it('loads the run again after an error', async () => {
    const { server } = await renderScan(stubRouteError(getRunRoute, 'internal_error'));
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    server.addStubs(stubRoute(getRunRoute, TEST_SCAN));

    await userEvent.press(retryButton);

    expect(await screen.findByText('Uptrend')).toBeOnTheScreen();
  });
});
