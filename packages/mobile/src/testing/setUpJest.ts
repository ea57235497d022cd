import '@testing-library/react-native/dont-cleanup-after-each';

import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel, setUpTests } from 'react-native-reanimated';

import { TestWebSocket } from './testWebSocket';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// The sheet's own scroll view needs a native node handle.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual<object>('@gorhom/bottom-sheet'),
  BottomSheetScrollView: jest.requireActual<{ ScrollView: unknown }>('react-native').ScrollView,
}));

setUpTests();
// The bottom sheet passes dependency arrays, about which Reanimated warns on every call site.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
// With an empty Jest cache, a wait includes compiling each library that the screen loads meanwhile.
configure({ asyncUtilTimeout: 45_000 });
notifyManager.setNotifyFunction((notify) => act(notify));
// React Query's garbage collection timers would otherwise keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => (setTimeout(callback, delayMs) as unknown as { unref: () => number }).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs) as unknown as number,
  clearInterval: (timer) => clearInterval(timer),
});
Object.assign(globalThis, { WebSocket: TestWebSocket });

beforeEach(() => {
  TestWebSocket.instances = [];
});
// The library's own cleanup yields to the event loop first, in which a screen's timers would fire outside act().
afterEach(cleanupAsync);
