import {
  STREAM_HEARTBEAT_INTERVAL_MS,
  STREAM_PATH,
  type StreamClientMessage,
  type StreamServerMessage,
} from '@phin/core';

import { calculateBackoffMs } from '../../../api/backoff';
import { createEmitter } from '../../../runtime/emitter';

/** A phone that changes networks loses its connection without a close event. */
const IDLE_TIMEOUT_MS = 2 * STREAM_HEARTBEAT_INTERVAL_MS;

export interface StreamClient {
  /** Connects, and reconnects with backoff until the returned function is called. */
  start: () => () => void;
  isOpen: () => boolean;
  /** Does nothing while the connection is closed. */
  sendMessage: (message: StreamClientMessage) => void;
  onOpen: (listener: (isReconnect: boolean) => void) => () => void;
  onMessage: (listener: (message: StreamServerMessage) => void) => () => void;
}

function parseMessage(data: unknown): StreamServerMessage | null {
  try {
    return JSON.parse(String(data)) as StreamServerMessage | null;
  } catch {
    return null;
  }
}

function discardSocket(socket: WebSocket): void {
  socket.onmessage = socket.onclose = null;
  // Android ignores `close` during the handshake, and opens the connection anyway.
  socket.onopen = () => socket.close();
  socket.close();
}

export function createStreamClient(apiUrl: string): StreamClient {
  const url = apiUrl.replace(/^http/, 'ws') + STREAM_PATH;
  const openEvents = createEmitter<boolean>();
  const messages = createEmitter<StreamServerMessage>();
  let socket: WebSocket | null = null;
  let isOpen = false;
  let hasConnected = false;
  let failureCount = 0;
  /** The idle timeout while there is a socket, and otherwise the backoff. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  function closeSocket(): void {
    clearTimeout(timer);
    if (!socket) return;
    discardSocket(socket);
    socket = null;
    isOpen = false;
  }

  function scheduleReconnect(): void {
    closeSocket();
    timer = setTimeout(openSocket, calculateBackoffMs(failureCount++));
  }

  function restartIdleTimeout(): void {
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnect, IDLE_TIMEOUT_MS);
  }

  function openSocket(): void {
    const isReconnect = hasConnected;
    hasConnected = true;
    socket = new WebSocket(url);
    restartIdleTimeout();
    socket.onclose = scheduleReconnect;
    socket.onopen = () => {
      isOpen = true;
      openEvents.emit(isReconnect);
    };
    socket.onmessage = (event) => {
      failureCount = 0;
      restartIdleTimeout();
      const message = parseMessage(event.data);
      if (message) messages.emit(message);
    };
  }

  return {
    start() {
      failureCount = 0;
      openSocket();
      return closeSocket;
    },
    isOpen: () => isOpen,
    sendMessage(message) {
      if (isOpen) socket?.send(JSON.stringify(message));
    },
    onOpen: openEvents.subscribe,
    onMessage: messages.subscribe,
  };
}
