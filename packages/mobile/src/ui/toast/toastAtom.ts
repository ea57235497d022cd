import { atom, useSetAtom } from 'jotai';

import type { Action } from '../action';

export interface Toast {
  message: string;
  tone?: 'info' | 'error';
  /** Pressing it also dismisses the toast. */
  action?: Action;
}

export const toastAtom = atom<Toast | null>(null);

/** Returns the function that shows a toast, in place of the current one. */
export function useShowToast(): (toast: Toast) => void {
  return useSetAtom(toastAtom);
}
