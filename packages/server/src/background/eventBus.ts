import { sql } from 'kysely';
import type pg from 'pg';
import type { z } from 'zod';

import type { Database } from '../database/connection';
import { openSessionConnection } from '../database/sessionConnection';
import type { Logger } from '../logger';
import type { BackgroundTask } from './periodicTask';
import type { WorkTracker } from './workTracker';

const CHANNEL = 'phin_events';

export interface EventDefinition<Payload> {
  name: string;
  /** PostgreSQL limits a serialized payload to 8,000 bytes. */
  payloadSchema: z.ZodType<Payload>;
}

type EventHandler<Payload> = (payload: Payload) => void | Promise<void>;

export interface EventBus extends BackgroundTask {
  subscribe<Payload>(event: EventDefinition<Payload>, handler: EventHandler<Payload>): void;
  /** Events sent during a disconnection are lost, so `handler` must reload whatever they would have updated. */
  onReconnect(handler: () => void | Promise<void>): void;
}

/** Sends one event per payload to every server instance, this one included. A transaction sends them on commit. */
export async function publishEvents<Payload>(
  database: Database,
  event: EventDefinition<Payload>,
  payloads: readonly Payload[],
): Promise<void> {
  const messages = payloads.map((payload) => JSON.stringify({ name: event.name, payload }));
  await sql`SELECT pg_notify(${CHANNEL}, message) FROM unnest(${messages}::text[]) AS message`.execute(database);
}

export function publishEvent<Payload>(
  database: Database,
  event: EventDefinition<Payload>,
  payload: Payload,
): Promise<void> {
  return publishEvents(database, event, [payload]);
}

export async function startEventBus(databaseUrl: string, logger: Logger, workTracker: WorkTracker): Promise<EventBus> {
  const subscriptions: { name: string; handler: EventHandler<unknown> }[] = [];
  const reconnectHandlers: (() => void | Promise<void>)[] = [];

  async function invokeHandler(name: string, handler: () => void | Promise<void>): Promise<void> {
    try {
      await workTracker.trackWork(handler());
    } catch (error) {
      logger.error({ err: error, event: name }, 'Event handler failed');
    }
  }

  function dispatchNotification(notification: pg.Notification): void {
    const { name, payload } = JSON.parse(notification.payload ?? '{}') as { name: string; payload: unknown };
    for (const subscription of subscriptions) {
      if (subscription.name === name) void invokeHandler(name, () => subscription.handler(payload));
    }
  }

  const connection = await openSessionConnection({
    name: 'event-bus',
    databaseUrl,
    logger,
    async onCheck(client, isNewConnection) {
      // LISTEN is idempotent, so it also serves as the heartbeat.
      await client.query(`LISTEN ${CHANNEL}`);
      if (!isNewConnection) return;
      client.on('notification', dispatchNotification);
      for (const handler of reconnectHandlers) void invokeHandler('reconnect', handler);
    },
  });

  return {
    subscribe(event, handler) {
      subscriptions.push({ name: event.name, handler: (payload) => handler(event.payloadSchema.parse(payload)) });
    },
    onReconnect(handler) {
      reconnectHandlers.push(handler);
    },
    stop: () => connection.stop(),
  };
}
