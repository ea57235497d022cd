import { z } from 'zod';

import { streamClientMessageSchema, type StreamClientMessage } from '@phin/core';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { findSessionUser } from '../accounts/sessions';
import { sendMessage, type StreamClient } from './streamClient';

/** The budget between two heartbeats. A message costs 1, and authentication more, since it queries the database. */
const MAX_MESSAGE_COST = 600;
const AUTHENTICATION_COST = 30;

const POLICY_VIOLATION_CLOSE_CODE = 1008;
const INTERNAL_ERROR_CLOSE_CODE = 1011;

type MessageContext = Pick<ServerContext, 'clock' | 'database' | 'logger' | 'market'>;

function parseMessage(text: string): StreamClientMessage {
  try {
    return streamClientMessageSchema.parse(JSON.parse(text));
  } catch (error) {
    const issue = error instanceof z.ZodError ? error.issues[0] : undefined;
    const reason = issue ? `${['message', ...issue.path].join('.')}: ${issue.message}` : 'message is not valid JSON';
    throw new ApiError('invalid_request', reason);
  }
}

function subscribeClient({ market }: MessageContext, client: StreamClient, symbols: readonly string[]): void {
  const previousSymbols = client.symbols;
  client.symbols = new Set(symbols);
  const addedSymbols = [...client.symbols].filter((symbol) => !previousSymbols.has(symbol));
  sendMessage(client, { type: 'quotes', quotes: addedSymbols.flatMap((symbol) => market.findQuote(symbol) ?? []) });
}

async function authenticateClient(context: MessageContext, client: StreamClient, token: string | null): Promise<void> {
  client.token = token;
  client.userId = null;
  if (token === null) return;

  client.messageCost += AUTHENTICATION_COST;
  const user = await findSessionUser(context.database, token, context.clock.getTime());
  // A later message has replaced the token.
  if (client.token !== token) return;
  if (user === null) throw new ApiError('unauthorized', 'token is unknown, expired or revoked');
  client.userId = user.id;
  sendMessage(client, { type: 'authenticated' });
}

/** A refused message is answered with `{type: 'error', code, message}` and leaves the subscription as it was. */
export async function handleClientMessage(context: MessageContext, client: StreamClient, text: string): Promise<void> {
  client.messageCost++;
  if (client.messageCost > MAX_MESSAGE_COST) {
    client.socket.close(POLICY_VIOLATION_CLOSE_CODE, 'rate_limited');
    return;
  }
  try {
    const message = parseMessage(text);
    if (message.type === 'subscribe') subscribeClient(context, client, message.symbols);
    else await authenticateClient(context, client, message.token);
  } catch (error) {
    if (error instanceof ApiError) {
      sendMessage(client, { type: 'error', code: error.code, message: error.message });
      return;
    }
    context.logger.error({ err: error }, 'Stream message failed');
    client.socket.close(INTERNAL_ERROR_CLOSE_CODE, 'internal_error');
  }
}
