import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../services';

export function createNetworkMonitor(): NetworkMonitor {
  // NetInfo's reachability check requests a third-party address. The app's own requests show whether its server responds.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while the state is unknown, which must not block requests.
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected ?? true)),
  };
}
