import { atom, useSetAtom } from 'jotai';
import { useCallback } from 'react';

import { useRefreshWallet } from './useWallet';

/** Null while the sheet is closed. */
export const packSheetAtom = atom<{ requiredCoffee?: number } | null>(null);

/** Any 402 opens the sheet too. Passing `requiredCoffee` lets it state what the action costs. */
export function useOpenPackSheet(): (requiredCoffee?: number) => void {
  const setPackSheet = useSetAtom(packSheetAtom);
  const refreshWallet = useRefreshWallet();
  return useCallback(
    (requiredCoffee) => {
      refreshWallet();
      setPackSheet({ requiredCoffee });
    },
    [refreshWallet, setPackSheet],
  );
}
