import { once } from 'node:events';
import { describe, expect, it } from 'vitest';

import { createServerWithFeeds } from '../../testing/feedFixtures';
import { addTestAssets, publishTestQuotes } from '../../testing/marketFixtures';
import { connectTestStream } from '../../testing/streamFixtures';
import { createTestServer } from '../../testing/testServer';
import { createTestFeed, createTestUdfServer } from '../../testing/udfFixtures';
import { readOpenSymbols } from '../feeds/symbolDemand';

const SYMBOLS = ['FPT', 'HPG', 'VCB'];

const createBatch = (last: number) => SYMBOLS.map((symbol) => ({ symbol, last }));

async function createSubscribedStream(symbols: string[]) {
  const server = await createTestServer();
  await addTestAssets(
    server,
    SYMBOLS.map((symbol) => ({ symbol })),
  );
  await publishTestQuotes(server, createBatch(100));
  const stream = await connectTestStream(server);
  await stream.exchangeMessage({ type: 'subscribe', symbols });
  return { server, stream };
}

describe('GET /stream', () => {
  it('returns {code, message} for a request without a WebSocket upgrade', async () => {
    const { app } = await createTestServer();

    expect((await app.inject('/stream')).json()).toMatchObject({ code: 'invalid_request' });
  });
});

describe('stream subscriptions', () => {
  it('answers with the current quotes of the added, known symbols', async () => {
    const { stream } = await createSubscribedStream(['FPT']);

    const message = await stream.exchangeMessage({ type: 'subscribe', symbols: ['FPT', 'vcb', 'XYZ'] });

    expect(message).toMatchObject({ type: 'quotes', quotes: [{ symbol: 'VCB', last: 100 }] });
  });

  it('sends the subscribed symbols of a batch in one frame', async () => {
    const { server, stream } = await createSubscribedStream(['FPT', 'VCB']);

    await publishTestQuotes(server, createBatch(200));

    expect(await stream.receiveMessage()).toMatchObject({ quotes: [{ symbol: 'FPT', last: 200 }, { symbol: 'VCB' }] });
  });

  it('leaves unchanged quotes out of a frame', async () => {
    const { server, stream } = await createSubscribedStream(['FPT', 'VCB']);

    await publishTestQuotes(server, [...createBatch(100), { symbol: 'VCB', last: 200 }]);

    expect(await stream.receiveMessage()).toMatchObject({ quotes: [{ symbol: 'VCB' }] });
  });

  it('replaces the previous subscription', async () => {
    const { server, stream } = await createSubscribedStream(['FPT']);
    await stream.exchangeMessage({ type: 'subscribe', symbols: ['HPG'] });

    await publishTestQuotes(server, createBatch(200));

    expect(await stream.receiveMessage()).toMatchObject({ quotes: [{ symbol: 'HPG' }] });
  });

  it('reports subscribed symbols as open when a feed has no /quotes', async () => {
    const feed = createTestFeed(await createTestUdfServer(), { hasQuotes: false, pollIntervalSeconds: 60 });
    const server = await createServerWithFeeds([feed], [{ symbol: 'FPT' }, { symbol: 'VCB' }]);
    const stream = await connectTestStream(server);

    await stream.exchangeMessage({ type: 'subscribe', symbols: ['VCB', 'XYZ'] });

    await expect.poll(() => readOpenSymbols(server.context.database, server.clock.getTime())).toEqual(new Set(['VCB']));
  });
});

describe('stream limits', () => {
  const excessSymbols = Array.from({ length: 201 }, (_, index) => `S${index}`);

  it.each([
    ['201 symbols', JSON.stringify({ type: 'subscribe', symbols: excessSymbols }), /symbols.*200/],
    ['an unknown type', '{"type":"trade"}', /message\.type/],
    ['text that is not JSON', '{"type":', /not valid JSON/],
  ])('answers %s with an error that names the cause', async (_title, frame, expectedPattern) => {
    const stream = await connectTestStream(await createTestServer());

    stream.socket.send(frame);

    expect(await stream.receiveMessage()).toEqual({
      type: 'error',
      code: 'invalid_request',
      message: expect.stringMatching(expectedPattern),
    });
  });

  it('keeps the subscription after a refused one', async () => {
    const { server, stream } = await createSubscribedStream(['FPT']);
    await stream.exchangeMessage({ type: 'subscribe', symbols: excessSymbols });

    await publishTestQuotes(server, createBatch(200));

    expect(await stream.receiveMessage()).toMatchObject({ quotes: [{ symbol: 'FPT', last: 200 }] });
  });

  it.each([
    ['a frame above 256 KB', ['x'.repeat(256 * 1024 + 1)], 1009],
    ['601 messages between two heartbeats', Array<string>(601).fill('{"type":"subscribe","symbols":[]}'), 1008],
  ])('closes the connection after %s', async (_title, frames, expectedCode) => {
    const { socket } = await connectTestStream(await createTestServer());

    frames.forEach((frame) => socket.send(frame));

    expect((await once(socket, 'close'))[0]).toBe(expectedCode);
  });

  it('disconnects a client that does not read when the server shuts down', async () => {
    const { server, stream } = await createSubscribedStream(['FPT']);
    const closeEvent = once(stream.socket, 'close');
    stream.socket.pause();

    await server.app.close();
    stream.socket.resume();

    expect((await closeEvent)[0]).toBe(1006);
  });
});
