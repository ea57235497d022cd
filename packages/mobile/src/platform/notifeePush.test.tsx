import notifee, { AuthorizationStatus, EventType, type NotificationSettings } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { createNotifeePush } from './notifeePush';

jest.mock('@notifee/react-native', () => jest.requireActual<object>('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest'),
);

jest.mock('react-native-localize', () => jest.requireActual<object>('react-native-localize/mock'));

const mockedNotifee = jest.mocked(notifee);
const ALERT = { id: 'alert-1', symbol: 'FPT', title: 'FPT đã lên 120.000', body: 'Giá hiện tại 120.100' };
const notification = { id: 'alert-1', title: ALERT.title, body: ALERT.body, data: { symbol: 'FPT' } };

function setPlatform(os: 'android' | 'ios', version: number) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

function setAuthorizationStatus(authorizationStatus: AuthorizationStatus) {
  mockedNotifee.getNotificationSettings.mockResolvedValue({ authorizationStatus } as NotificationSettings);
}

async function emitEvent(source: 'onForegroundEvent' | 'onBackgroundEvent', type: EventType) {
  await mockedNotifee[source].mock.lastCall![0]({ type, detail: { notification } });
}

beforeEach(async () => {
  mockedNotifee.getInitialNotification.mockResolvedValue(null);
  await AsyncStorage.clear();
});

describe('permission', () => {
  it.each([
    ['ios', 27, 'NOT_DETERMINED', 'undetermined'],
    ['ios', 27, 'DENIED', 'denied'],
    ['ios', 27, 'AUTHORIZED', 'granted'],
    ['android', 32, 'DENIED', 'denied'],
    ['android', 33, 'DENIED', 'undetermined'],
  ] as const)('on %s %i reads %s as %s before any request', async (os, version, status, expectedPermission) => {
    setPlatform(os, version);
    setAuthorizationStatus(AuthorizationStatus[status]);

    expect(await createNotifeePush().getPermission()).toBe(expectedPermission);
  });

  it('is denied on Android 13 after a refused request and a restart', async () => {
    setPlatform('android', 33);
    setAuthorizationStatus(AuthorizationStatus.DENIED);

    await createNotifeePush().request();

    expect(await createNotifeePush().getPermission()).toBe('denied');
  });

  it("is changed in the app's own settings page on iOS", async () => {
    setPlatform('ios', 27);
    const openSettings = jest.spyOn(Linking, 'openSettings');

    await createNotifeePush().openSettings();

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('showAlert', () => {
  it('displays a notification that carries the symbol', async () => {
    await createNotifeePush().showAlert(ALERT);

    expect(mockedNotifee.displayNotification.mock.lastCall![0]).toMatchObject(notification);
  });
});

describe('onAlert', () => {
  it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)('reports a tap from %s', async (source) => {
    const listener = jest.fn();
    createNotifeePush().onAlert(listener);

    await emitEvent(source, EventType.PRESS);

    expect(listener.mock.calls).toEqual([[ALERT]]);
  });

  it('ignores a dismissed notification', async () => {
    const listener = jest.fn();
    createNotifeePush().onAlert(listener);

    await emitEvent('onForegroundEvent', EventType.DISMISSED);

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports a tap that preceded the subscription', async () => {
    const listener = jest.fn();
    const push = createNotifeePush();
    await emitEvent('onBackgroundEvent', EventType.PRESS);

    push.onAlert(listener);

    expect(listener.mock.calls).toEqual([[ALERT]]);
  });

  it('reports the tap that launched the app once', async () => {
    const listener = jest.fn();
    mockedNotifee.getInitialNotification.mockResolvedValue({ notification, pressAction: { id: 'default' } });
    createNotifeePush().onAlert(listener);
    await waitFor(() => expect(listener).toHaveBeenCalled());

    await emitEvent('onBackgroundEvent', EventType.PRESS);

    expect(listener.mock.calls).toEqual([[ALERT]]);
  });
});
