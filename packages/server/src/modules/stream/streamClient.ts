import type { WebSocket } from 'ws';

import type { StreamServerMessage } from '@phin/core';

/** About five frames of 200 quotes, on top of what the kernel buffers. */
const MAX_BUFFERED_BYTES = 256 * 1024;

type StreamSocket = Pick<WebSocket, 'bufferedAmount' | 'close' | 'on' | 'ping' | 'send' | 'terminate'>;

export interface StreamClient {
  socket: StreamSocket;
  symbols: ReadonlySet<string>;
  /** The latest token received. `userId` is set once that token is verified. */
  token: string | null;
  userId: string | null;
  /** Whether the latest ping was answered. */
  isAlive: boolean;
  /** The cost of the messages received since the latest heartbeat. */
  messageCost: number;
}

export function createStreamClient(socket: StreamSocket): StreamClient {
  const client: StreamClient = { socket, symbols: new Set(), token: null, userId: null, isAlive: true, messageCost: 0 };
  socket.on('pong', () => {
    client.isAlive = true;
  });
  return client;
}

/** Disconnects a client that has stopped reading. When it reconnects, it receives the current quotes. */
export function sendFrame({ socket }: StreamClient, frame: string): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(frame);
}

export function sendMessage(client: StreamClient, message: StreamServerMessage): void {
  sendFrame(client, JSON.stringify(message));
}

/** The ping detects a dead client. The message lets an app, which cannot observe pings, detect a dead server. */
export function sendHeartbeat(client: StreamClient): void {
  if (!client.isAlive) {
    client.socket.terminate();
    return;
  }
  client.isAlive = false;
  client.messageCost = 0;
  client.socket.ping();
  sendMessage(client, { type: 'heartbeat' });
}
