import { millisecondsInDay } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';

import { getAccountRoute, revokeSessionRoute } from '@phin/core';

import { signInWithCode } from '../../testing/signInFixtures';
import { createTestServer } from '../../testing/testServer';
import { createTestUser } from '../../testing/testUser';
import { deleteExpiredSessions } from './sessions';

describe('sessions', () => {
  it('expires a token after 90 days unused', async () => {
    const server = await createTestServer();
    const user = await createTestUser(server);
    server.clock.advanceTime(90 * millisecondsInDay);

    expect((await user.sendRequest(getAccountRoute)).statusCode).toBe(401);
  });

  it('extends a token on each use', async () => {
    const server = await createTestServer();
    const user = await createTestUser(server);
    server.clock.advanceTime(89 * millisecondsInDay);
    await user.callRoute(getAccountRoute);
    server.clock.advanceTime(89 * millisecondsInDay);

    expect((await user.sendRequest(getAccountRoute)).statusCode).toBe(200);
  });

  it('revokes only the token that signs out', async () => {
    const server = await createTestServer();
    const firstDevice = await createTestUser(server);
    const secondDevice = await signInWithCode(server, firstDevice.email);

    await firstDevice.callRoute(revokeSessionRoute);

    const responses = await Promise.all(
      [firstDevice, secondDevice].map((device) => device.sendRequest(getAccountRoute)),
    );
    expect(responses.map(({ statusCode }) => statusCode)).toEqual([401, 200]);
  });

  it('deletes only expired sessions', async () => {
    const server = await createTestServer();
    const { database } = server.context;
    await createTestUser(server);
    server.clock.advanceTime(90 * millisecondsInDay);
    const activeUser = await createTestUser(server);

    await deleteExpiredSessions(database, server.clock.getTime());

    expect(await database.selectFrom('sessions').select('userId').execute()).toEqual([{ userId: activeUser.id }]);
  });
});
