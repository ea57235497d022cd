import { describe, expect, it } from 'vitest';

import { createTestServer, type TestServer } from '../../testing/testServer';
import { deleteExpiredCodeRequests } from './codeRateLimits';

const EMAIL = 'an@example.com';

/** Returns the error code, or 'sent'. */
async function requestCode({ app }: TestServer, email = EMAIL, remoteAddress = '127.0.0.1') {
  const response = await app.inject({ method: 'POST', url: '/auth/code', payload: { email }, remoteAddress });
  return response.statusCode === 204 ? 'sent' : response.json<{ code: string }>().code;
}

async function exhaustEmailLimit(server: TestServer) {
  for (let requestCount = 0; requestCount < 6; requestCount++) {
    expect(await requestCode(server)).toBe('sent');
    server.clock.advanceTime(60_000);
  }
}

describe('code rate limits', () => {
  it.each([
    [59_999, 'code_resend_too_soon'],
    [60_000, 'sent'],
  ])('answers a resend after %i ms with %s', async (delayMs, expectedResult) => {
    const server = await createTestServer();
    await requestCode(server);
    server.clock.advanceTime(delayMs);

    expect(await requestCode(server)).toBe(expectedResult);
  });

  it('sends one code for concurrent requests to two instances', async () => {
    const firstServer = await createTestServer();
    const secondServer = await createTestServer({ databaseUrl: firstServer.context.databaseUrl });

    const results = await Promise.all(
      [firstServer, secondServer, firstServer, secondServer].map((server) => requestCode(server)),
    );

    expect(results.filter((result) => result === 'sent')).toHaveLength(1);
  });

  it('refuses the seventh code for one email in an hour', async () => {
    const server = await createTestServer();
    await exhaustEmailLimit(server);

    expect(await requestCode(server)).toBe('rate_limited');
  });

  it('sends again an hour after the first code', async () => {
    const server = await createTestServer();
    await exhaustEmailLimit(server);
    server.clock.advanceTime(54 * 60_000);

    expect(await requestCode(server)).toBe('sent');
  });

  it('refuses the 201st code in an hour only for the same IPv6 subnet', async () => {
    const server = await createTestServer();
    for (let index = 0; index < 200; index++) {
      await requestCode(server, `user${index}@example.com`, `2001:db8::${index}`);
    }

    const results = [
      await requestCode(server, EMAIL, '2001:db8::ffff'),
      await requestCode(server, EMAIL, '2001:db8:1::1'),
    ];

    expect(results).toEqual(['rate_limited', 'sent']);
  });
});

describe('deleteExpiredCodeRequests', () => {
  it('deletes only the requests that are an hour old', async () => {
    const server = await createTestServer();
    const { database } = server.context;
    await requestCode(server);
    server.clock.advanceTime(60_000);
    await requestCode(server);

    await deleteExpiredCodeRequests(database, Date.parse('2026-03-02T04:00:00Z'));

    const rows = await database.selectFrom('signInCodes').select('requestedAt').execute();
    expect(rows).toEqual([{ requestedAt: new Date('2026-03-02T03:01:00Z') }]);
  });
});
