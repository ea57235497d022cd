import { atom, useStore } from 'jotai';
import { useCallback } from 'react';

import { userIdAtom } from './session';

export type SignInReason = 'watchlist' | 'analysis' | 'report' | 'wallet' | 'alert';

/** The reason of the open sign-in prompt. */
export const signInPromptAtom = atom<SignInReason | null>(null);

/** The action that the prompt interrupted. Leaving the prompt or the sign-in screen discards it. */
export const interruptedActionAtom = atom<{ resume: () => void } | null>(null);

/**
 * Returns the function that guards an action: it returns true for a signed-in user, and otherwise opens the prompt.
 * `resume` is called after the sign-in, so it must never spend Coffee or money.
 */
export function useRequireSignIn(): (reason: SignInReason, resume?: () => void) => boolean {
  const store = useStore();
  return useCallback(
    (reason, resume) => {
      if (store.get(userIdAtom) !== null) return true;
      store.set(signInPromptAtom, reason);
      store.set(interruptedActionAtom, resume ? { resume } : null);
      return false;
    },
    [store],
  );
}
