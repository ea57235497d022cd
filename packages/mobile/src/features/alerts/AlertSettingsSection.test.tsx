import { focusManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { updateAccountRoute } from '@phin/core';

import { renderComponent, stubRoute, TEST_USER } from '../../testing';
import { createTestPush } from '../../testing/alertFixtures';
import { AlertSettingsSection } from './AlertSettingsSection';

describe('AlertSettingsSection', () => {
  it('opens the system settings from the denied banner', async () => {
    const openSettings = jest.fn().mockResolvedValue(undefined);
    await renderComponent(<AlertSettingsSection />, { services: { push: createTestPush('denied', { openSettings }) } });
    await screen.findByText(/Notifications are off/);

    await userEvent.press(screen.getByText('Open settings'));

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('reads the permission again when the app returns to the foreground', async () => {
    const getPermission = jest.fn().mockResolvedValue('denied');
    await renderComponent(<AlertSettingsSection />, {
      services: { push: createTestPush('denied', { getPermission }) },
    });
    await screen.findByText('Off');
    act(() => focusManager.setFocused(false));
    getPermission.mockResolvedValue('granted');

    act(() => focusManager.setFocused(true));

    expect(await screen.findByText('Allowed')).toBeOnTheScreen();
  });

  it('turns alert emails off', async () => {
    const stubs = [stubRoute(updateAccountRoute, { ...TEST_USER, isAlertEmailEnabled: false })];
    const { server } = await renderComponent(<AlertSettingsSection />, { user: TEST_USER, stubs });

    await userEvent.press(screen.getByRole('switch', { name: /Alerts by email/ }));

    await waitFor(() =>
      expect(server.getRequests(updateAccountRoute)).toMatchObject([{ body: { isAlertEmailEnabled: false } }]),
    );
  });
});
