import type { StreamClientMessage, StreamServerMessage } from '@phin/core';

/** Replaces the global `WebSocket`. A test plays the server's side of the stream. */
export class TestWebSocket {
  static instances: TestWebSocket[] = [];

  readonly url: string;
  readonly sentMessages: StreamClientMessage[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: (() => void) | null = null;

  constructor(url: string) {
    this.url = url;
    TestWebSocket.instances.push(this);
  }

  static getLatest(): TestWebSocket {
    const socket = TestWebSocket.instances.at(-1);
    if (!socket) throw new Error('no WebSocket has been created');
    return socket;
  }

  send(data: string): void {
    this.sentMessages.push(JSON.parse(data) as StreamClientMessage);
  }

  close(): void {
    this.isClosed = true;
    this.onclose?.();
  }

  acceptConnection(): void {
    this.onopen?.();
  }

  receiveMessage(message: StreamServerMessage): void {
    this.onmessage?.({ data: JSON.stringify(message) });
  }
}
