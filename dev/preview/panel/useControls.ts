import { useEffect, useState } from 'react';

import { updateControls } from '../../control/controlClient';
import type { ControlChange, ControlState } from '../../control/controlRoutes';

const POLL_INTERVAL_MS = 2_000;

/** Polls the dev server's state. It is undefined until the first response, and while the server is unreachable. */
export function useControls(): [ControlState | undefined, (change: ControlChange) => void] {
  const [state, setState] = useState<ControlState>();

  function sendChange(change: ControlChange): void {
    updateControls('/api', change).then(setState, () => setState(undefined));
  }

  useEffect(() => {
    sendChange({});
    const timer = setInterval(() => sendChange({}), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return [state, sendChange];
}
