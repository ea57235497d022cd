import { useEffect, useEffectEvent } from 'react';

import type { StreamServerMessage } from '@phin/core';

import { useQuoteSource } from './marketContexts';

/** Calls `listener` when the stream opens after a period without it, such as the background or a lost connection. */
export function useStreamReconnect(listener: () => void): void {
  const { stream } = useQuoteSource();
  const handleOpen = useEffectEvent((isReconnect: boolean) => {
    if (isReconnect) listener();
  });
  useEffect(() => stream.onOpen(handleOpen), [stream]);
}

export function useStreamMessage(listener: (message: StreamServerMessage) => void): void {
  const { stream } = useQuoteSource();
  const handleMessage = useEffectEvent(listener);
  useEffect(() => stream.onMessage(handleMessage), [stream]);
}
