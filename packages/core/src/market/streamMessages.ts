import { z } from 'zod';

import { priceAlertSchema } from '../alerts/priceAlert';
import type { ErrorCode } from '../api';
import { symbolSchema } from './asset';
import type { Quote } from './quote';

export const STREAM_PATH = '/stream';
export const MAX_STREAM_SYMBOLS = 200;

/** A client that receives nothing for twice this long should reconnect. */
export const STREAM_HEARTBEAT_INTERVAL_MS = 20_000;

/**
 * `subscribe` replaces the connection's symbols, and is answered with the current quotes of those it adds.
 * `authenticate` carries the bearer token, which in a URL would reach access logs; a null token signs out.
 */
export const streamClientMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('subscribe'), symbols: z.array(symbolSchema).max(MAX_STREAM_SYMBOLS) }),
  z.object({ type: z.literal('authenticate'), token: z.string().max(200).nullable() }),
]);
export type StreamClientMessage = z.infer<typeof streamClientMessageSchema>;

/** A message that only one user's authenticated connections receive. */
export const streamUserMessageSchema = z.object({ type: z.literal('alert'), alert: priceAlertSchema });
export type StreamUserMessage = z.infer<typeof streamUserMessageSchema>;

export type StreamServerMessage =
  | { type: 'quotes'; quotes: Quote[] }
  | { type: 'authenticated' }
  | { type: 'heartbeat' }
  | { type: 'error'; code: ErrorCode; message: string }
  | StreamUserMessage;
