import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';

import type { AlertNotification, Push, PushPermission } from '../services';
import { getDeviceLocale } from './deviceLocale';

const PERMISSION_REQUESTED_KEY = 'platform/hasRequestedNotificationPermission';
const ANDROID_13_API_LEVEL = 33;

/** Shown in Android's own settings, which use the phone's language and not the app's. */
const CHANNEL_NAMES = { vi: 'Cảnh báo giá', en: 'Price alerts' };

async function getPermission(): Promise<PushPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';

  // Android 13 and later report a permission that was never requested as denied.
  const isDenialAmbiguous = Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL;
  return isDenialAmbiguous && (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) === null
    ? 'undetermined'
    : 'denied';
}

async function requestPermission(): Promise<PushPermission> {
  await notifee.requestPermission({ badge: false });
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  return getPermission();
}

function openSettings(): Promise<void> {
  // Notifee's method does nothing on iOS.
  return Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings();
}

async function showAlert({ id, symbol, title, body }: AlertNotification): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'price-alerts',
    name: CHANNEL_NAMES[getDeviceLocale()],
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id,
    title,
    body,
    data: { symbol },
    // Without `pressAction`, a tap does not open the app.
    android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
    ios: { sound: 'default' },
  });
}

/**
 * Call once from the entry point, because Notifee needs its background handler before any component mounts.
 * Notifee is no longer maintained, so no other file imports it.
 */
export function createNotifeePush(): Push {
  const listeners = new Set<(notification: AlertNotification) => void>();
  let undeliveredTap: AlertNotification | null = null;
  let lastTappedId: string | null = null;

  function handleTap({ id, data, title = '', body = '' }: Notification = {}): void {
    // The tap that launches the app is reported both as an event and as the initial notification.
    if (id === undefined || id === lastTappedId || typeof data?.symbol !== 'string') return;
    lastTappedId = id;
    const notification = { id, symbol: data.symbol, title, body };
    if (listeners.size === 0) undeliveredTap = notification;
    for (const listener of listeners) listener(notification);
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) handleTap(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => {
    handleEvent(event);
    return Promise.resolve();
  });
  void notifee.getInitialNotification().then((initial) => handleTap(initial?.notification));

  return {
    getPermission,
    request: requestPermission,
    openSettings,
    showAlert,
    onAlert(listener) {
      listeners.add(listener);
      if (undeliveredTap) listener(undeliveredTap);
      undeliveredTap = null;
      return () => listeners.delete(listener);
    },
  };
}
