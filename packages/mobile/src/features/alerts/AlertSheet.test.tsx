import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createAlertRoute } from '@phin/core';

import { renderComponent, stubRoute, stubRouteError, TEST_USER } from '../../testing';
import { ACTIVE_TEST_ALERT, createTestPush } from '../../testing/alertFixtures';
import { Button } from '../../ui';
import { useOpenAlertSheet } from './useOpenAlertSheet';

function OpenButton({ price }: { price?: number }) {
  const openAlertSheet = useOpenAlertSheet();
  return <Button label="Open" onPress={() => openAlertSheet({ symbol: 'FPT', price })} />;
}

/** FPT is at 102,000. */
async function openSheet(price?: number, push = createTestPush('granted')) {
  const stubs = [stubRoute(createAlertRoute, ACTIVE_TEST_ALERT)];
  const app = await renderComponent(<OpenButton price={price} />, { user: TEST_USER, stubs, services: { push } });
  await userEvent.press(screen.getByText('Open'));
  return app;
}

async function submitPrice(text: string) {
  fireEvent.changeText(screen.getByLabelText('Target price'), text);
  await userEvent.press(screen.getByText('Create alert'));
}

describe('AlertSheet', () => {
  it.each([
    { text: '105,000', expectedBody: { symbol: 'FPT', op: 'above', price: 105_000 } },
    { text: '98000', expectedBody: { symbol: 'FPT', op: 'below', price: 98_000 } },
  ])('creates an alert $expectedBody.op $text', async ({ text, expectedBody }) => {
    const { server } = await openSheet();

    await submitPrice(text);
    await screen.findByText('Price alert created');

    expect(server.getRequests(createAlertRoute)).toMatchObject([{ body: expectedBody }]);
  });

  it('closes on a 401, so that it does not cover the sign-in screen', async () => {
    const { server } = await openSheet();
    server.addStubs(stubRouteError(createAlertRoute, 'unauthorized'));

    await submitPrice('105000');

    await waitFor(() => expect(screen.queryByText('FPT price alert')).not.toBeOnTheScreen());
  });

  it('rounds an initial price to the tick', async () => {
    await openSheet(103_456.7);

    expect(screen.getByLabelText('Target price')).toHaveDisplayValue('103,500');
  });

  it('fills the price from a preset', async () => {
    await openSheet();

    await userEvent.press(screen.getByText('-5%'));

    expect(screen.getByLabelText('Target price')).toHaveDisplayValue('96,900');
  });

  it('warns when the current price already meets the chosen condition', async () => {
    await openSheet(105_000);

    await userEvent.press(screen.getByText('Falls to'));

    expect(screen.getByText(/The price is already there/)).toBeOnTheScreen();
  });

  it('explains a malformed price with an example', async () => {
    await openSheet();

    await submitPrice('1,2,3');

    expect(screen.getByText('That is not a price. For example: 102,000.')).toBeOnTheScreen();
  });

  it('shows the limit of 50 alerts', async () => {
    const { server } = await openSheet();
    server.addStubs(stubRouteError(createAlertRoute, 'alert_limit'));

    await submitPrice('105000');

    expect(await screen.findByRole('alert')).toHaveTextContent(/50/);
  });

  it('asks for the notification permission after the first alert', async () => {
    const request = jest.fn().mockResolvedValue('granted');
    await openSheet(undefined, createTestPush('undetermined', { request }));

    await submitPrice('105000');

    await waitFor(() => expect(request).toHaveBeenCalledTimes(1));
  });

  it('saves the alert under a banner when notifications are denied', async () => {
    await openSheet(undefined, createTestPush('denied'));
    await screen.findByText(/Notifications are off/);

    await submitPrice('105000');

    expect(await screen.findByText('Price alert created')).toBeOnTheScreen();
  });
});
