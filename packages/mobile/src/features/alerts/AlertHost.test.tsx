import { act, screen, waitFor } from '@testing-library/react-native';

import { acknowledgeAlertRoute, listAlertsRoute, type PriceAlert } from '@phin/core';

import { createEmitter } from '../../runtime';
import type { AlertNotification, PushPermission } from '../../services';
import { renderComponent, stubRoute, TEST_USER, TestWebSocket } from '../../testing';
import { ACTIVE_TEST_ALERT, createTestPush, FIRED_TEST_ALERT } from '../../testing/alertFixtures';
import { refreshAlerts } from './useAlerts';

const NOTIFICATION = {
  id: 'alert-1',
  symbol: 'FPT',
  title: 'FPT has risen to 105,000',
  body: 'The price was 105,100 on 2 Mar 2026, 10:00 (Vietnam time).',
};

async function launchApp(alerts: PriceAlert[], permission: PushPermission = 'granted') {
  const showAlert = jest.fn().mockResolvedValue(undefined);
  const taps = createEmitter<AlertNotification>();
  const app = await renderComponent(<></>, {
    user: TEST_USER,
    services: { push: createTestPush(permission, { showAlert, onAlert: taps.subscribe }) },
    stubs: [stubRoute(listAlertsRoute, { alerts }), stubRoute(acknowledgeAlertRoute, undefined)],
  });
  return { ...app, showAlert, taps };
}

describe('AlertHost', () => {
  it('notifies at launch of the unacknowledged fired alerts only', async () => {
    const { showAlert } = await launchApp([
      { ...ACTIVE_TEST_ALERT, id: 'active' },
      { ...FIRED_TEST_ALERT, id: 'acknowledged', isAcknowledged: true },
      FIRED_TEST_ALERT,
    ]);

    await waitFor(() => expect(showAlert.mock.calls).toEqual([[NOTIFICATION]]));
  });

  it('notifies when the stream reports an alert', async () => {
    const { server, showAlert } = await launchApp([ACTIVE_TEST_ALERT]);
    server.addStubs(stubRoute(listAlertsRoute, { alerts: [FIRED_TEST_ALERT] }));

    act(() => TestWebSocket.getLatest().receiveMessage({ type: 'alert', alert: FIRED_TEST_ALERT }));

    await waitFor(() => expect(showAlert.mock.calls).toEqual([[NOTIFICATION]]));
  });

  it('repeats a lost acknowledgement without notifying again', async () => {
    const { runtime, server, showAlert } = await launchApp([FIRED_TEST_ALERT]);
    await waitFor(() => expect(server.getRequests(acknowledgeAlertRoute)).toHaveLength(1));

    await act(() => refreshAlerts(runtime));
    await waitFor(() => expect(server.getRequests(acknowledgeAlertRoute)).toHaveLength(2));

    expect(showAlert).toHaveBeenCalledTimes(1);
  });

  it('shows the alert inside the app when notifications are denied', async () => {
    await launchApp([FIRED_TEST_ALERT], 'denied');

    expect(await screen.findByText('FPT has risen to 105,000')).toBeOnTheScreen();
  });

  it('counts the alerts that fired together when notifications are denied', async () => {
    await launchApp([FIRED_TEST_ALERT, { ...FIRED_TEST_ALERT, id: 'alert-2', symbol: 'VCB' }], 'denied');

    expect(await screen.findByText('2 price alerts were triggered')).toBeOnTheScreen();
  });

  it('opens the asset when a notification is tapped', async () => {
    const { taps, getCurrentRoute } = await launchApp([]);

    act(() => taps.emit(NOTIFICATION));

    expect(getCurrentRoute()).toEqual({ name: 'AssetProfile', params: { symbol: 'FPT' } });
  });
});
