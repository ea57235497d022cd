import { atom, useSetAtom } from 'jotai';
import { useCallback } from 'react';

import { useRequireSignIn } from '../account/useRequireSignIn';

/** The symbol of the open list picker. */
export const listPickerSymbolAtom = atom<string | null>(null);

/** Returns the function that opens the list picker for a symbol. For a guest it opens after the sign-in. */
export function useOpenListPicker(): (symbol: string) => void {
  const requireSignIn = useRequireSignIn();
  const setSymbol = useSetAtom(listPickerSymbolAtom);
  return useCallback(
    (symbol) => {
      const openPicker = (): void => setSymbol(symbol);
      if (requireSignIn('watchlist', openPicker)) openPicker();
    },
    [requireSignIn, setSymbol],
  );
}
