import { createEmitter } from '@phin/mobile/src/runtime/emitter';
import type { AlertNotification, Push, PushPermission } from '@phin/mobile/src/services';

export interface FakePushState {
  permission: PushPermission;
  /** The notifications in the tray, oldest first. */
  notifications: readonly AlertNotification[];
}

export interface FakePush extends Push {
  /** Returns the same reference until the state changes, as `useSyncExternalStore` requires. */
  getState: () => FakePushState;
  subscribe: (listener: () => void) => () => void;
  setPermission(permission: PushPermission): void;
  emitTestAlert(): void;
  tapNotification(notification: AlertNotification): void;
  dismissNotification(notification: AlertNotification): void;
}

/** The system's permission and notification tray, in memory. The user accepts every permission request. */
export function createFakePush(initialPermission: PushPermission = 'undetermined'): FakePush {
  const stateChanges = createEmitter();
  const taps = createEmitter<AlertNotification>();
  let state: FakePushState = { permission: initialPermission, notifications: [] };

  function updateState(changes: Partial<FakePushState>): void {
    state = { ...state, ...changes };
    stateChanges.emit();
  }

  function dismissNotification({ id }: AlertNotification): void {
    updateState({ notifications: state.notifications.filter((notification) => notification.id !== id) });
  }

  function showNotification(notification: AlertNotification): void {
    dismissNotification(notification);
    updateState({ notifications: [...state.notifications, notification] });
  }

  return {
    getPermission: () => Promise.resolve(state.permission),
    request() {
      if (state.permission === 'undetermined') updateState({ permission: 'granted' });
      return Promise.resolve(state.permission);
    },
    openSettings() {
      updateState({ permission: 'granted' });
      return Promise.resolve();
    },
    showAlert(notification) {
      if (state.permission === 'granted') showNotification(notification);
      return Promise.resolve();
    },
    onAlert: taps.subscribe,
    getState: () => state,
    subscribe: stateChanges.subscribe,
    setPermission: (permission) => updateState({ permission }),
    emitTestAlert: () => showNotification({ id: 'test', symbol: 'FPT', title: 'FPT', body: 'Test alert' }),
    tapNotification(notification) {
      dismissNotification(notification);
      taps.emit(notification);
    },
    dismissNotification,
  };
}
