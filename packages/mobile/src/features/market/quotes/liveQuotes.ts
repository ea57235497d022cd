import { listQuotesRoute, MAX_STREAM_SYMBOLS } from '@phin/core';

import type { ApiClient } from '../../../api/apiClient';
import type { QuoteStore } from './quoteStore';
import type { StreamClient } from './streamClient';

/** Scrolling changes the subscribed symbols on every frame. */
const SUBSCRIBE_DELAY_MS = 150;
const FALLBACK_POLL_INTERVAL_MS = 5_000;
const AGE_CHECK_INTERVAL_MS = 5_000;

/**
 * Keeps the subscribed symbols of `store` current through the stream, or by polling while it is closed.
 * Returns the function that stops both.
 */
export function startLiveQuotes(store: QuoteStore, stream: StreamClient, api: ApiClient): () => void {
  let subscribeTimer: ReturnType<typeof setTimeout> | undefined;

  function getSymbols(): string[] {
    return store.getSubscribedSymbols().slice(-MAX_STREAM_SYMBOLS);
  }

  /** The server responds with the current quotes of the added symbols, which also fills the gap after a reconnect. */
  function sendSymbols(): void {
    clearTimeout(subscribeTimer);
    subscribeTimer = undefined;
    stream.sendMessage({ type: 'subscribe', symbols: getSymbols() });
  }

  function sendToken(): void {
    stream.sendMessage({ type: 'authenticate', token: api.getToken() });
  }

  async function pollQuotes(): Promise<void> {
    const symbols = getSymbols();
    if (stream.isOpen() || symbols.length === 0) return;
    const requestedAt = Date.now();
    // A failure needs no handling here: the quotes age, and connectivity follows every request.
    const response = await api.callRoute(listQuotesRoute, { query: { symbols: symbols.join(',') } }).catch(() => null);
    if (response) store.applyQuotes(response.quotes, requestedAt);
  }

  const pollTimer = setInterval(() => void pollQuotes(), FALLBACK_POLL_INTERVAL_MS);
  const ageTimer = setInterval(store.notifyListeners, AGE_CHECK_INTERVAL_MS);
  const stopFunctions = [
    store.onSubscribedSymbolsChange(() => {
      subscribeTimer ??= setTimeout(sendSymbols, SUBSCRIBE_DELAY_MS);
    }),
    api.onTokenChange(sendToken),
    stream.onOpen(() => {
      if (api.getToken() !== null) sendToken();
      sendSymbols();
    }),
    stream.onMessage((message) => {
      if (message.type === 'quotes') store.applyQuotes(message.quotes, Date.now());
    }),
    stream.start(),
  ];

  return () => {
    clearInterval(pollTimer);
    clearInterval(ageTimer);
    clearTimeout(subscribeTimer);
    for (const stopFunction of stopFunctions) stopFunction();
  };
}
