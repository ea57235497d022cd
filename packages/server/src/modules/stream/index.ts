import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';

import { MAX_REQUEST_BODY_BYTES, STREAM_HEARTBEAT_INTERVAL_MS, STREAM_PATH } from '@phin/core';

import { registerPeriodicTask } from '../../background/registerPeriodicTask';
import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { reportOpenSymbols } from '../feeds/symbolDemand';
import { handleClientMessage } from './clientMessages';
import { createQuoteBroadcaster } from './quoteBroadcaster';
import { createStreamClient, sendHeartbeat, type StreamClient } from './streamClient';
import { deliverUserMessage, userMessageEvent } from './userMessages';

const OPEN_SYMBOL_REPORT_INTERVAL_MS = 2_000;

function listOpenSymbols({ market }: ServerContext, clients: Iterable<StreamClient>): string[] {
  const symbols = new Set([...clients].flatMap((client) => [...client.symbols]));
  return [...symbols].filter((symbol) => market.findAsset(symbol));
}

export async function registerStreamModule(app: FastifyInstance, context: ServerContext): Promise<void> {
  const { clock, database, events, market, marketFeeds } = context;
  const clients = new Set<StreamClient>();

  await app.register(websocket, {
    options: { maxPayload: MAX_REQUEST_BODY_BYTES },
    // These are protocol violations by a client, after which ws closes the connection.
    errorHandler: (error) => app.log.debug({ err: error }, 'Stream connection failed'),
    // A closing handshake would wait 30 seconds for a client that does not read.
    preClose() {
      for (const client of clients) client.socket.terminate();
      return Promise.resolve();
    },
  });

  app.route({
    method: 'GET',
    url: STREAM_PATH,
    schema: { hide: true },
    handler() {
      throw new ApiError('invalid_request', `${STREAM_PATH} requires a WebSocket upgrade`);
    },
    wsHandler(socket) {
      const client = createStreamClient(socket);
      clients.add(client);
      socket.on('message', (data: Buffer) => void handleClientMessage(context, client, data.toString()));
      socket.on('close', () => clients.delete(client));
    },
  });

  market.onQuotesChanged(createQuoteBroadcaster(clients));
  events.subscribe(userMessageEvent, (payload) => deliverUserMessage(context, clients, payload));

  registerPeriodicTask(app, {
    name: 'send-heartbeats',
    intervalMs: STREAM_HEARTBEAT_INTERVAL_MS,
    run() {
      clients.forEach(sendHeartbeat);
      return Promise.resolve();
    },
  });

  if (marketFeeds.some((feed) => !feed.hasQuotes)) {
    registerPeriodicTask(app, {
      name: 'report-open-symbols',
      intervalMs: OPEN_SYMBOL_REPORT_INTERVAL_MS,
      run: () => reportOpenSymbols(database, listOpenSymbols(context, clients), clock.getTime()),
    });
  }
}
