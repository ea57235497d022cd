import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { publishEvent } from '../../background/eventBus';
import { connectTestStream } from '../../testing/streamFixtures';
import { createTestServer, type TestServer } from '../../testing/testServer';
import { createTestUser } from '../../testing/testUser';
import { createSession } from '../accounts/sessions';
import { userMessageEvent } from './userMessages';

const FIRED_AT = '2026-03-02T03:00:00.000Z';

/** Frames arrive in order, so when this is answered first, no alert was sent before it. */
const EMPTY_SUBSCRIPTION = { type: 'subscribe' as const, symbols: [] };

function sendAlert({ context }: TestServer, userId: string) {
  const condition = { symbol: 'FPT', op: 'above', price: 100, createdAt: FIRED_AT } as const;
  const outcome = { active: false, firedAt: FIRED_AT, firedPrice: 101, isAcknowledged: false };
  const alert = { id: randomUUID(), userId, ...condition, ...outcome };
  return publishEvent(context.database, userMessageEvent, { userId, message: { type: 'alert', alert } });
}

async function connectWithToken(server: TestServer, token: string) {
  const stream = await connectTestStream(server);
  await stream.exchangeMessage({ type: 'authenticate', token });
  return stream;
}

/** Sends an alert, and resolves once a new session of the user has received it. */
async function deliverAlert(server: TestServer, userId: string) {
  const token = await createSession(server.context.database, userId, server.clock.getTime());
  const stream = await connectWithToken(server, token);
  await sendAlert(server, userId);
  await stream.receiveMessage();
}

describe('user messages', () => {
  it("reach the user's stream on another instance", async () => {
    const server = await createTestServer();
    const secondServer = await createTestServer({ databaseUrl: server.context.databaseUrl });
    const user = await createTestUser(server);
    const stream = await connectWithToken(secondServer, user.token);

    await sendAlert(server, user.id);

    expect(await stream.receiveMessage()).toMatchObject({ type: 'alert', alert: { symbol: 'FPT', firedPrice: 101 } });
  });

  it('do not reach another user', async () => {
    const server = await createTestServer();
    const stream = await connectWithToken(server, (await createTestUser(server)).token);

    await deliverAlert(server, (await createTestUser(server)).id);

    expect(await stream.exchangeMessage(EMPTY_SUBSCRIPTION)).toMatchObject({ type: 'quotes' });
  });

  it('do not reach a stream whose token was revoked', async () => {
    const server = await createTestServer();
    const user = await createTestUser(server);
    const stream = await connectWithToken(server, user.token);
    await server.context.database.deleteFrom('sessions').execute();

    await deliverAlert(server, user.id);

    expect(await stream.exchangeMessage(EMPTY_SUBSCRIPTION)).toMatchObject({ type: 'quotes' });
  });

  it('do not reach a stream that has signed out', async () => {
    const server = await createTestServer();
    const user = await createTestUser(server);
    const stream = await connectWithToken(server, user.token);
    stream.socket.send(JSON.stringify({ type: 'authenticate', token: null }));

    await deliverAlert(server, user.id);

    expect(await stream.exchangeMessage(EMPTY_SUBSCRIPTION)).toMatchObject({ type: 'quotes' });
  });

  it('require a valid token', async () => {
    const stream = await connectTestStream(await createTestServer());

    const message = await stream.exchangeMessage({ type: 'authenticate', token: 'unknown' });

    expect(message).toMatchObject({ type: 'error', code: 'unauthorized' });
  });
});
