import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';

import { createSourceQuote } from '../../testing/marketFixtures';
import { buildQuote } from '../market/buildQuote';
import { createQuoteBroadcaster } from './quoteBroadcaster';
import { createStreamClient, sendHeartbeat } from './streamClient';

const QUOTES = Array.from({ length: 200 }, (_, index) =>
  buildQuote({ kind: 'stock', exchange: 'HOSE' }, createSourceQuote({ symbol: `S${index}`, last: 100, asOf: 0 })),
);

/** Returns both ends of a loopback connection that is subscribed to `QUOTES`. */
async function connectClient() {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  const peer = new WebSocket(`ws://127.0.0.1:${(server.address() as AddressInfo).port}`);
  await once(peer, 'open');
  onTestFinished(() => {
    peer.terminate();
    server.close();
  });
  const socket = [...server.clients][0]!;
  const client = createStreamClient(socket);
  client.symbols = new Set(QUOTES.map((quote) => quote.symbol));
  return { client, socket, peer };
}

describe('createQuoteBroadcaster', () => {
  it('disconnects a client that never reads, while another receives every frame', async () => {
    const paused = await connectClient();
    const reading = await connectClient();
    const broadcastQuotes = createQuoteBroadcaster([paused.client, reading.client]);
    paused.peer.pause();

    // About 20 MB, which is more than the kernel buffers.
    for (let batchIndex = 0; batchIndex < 500; batchIndex++) {
      await broadcastQuotes(QUOTES);
      await once(reading.peer, 'message');
    }

    expect(paused.socket.readyState).toBe(WebSocket.CLOSED);
  });

  it('merges the batches that arrive during a broadcast, and sends them after it', async () => {
    const { client, peer } = await connectClient();
    const idleClients = Array.from({ length: 500 }, () => ({ ...client, symbols: new Set<string>() }));
    const broadcastQuotes = createQuoteBroadcaster([...idleClients, client]);
    const messages: unknown[] = [];
    peer.on('message', (frame: Buffer) => messages.push(JSON.parse(frame.toString())));

    await Promise.all([1, 2, 3].map((last) => broadcastQuotes([{ ...QUOTES[0]!, last }])));

    await expect.poll(() => messages).toMatchObject([{ quotes: [{ last: 1 }] }, { quotes: [{ last: 3 }] }]);
  });
});

describe('sendHeartbeat', () => {
  it('sends a message that an app can observe', async () => {
    const { client, peer } = await connectClient();

    sendHeartbeat(client);

    expect(String((await once(peer, 'message'))[0])).toBe('{"type":"heartbeat"}');
  });

  it('keeps a client that answered the previous ping', async () => {
    const { client, socket } = await connectClient();
    sendHeartbeat(client);
    await once(socket, 'pong');

    sendHeartbeat(client);

    expect(socket.readyState).toBe(WebSocket.OPEN);
  });

  it('disconnects a client that did not answer the previous ping', async () => {
    const { client, socket, peer } = await connectClient();
    peer.pause();
    sendHeartbeat(client);

    sendHeartbeat(client);

    await expect.poll(() => socket.readyState).toBe(WebSocket.CLOSED);
  });
});
