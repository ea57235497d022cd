import { render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';

import { installStubServer, stubMarket, TestWebSocket } from '../src/testing';

// Only native modules are replaced, by the library's own mock where it has one.
jest.mock('@notifee/react-native', () => jest.requireActual<object>('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-keychain', () => ({ resetGenericPassword: jest.fn() }));
jest.mock('react-native-localize', () => ({ getLocales: () => [{ languageCode: 'fr' }] }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const BootSplash = jest.requireMock<{ hide: jest.Mock }>('react-native-bootsplash');
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
process.env.PHIN_API_URL = 'https://api.phin.test/';
jest.requireActual('../index');
const [rootComponentName, getRootComponent] = registerComponent.mock.calls[0]!;

async function launchApp() {
  installStubServer(stubMarket());
  const Root = getRootComponent();
  render(<Root />);
  await waitFor(() => expect(BootSplash.hide).toHaveBeenCalled());
}

describe(`the release entry point on ${Platform.OS}`, () => {
  it('registers the component that the native projects start', () => {
    expect(rootComponentName).toBe('Phin');
  });

  it('shows the tabs in Vietnamese on a phone that is not set to English', async () => {
    await launchApp();

    expect(await screen.findByRole('tab', { name: 'Hôm nay' })).toBeSelected();
  });

  it('connects to PHIN_API_URL', async () => {
    await launchApp();

    await waitFor(() => expect(TestWebSocket.getLatest().url).toBe('wss://api.phin.test/stream'));
  });
});
