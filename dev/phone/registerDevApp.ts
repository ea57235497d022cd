import AsyncStorage from '@react-native-async-storage/async-storage';
import { Alert, LogBox, TurboModuleRegistry, type TurboModule } from 'react-native';

import { registerApp } from '@phin/mobile/src/platform/registerApp';

import { updateControls } from '../control/controlClient';
import type { ControlChange, ControlState } from '../control/controlRoutes';
import { createFakeBilling } from '../FakeBilling';
import { createFakePush, type FakePush } from '../FakePush';
import { API_PORT } from '../ports';
import { addDevMenuItems } from './devMenu';

interface SourceCodeModule extends TurboModule {
  getConstants: () => { scriptURL: string };
}

function getBundleHostname(): string {
  const { scriptURL } = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode').getConstants();
  return new URL(scriptURL).hostname;
}

function showNotificationsAsDialogs(push: FakePush): void {
  push.subscribe(() => {
    const [notification] = push.getState().notifications;
    if (!notification) return;
    push.dismissNotification(notification);
    Alert.alert(notification.title, notification.body, [
      { text: 'Dismiss', style: 'cancel' },
      { text: 'Open', onPress: () => push.tapNotification(notification) },
    ]);
  });
}

export function registerDevApp(): void {
  const apiUrl = `http://${getBundleHostname()}:${API_PORT}`;
  let serverClockOffsetMs = 0;

  async function updateServer(change?: ControlChange): Promise<ControlState> {
    const state = await updateControls(apiUrl, change);
    serverClockOffsetMs = state.time - Date.now();
    return state;
  }

  const billing = createFakeBilling({
    storage: AsyncStorage,
    getTime: () => Date.now() + serverClockOffsetMs,
    onManageSubscription: () => Alert.alert('FakeBilling', 'A store would open its subscription page.'),
  });
  const push = createFakePush();

  showNotificationsAsDialogs(push);
  addDevMenuItems({ billing, push, updateServer });
  updateServer().catch(() => console.warn(`No dev server responds at ${apiUrl}. Start it with npm run dev.`));
  // The bottom sheet library passes dependency arrays to Reanimated, which warns at each call site.
  LogBox.ignoreLogs(['Dependencies should only be used on the web']);
  registerApp({ apiUrl, billing, push });
}
