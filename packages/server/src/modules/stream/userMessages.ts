import { z } from 'zod';

import { idSchema, streamUserMessageSchema, type StreamUserMessage } from '@phin/core';

import type { EventDefinition } from '../../background/eventBus';
import type { ServerContext } from '../../context';
import { findSessionUser } from '../accounts/sessions';
import { sendMessage, type StreamClient } from './streamClient';

interface AddressedMessage {
  userId: string;
  message: StreamUserMessage;
}

/** Publish it to send `message` to the user's open streams on every instance. */
export const userMessageEvent: EventDefinition<AddressedMessage> = {
  name: 'userMessage',
  payloadSchema: z.object({ userId: idSchema, message: streamUserMessageSchema }),
};

/** Verifies each token again, because a stream can outlive the session that authenticated it. */
export async function deliverUserMessage(
  { database, clock }: Pick<ServerContext, 'database' | 'clock'>,
  clients: Iterable<StreamClient>,
  { userId, message }: AddressedMessage,
): Promise<void> {
  for (const client of clients) {
    if (client.userId !== userId || client.token === null) continue;
    const user = await findSessionUser(database, client.token, clock.getTime());
    if (user?.id === client.userId) sendMessage(client, message);
  }
}
