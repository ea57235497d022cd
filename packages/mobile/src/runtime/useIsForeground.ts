import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** React Query's focus state is the app's foreground state: `AppProviders` connects it to `AppState`. */
function subscribeToForeground(listener: (isForeground: boolean) => void): () => void {
  return focusManager.subscribe(listener);
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToForeground, () => focusManager.isFocused());
}
