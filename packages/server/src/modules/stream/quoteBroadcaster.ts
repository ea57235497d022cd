import { setImmediate } from 'node:timers/promises';

import type { Quote } from '@phin/core';

import { sendFrame, type StreamClient } from './streamClient';

/** Yielding after this many clients lets requests be served, and sent frames be collected, during a broadcast. */
const CLIENTS_PER_SLICE = 100;

/** Sends each client one frame with its symbols' quotes. A quote is serialized once, however many clients receive it. */
async function broadcastQuotes(clients: Iterable<StreamClient>, quotes: readonly Quote[]): Promise<void> {
  const serializedQuotes = new Map(quotes.map((quote) => [quote.symbol, JSON.stringify(quote)]));
  let clientCount = 0;
  for (const client of clients) {
    const entries: string[] = [];
    for (const symbol of client.symbols) {
      const entry = serializedQuotes.get(symbol);
      if (entry !== undefined) entries.push(entry);
    }
    if (entries.length > 0) sendFrame(client, `{"type":"quotes","quotes":[${entries.join(',')}]}`);
    clientCount++;
    if (clientCount % CLIENTS_PER_SLICE === 0) await setImmediate();
  }
}

/** Broadcasts batches in order. Batches that arrive during a broadcast are merged, so no backlog can build up. */
export function createQuoteBroadcaster(clients: Iterable<StreamClient>): (quotes: readonly Quote[]) => Promise<void> {
  const pendingQuotes = new Map<string, Quote>();
  let isBroadcasting = false;

  return async (quotes) => {
    for (const quote of quotes) pendingQuotes.set(quote.symbol, quote);
    if (isBroadcasting) return;
    isBroadcasting = true;
    try {
      while (pendingQuotes.size > 0) {
        const batch = [...pendingQuotes.values()];
        pendingQuotes.clear();
        await broadcastQuotes(clients, batch);
      }
    } finally {
      isBroadcasting = false;
    }
  };
}
