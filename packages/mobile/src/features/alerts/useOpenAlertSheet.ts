import { atom, useSetAtom } from 'jotai';
import { useCallback } from 'react';

import { useRequireSignIn } from '../account/useRequireSignIn';

export interface AlertDraft {
  symbol: string;
  /** The initial target, such as the price under the chart's crosshair. */
  price?: number;
}

/** Null while the sheet is closed. */
export const alertDraftAtom = atom<AlertDraft | null>(null);

/** Returns the function that opens the alert sheet. A guest signs in first. */
export function useOpenAlertSheet(): (draft: AlertDraft) => void {
  const requireSignIn = useRequireSignIn();
  const setDraft = useSetAtom(alertDraftAtom);
  return useCallback(
    (draft) => {
      if (requireSignIn('alert', () => setDraft(draft))) setDraft(draft);
    },
    [requireSignIn, setDraft],
  );
}
