import { focusManager } from '@tanstack/react-query';
import { render, screen, userEvent } from '@testing-library/react-native';

import { App } from './App';
import { createMemoryStorage, createTestServices, installStubServer, stubMarket, TestWebSocket } from './testing';

beforeEach(() => {
  // The tab navigator ends its transition on a timer.
  jest.useFakeTimers();
  installStubServer(stubMarket());
});

describe('App', () => {
  it.each([
    ['vi', {}, 'Hôm nay'],
    ['en', {}, 'Today'],
    ['en', { 'state:locale': '{"version":0,"value":"vi"}' }, 'Hôm nay'],
  ] as const)('on a phone in %s with the storage %j opens "%s"', async (deviceLocale, items, expectedTab) => {
    render(<App services={createTestServices({ deviceLocale, storage: createMemoryStorage(items) })} />);

    expect(await screen.findByRole('tab', { name: expectedTab })).toBeSelected();
  });

  it('hides the splash screen once a screen is rendered', async () => {
    const services = createTestServices();

    render(<App services={services} />);
    await screen.findByRole('tab', { name: 'Today' });

    expect(services.hideSplashScreen).toHaveBeenCalledTimes(1);
  });

  it('offers a restart when the storage cannot be read', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const services = createTestServices();
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('database is locked'));
    render(<App services={services} />);

    await userEvent.press(await screen.findByRole('button', { name: 'Reopen' }));

    expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });

  it('opens the quote stream when it remounts after an unmount in the background', async () => {
    focusManager.setFocused(false);

    render(<App services={createTestServices()} />);
    await screen.findByRole('tab', { name: 'Today' });

    expect(TestWebSocket.instances).toHaveLength(1);
  });
});
