import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { deleteAccountRoute, getWalletRoute } from '@phin/core';

import type { StackScreenProps } from '../../navigation';
import { renderScreen, stubRoute, stubRouteError, TEST_TOKEN, TEST_USER, type RouteStub } from '../../testing';
import { stubWallet } from '../../testing/walletFixtures';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { startSession } from './sessionLifecycle';

function renderDeletion(...stubs: RouteStub[]) {
  return renderScreen('DeleteAccount', DeleteAccountScreen, {
    user: TEST_USER,
    stubs: [stubWallet({ balance: 42 }), ...stubs],
  });
}

async function confirmDeletion() {
  fireEvent.press(await screen.findByRole('button', { name: 'Delete account', disabled: false }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete permanently' }));
}

describe('DeleteAccountScreen', () => {
  it('states the Coffee lost and that store billing continues', async () => {
    await renderDeletion();

    expect(await screen.findByText('You will lose 42 Coffee')).toBeOnTheScreen();
    expect(screen.getByText('Store billing continues')).toBeOnTheScreen();
  });

  it('disables deletion while the balance is unknown', async () => {
    await renderDeletion(stubRouteError(getWalletRoute, 'service_unavailable'));

    await screen.findByRole('button', { name: 'Try again' });

    expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
  });

  it('clears the keychain after the deletion', async () => {
    const { services } = await renderDeletion(stubRoute(deleteAccountRoute, undefined));

    await confirmDeletion();

    await waitFor(async () => expect(await services.tokenStorage.getToken()).toBeNull());
  });

  it('closes after the deletion', async () => {
    const { getCurrentRoute } = await renderDeletion(stubRoute(deleteAccountRoute, undefined));

    await confirmDeletion();

    await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  });

  it('does not reopen the confirmation for the account that signs in after a 401', async () => {
    const { runtime, getCurrentRoute } = await renderDeletion(stubRouteError(deleteAccountRoute, 'unauthorized'));
    const { navigation } = screen.UNSAFE_getByType(DeleteAccountScreen).props as StackScreenProps<'DeleteAccount'>;
    await confirmDeletion();
    await waitFor(() => expect(getCurrentRoute().name).toBe('SignIn'));

    await act(() => startSession(runtime, { user: TEST_USER, token: TEST_TOKEN }));
    act(() => navigation.popTo('DeleteAccount'));

    await waitFor(() => expect(screen.queryByText('Delete permanently')).not.toBeOnTheScreen());
  });

  it('stays signed in when the deletion fails', async () => {
    const { runtime } = await renderDeletion(stubRouteError(deleteAccountRoute, 'service_unavailable'));

    await confirmDeletion();

    expect(await screen.findByRole('alert')).toHaveTextContent(/The service is unavailable/);
    expect(runtime.api.getToken()).toBe(TEST_TOKEN);
  });
});
