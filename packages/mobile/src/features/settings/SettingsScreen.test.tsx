import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { updateAccountRoute } from '@phin/core';

import { renderScreen, stubRoute, TEST_USER } from '../../testing';
import { SettingsScreen } from './SettingsScreen';

function renderUserSettings() {
  const stubs = [stubRoute(updateAccountRoute, ({ body }) => ({ ...TEST_USER, alias: body.alias ?? TEST_USER.alias }))];
  return renderScreen('Settings', SettingsScreen, { user: TEST_USER, stubs });
}

function changeAlias(text: string) {
  fireEvent.press(screen.getByText('Alias'));
  fireEvent.changeText(screen.getByDisplayValue('Lan'), text);
  fireEvent.press(screen.getByText('Save'));
}

describe('SettingsScreen', () => {
  it('opens sign-in for a guest', async () => {
    const { getCurrentRoute } = await renderScreen('Settings', SettingsScreen);

    fireEvent.press(screen.getByText('Sign in'));

    expect(getCurrentRoute().name).toBe('SignIn');
  });

  it("shows the app's version", async () => {
    await renderScreen('Settings', SettingsScreen, { services: { appVersion: '2.4.1' } });

    expect(screen.getByText('2.4.1')).toBeOnTheScreen();
  });

  it('opens the disclaimer', async () => {
    await renderScreen('Settings', SettingsScreen);

    fireEvent.press(screen.getByText('Disclaimer'));

    expect(screen.getByText(/Nothing in it is personal investment advice/)).toBeOnTheScreen();
  });

  it("switches a guest's language at once", async () => {
    await renderScreen('Settings', SettingsScreen);

    fireEvent.press(screen.getByText('Language'));
    fireEvent.press(screen.getByText('Tiếng Việt'));

    expect(await screen.findByText('Cài đặt')).toBeOnTheScreen();
  });

  it('saves the language to the account', async () => {
    const { server } = await renderUserSettings();

    fireEvent.press(screen.getByText('Language'));
    fireEvent.press(screen.getByText('Tiếng Việt'));

    await waitFor(() => expect(server.getRequests(updateAccountRoute)).toMatchObject([{ body: { locale: 'vi' } }]));
  });

  it('overrides the theme', async () => {
    await renderScreen('Settings', SettingsScreen);

    fireEvent.press(screen.getByText('Theme'));
    fireEvent.press(screen.getByText('Dark'));

    expect(await screen.findByText('Settings')).toHaveStyle({ color: '#eceef1' });
  });

  it('saves a trimmed alias', async () => {
    const { server } = await renderUserSettings();

    changeAlias(' Cá mập ');

    await screen.findByText('All changes saved');
    expect(server.getRequests(updateAccountRoute)).toMatchObject([{ body: { alias: 'Cá mập' } }]);
  });

  it('explains an alias that is too short', async () => {
    await renderUserSettings();

    changeAlias('A');

    expect(screen.getByRole('alert')).toHaveTextContent('Use 2 to 30 characters.');
  });

  it('signs out after a confirmation', async () => {
    await renderUserSettings();

    fireEvent.press(screen.getByText('Sign out'));
    fireEvent.press(screen.getAllByText('Sign out').at(-1)!);

    expect(await screen.findByText('Sign in')).toBeOnTheScreen();
  });

  it('warns about unsynced edits before signing out', async () => {
    const { setOnline } = await renderUserSettings();
    await setOnline(false);
    changeAlias('Cá mập');

    fireEvent.press(await screen.findByText('Sign out'));

    expect(screen.getByText(/^1 change has not synced and will be lost/)).toBeOnTheScreen();
  });
});
