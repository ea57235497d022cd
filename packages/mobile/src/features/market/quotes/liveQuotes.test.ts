import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { listQuotesRoute } from '@phin/core';

import { createTestQuote, stubMarket } from '../../../testing/marketFixtures';
import { createTestApi } from '../../../testing/testApi';
import { TestWebSocket } from '../../../testing/testWebSocket';
import { startLiveQuotes } from './liveQuotes';
import { createQuoteStore } from './quoteStore';
import { createStreamClient } from './streamClient';

beforeEach(() => {
  vi.useFakeTimers();
  vi.spyOn(Math, 'random').mockReturnValue(1);
  vi.stubGlobal('WebSocket', TestWebSocket);
  TestWebSocket.instances = [];
});
afterEach(() => void vi.useRealTimers());

async function startStream(symbols = ['FPT']) {
  const { api, server } = await createTestApi(stubMarket());
  const store = createQuoteStore();
  const stream = createStreamClient('https://api.test');
  symbols.forEach((symbol) => store.subscribe(symbol, vi.fn()));
  const stopStream = startLiveQuotes(store, stream, api);
  const socket = TestWebSocket.getLatest();
  socket.acceptConnection();
  return { api, server, store, stream, socket, stopStream };
}

describe('an open stream', () => {
  it('uses TLS when the API does', async () => {
    const { socket } = await startStream();

    expect(socket.url).toBe('wss://api.test/stream');
  });

  it('applies a received quote', async () => {
    const { socket, store } = await startStream();

    socket.receiveMessage({ type: 'quotes', quotes: [createTestQuote({ symbol: 'FPT', last: 103_000 })] });

    expect(store.getEntry('FPT')?.quote.last).toBe(103_000);
  });

  it('sends one message for several changes of the subscribed symbols', async () => {
    const { socket, store } = await startStream();

    store.subscribe('HPG', vi.fn());
    store.subscribe('VCB', vi.fn());
    vi.advanceTimersByTime(150);

    expect(socket.sentMessages.slice(1)).toEqual([{ type: 'subscribe', symbols: ['FPT', 'HPG', 'VCB'] }]);
  });

  it('subscribes to the latest 200 symbols', async () => {
    const symbols = Array.from({ length: 250 }, (_, index) => `S${index}`);

    const { socket } = await startStream(symbols);

    expect(socket.sentMessages).toEqual([{ type: 'subscribe', symbols: symbols.slice(50) }]);
  });

  it('follows a sign-in and a sign-out', async () => {
    const { api, socket } = await startStream();

    api.setToken('secret');
    api.setToken(null);

    expect(socket.sentMessages.slice(1)).toEqual([
      { type: 'authenticate', token: 'secret' },
      { type: 'authenticate', token: null },
    ]);
  });

  it.each(['{"type":"quo', 'null', ''])('ignores the frame "%s"', async (data) => {
    const { socket, stream } = await startStream();
    const listener = vi.fn();
    stream.onMessage(listener);

    socket.onmessage?.({ data });

    expect(listener).not.toHaveBeenCalled();
  });

  it('notifies listeners as their quotes age', async () => {
    const { store } = await startStream();
    const listener = vi.fn();
    store.subscribe('FPT', listener);

    vi.advanceTimersByTime(5_000);

    expect(listener).toHaveBeenCalledOnce();
  });

  it('does not poll', async () => {
    const { server } = await startStream();

    await vi.advanceTimersByTimeAsync(20_000);

    expect(server.getRequests(listQuotesRoute)).toEqual([]);
  });

  it('is closed after 40 seconds without a message', async () => {
    const { socket } = await startStream();

    await vi.advanceTimersByTimeAsync(40_000);

    expect(socket.isClosed).toBe(true);
  });
});

describe('a closed stream', () => {
  it('falls back to polling the subscribed symbols', async () => {
    const { server, socket } = await startStream(['FPT', 'VCB']);

    socket.close();
    await vi.advanceTimersByTimeAsync(5_000);

    expect(server.getRequests(listQuotesRoute)).toMatchObject([{ query: { symbols: 'FPT,VCB' } }]);
  });

  it('doubles the delay of each reconnection attempt', async () => {
    const { socket } = await startStream();
    socket.close();
    vi.advanceTimersByTime(1_000);
    TestWebSocket.getLatest().close();

    const socketCounts = [1_999, 1].map((elapsedMs) => {
      vi.advanceTimersByTime(elapsedMs);
      return TestWebSocket.instances.length;
    });

    expect(socketCounts).toEqual([2, 3]);
  });

  it('authenticates and subscribes again after it reconnects', async () => {
    const { api, socket } = await startStream();
    api.setToken('secret');

    socket.close();
    vi.advanceTimersByTime(1_000);
    TestWebSocket.getLatest().acceptConnection();

    expect(TestWebSocket.getLatest().sentMessages).toEqual([
      { type: 'authenticate', token: 'secret' },
      { type: 'subscribe', symbols: ['FPT'] },
    ]);
  });

  it('reports the reconnect', async () => {
    const { socket, stream } = await startStream();
    const listener = vi.fn();
    stream.onOpen(listener);

    socket.close();
    vi.advanceTimersByTime(1_000);
    TestWebSocket.getLatest().acceptConnection();

    expect(listener.mock.calls).toEqual([[true]]);
  });

  it('leaves no timer after it is stopped', async () => {
    const { socket, stopStream } = await startStream();
    socket.close();

    stopStream();

    expect(vi.getTimerCount()).toBe(0);
  });
});

describe('a stream that is stopped during its handshake', () => {
  it('closes the connection when it opens anyway', () => {
    const stopStream = createStreamClient('https://api.test').start();
    const socket = TestWebSocket.getLatest();
    vi.spyOn(socket, 'close').mockImplementationOnce(() => undefined);
    stopStream();

    socket.acceptConnection();

    expect(socket.isClosed).toBe(true);
  });
});
