import { useEffect, useEffectEvent } from 'react';

import { useRuntime } from '../../runtime';
import { getUserId, userIdAtom } from './session';

/** Calls `listener` on a sign-out or a 401, either of which can interrupt any flow. */
export function useSessionEnd(listener: () => void): void {
  const runtime = useRuntime();
  const handleUserChange = useEffectEvent(() => {
    if (getUserId(runtime) === null) listener();
  });
  useEffect(() => runtime.store.sub(userIdAtom, handleUserChange), [runtime]);
}
