import { on, once } from 'node:events';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

import { STREAM_PATH, type StreamClientMessage, type StreamServerMessage } from '@phin/core';

import type { TestServer } from './testServer';

export interface TestStream {
  socket: WebSocket;
  /** Returns the next message that is not a heartbeat. */
  receiveMessage(): Promise<StreamServerMessage>;
  /** Sends `message` and returns the next message received. */
  exchangeMessage(message: StreamClientMessage): Promise<StreamServerMessage>;
}

/** Connects to the server's stream over loopback, for the current test. */
export async function connectTestStream({ app }: TestServer): Promise<TestStream> {
  if (!app.server.listening) await app.listen({ host: '127.0.0.1', port: 0 });
  const socket = new WebSocket(app.listeningOrigin + STREAM_PATH);
  onTestFinished(() => socket.terminate());
  const frames = on(socket, 'message');
  await once(socket, 'open');

  async function receiveMessage(): Promise<StreamServerMessage> {
    const [frame] = (await frames.next()).value as [Buffer];
    const message = JSON.parse(frame.toString()) as StreamServerMessage;
    return message.type === 'heartbeat' ? receiveMessage() : message;
  }

  return {
    socket,
    receiveMessage,
    exchangeMessage(message) {
      socket.send(JSON.stringify(message));
      return receiveMessage();
    },
  };
}
