import { screen, userEvent } from '@testing-library/react-native';

import { createAlertRoute, deleteAlertRoute, listAlertsRoute, type PriceAlert } from '@phin/core';

import { renderScreen, stubRoute, TEST_USER } from '../../testing';
import { ACTIVE_TEST_ALERT, FIRED_TEST_ALERT } from '../../testing/alertFixtures';
import { AlertsScreen } from './AlertsScreen';

function renderAlerts(alerts: PriceAlert[]) {
  const stubs = [
    stubRoute(listAlertsRoute, { alerts }),
    stubRoute(deleteAlertRoute, undefined),
    stubRoute(createAlertRoute, ACTIVE_TEST_ALERT),
  ];
  return renderScreen('Alerts', AlertsScreen, { user: TEST_USER, stubs });
}

describe('AlertsScreen', () => {
  it.each([
    { alerts: [], expectedText: 'No alerts yet' },
    { alerts: [ACTIVE_TEST_ALERT], expectedText: 'Now 102,000' },
    { alerts: [FIRED_TEST_ALERT], expectedText: 'Reached 105,100 at 10:00' },
  ])('shows "$expectedText"', async ({ alerts, expectedText }) => {
    await renderAlerts(alerts);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('creates a deleted alert again on Undo', async () => {
    const { server } = await renderAlerts([ACTIVE_TEST_ALERT]);
    await userEvent.press(await screen.findByLabelText('Delete the FPT alert: Rises to 105,000'));

    await userEvent.press(await screen.findByText('Undo'));

    expect(server.getRequests(createAlertRoute)).toMatchObject([
      { body: { symbol: 'FPT', op: 'above', price: 105_000 } },
    ]);
  });
});
