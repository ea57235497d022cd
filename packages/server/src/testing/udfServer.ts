import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { convertToColumns, type Candle } from '@phin/core';

const MAX_BARS_PER_RESPONSE = 1_000;

export interface ReceivedRequest {
  path: string;
  query: Partial<Record<string, string>>;
  headers: IncomingHttpHeaders;
}

/** A UDF server on loopback. Assign to its fields to change what it serves. */
export interface UdfServer {
  url: string;
  /** The `v` object of each symbol's quote. */
  quotes: Partial<Record<string, Record<string, unknown>>>;
  dailyBars: Partial<Record<string, Candle[]>>;
  minuteBars: Partial<Record<string, Candle[]>>;
  /** Answers instead of the data above. A handler that does nothing makes the server hang. */
  handler?: (response: ServerResponse, request: ReceivedRequest) => unknown;
  requests: ReceivedRequest[];
  close(): void;
}

function buildHistoryResponse(server: UdfServer, { query }: ReceivedRequest): object {
  const bars = (query.resolution === '1' ? server.minuteBars : server.dailyBars)[query.symbol ?? ''] ?? [];
  const page = bars
    .map((bar) => ({ ...bar, t: bar.t / 1000 }))
    .filter(({ t }) => t >= Number(query.from) && t < Number(query.to))
    .slice(-MAX_BARS_PER_RESPONSE);
  return page.length === 0 ? { s: 'no_data' } : { s: 'ok', ...convertToColumns(page) };
}

function buildQuotesResponse({ quotes }: UdfServer, { query }: ReceivedRequest): object {
  return { s: 'ok', d: query.symbols?.split(',').map((n) => ({ s: quotes[n] ? 'ok' : 'error', n, v: quotes[n] })) };
}

export async function startUdfServer(): Promise<UdfServer> {
  const httpServer = createServer(({ url = '', headers }, response) => {
    const { pathname, searchParams } = new URL(url, server.url);
    const request = { path: pathname, query: Object.fromEntries(searchParams), headers };
    server.requests.push(request);
    const buildResponse = pathname === '/quotes' ? buildQuotesResponse : buildHistoryResponse;
    if (server.handler) server.handler(response, request);
    else response.end(JSON.stringify(buildResponse(server, request)));
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  const server: UdfServer = {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    quotes: {},
    dailyBars: {},
    minuteBars: {},
    requests: [],
    close: () => httpServer.close().closeAllConnections(),
  };
  return server;
}
