import { describe, expect, it, vi } from 'vitest';

import { requestCodeRoute, updateAccountRoute, verifyCodeRoute } from '@phin/core';

import { requestTestCode, signInWithCode } from '../../testing/signInFixtures';
import { createTestServer, type TestServer } from '../../testing/testServer';
import { createTestUser } from '../../testing/testUser';

const EMAIL = 'nguyenvanan@example.com';

function verifyCode(server: TestServer, code: string, email = EMAIL) {
  return server.guest.sendRequest(verifyCodeRoute, { body: { email, code } });
}

function sendIncorrectCodes(server: TestServer, code: string, attemptCount: number) {
  const incorrectCode = String((Number(code) + 1) % 1_000_000).padStart(6, '0');
  return Promise.all(Array.from({ length: attemptCount }, () => verifyCode(server, incorrectCode)));
}

function requestCodeWithoutMailServer(server: TestServer) {
  vi.spyOn(server.context.mailer, 'sendMail').mockRejectedValueOnce(new Error('SMTP delivery failed'));
  return server.guest.sendRequest(requestCodeRoute, { body: { email: EMAIL } });
}

describe('POST /auth/code', () => {
  it('gives a known and an unknown email the same response', async () => {
    const server = await createTestServer();
    const user = await createTestUser(server);

    const responses = await Promise.all(
      [user.email, EMAIL].map((email) => server.guest.sendRequest(requestCodeRoute, { body: { email } })),
    );

    expect(responses).toMatchObject([
      { statusCode: 204, body: '' },
      { statusCode: 204, body: '' },
    ]);
  });

  it.each([
    ['the requested locale', 'vi' as const, /^\d{6} là mã đăng nhập Phin của bạn$/],
    ["the account's locale by default", undefined, /^\d{6} is your Phin sign-in code$/],
  ])('writes the message in %s', async (_title, locale, expectedSubject) => {
    const server = await createTestServer();
    const { email } = await createTestUser(server, { locale: 'en' });

    await server.guest.callRoute(requestCodeRoute, { body: { email, locale } });

    expect(server.sentMessages).toMatchObject([{ to: email, subject: expect.stringMatching(expectedSubject) }]);
  });

  it('returns mail_unavailable when delivery fails', async () => {
    const response = await requestCodeWithoutMailServer(await createTestServer());

    expect([response.statusCode, response.json()]).toMatchObject([503, { code: 'mail_unavailable' }]);
  });

  it('allows an immediate retry after a failed delivery', async () => {
    const server = await createTestServer();
    await requestCodeWithoutMailServer(server);

    const { user } = await signInWithCode(server, EMAIL);

    expect(user.email).toBe(EMAIL);
  });

  it('leaves the previous code valid after a failed delivery', async () => {
    const server = await createTestServer();
    const code = await requestTestCode(server, EMAIL);
    server.clock.advanceTime(60_000);
    await requestCodeWithoutMailServer(server);

    expect((await verifyCode(server, code)).statusCode).toBe(200);
  });
});

describe('POST /auth/verify', () => {
  it('creates an account with a generated alias', async () => {
    const { user } = await signInWithCode(await createTestServer(), EMAIL);

    expect(user).toMatchObject({
      email: EMAIL,
      alias: expect.stringMatching(/^(Arabica|Bourbon|Catimor|Culi|Liberica|Moka|Robusta|Typica) \d{4}$/),
      locale: 'vi',
      isModerator: false,
      createdAt: '2026-03-02T03:00:00.000Z',
    });
  });

  it('finds the same account whatever the case and spaces of email', async () => {
    const server = await createTestServer();
    const firstSession = await signInWithCode(server, EMAIL);
    server.clock.advanceTime(60_000);

    const secondSession = await signInWithCode(server, ' NguyenVanAn@Example.com ');

    expect(secondSession.user).toEqual(firstSession.user);
  });

  it.each([
    ["adopts the device's locale when the user selected none", {}, 'en'],
    ['keeps the locale that the user selected', { locale: 'vi' as const }, 'vi'],
  ])('%s', async (_title, changes, expectedLocale) => {
    const server = await createTestServer();
    const user = await createTestUser(server);
    await user.callRoute(updateAccountRoute, { body: changes });
    const code = await requestTestCode(server, user.email);

    const session = await server.guest.callRoute(verifyCodeRoute, { body: { email: user.email, code, locale: 'en' } });

    expect(session.user.locale).toBe(expectedLocale);
  });

  it('returns 400 invalid_code for an incorrect code', async () => {
    const server = await createTestServer();

    const [response] = await sendIncorrectCodes(server, await requestTestCode(server, EMAIL), 1);

    expect([response?.statusCode, response?.json()]).toMatchObject([400, { code: 'invalid_code' }]);
  });

  it.each([
    [599_999, 200],
    [600_000, 400],
  ])('answers a code aged %i ms with %i', async (ageMs, expectedStatus) => {
    const server = await createTestServer();
    const code = await requestTestCode(server, EMAIL);
    server.clock.advanceTime(ageMs);

    expect((await verifyCode(server, code)).statusCode).toBe(expectedStatus);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('answers the correct code after %i concurrent incorrect ones with %i', async (attemptCount, expectedStatus) => {
    const server = await createTestServer();
    const code = await requestTestCode(server, EMAIL);
    await sendIncorrectCodes(server, code, attemptCount);

    expect((await verifyCode(server, code)).statusCode).toBe(expectedStatus);
  });

  it('rejects a code that was used', async () => {
    const server = await createTestServer();
    const { code } = await signInWithCode(server, EMAIL);

    expect((await verifyCode(server, code)).statusCode).toBe(400);
  });

  it('rejects a code that a newer one replaced', async () => {
    const server = await createTestServer();
    const firstCode = await requestTestCode(server, EMAIL);
    server.clock.advanceTime(60_000);
    await signInWithCode(server, EMAIL);

    expect((await verifyCode(server, firstCode)).statusCode).toBe(400);
  });

  it('rejects a code that was sent to another email', async () => {
    const server = await createTestServer();
    const code = await requestTestCode(server, 'binh@example.com');

    expect((await verifyCode(server, code)).statusCode).toBe(400);
  });

  it('issues one token for two concurrent verifications', async () => {
    const server = await createTestServer();
    const code = await requestTestCode(server, EMAIL);

    const responses = await Promise.all([verifyCode(server, code), verifyCode(server, code)]);

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 400]);
  });
});

describe('credentials', () => {
  it('are stored hashed', async () => {
    const server = await createTestServer();
    const { code, token } = await signInWithCode(server, EMAIL);

    const row = await server.context.database
      .selectFrom(['signInCodes', 'sessions'])
      .selectAll()
      .executeTakeFirstOrThrow();

    expect([EMAIL, code, token, '127.0.0.1'].filter((value) => JSON.stringify(row).includes(value))).toEqual([]);
  });

  it('are never logged', async () => {
    const server = await createTestServer();
    await requestCodeWithoutMailServer(server);
    const client = await signInWithCode(server, EMAIL);
    await verifyCode(server, client.code);
    await client.sendRequest(updateAccountRoute, { body: { alias: '' } });

    const logText = server.logLines.join('');

    expect(logText).toContain('/auth/verify');
    expect(logText).not.toMatch(new RegExp(`${EMAIL}|${client.token}|(?<![\\d.:])${client.code}\\b`));
  });
});
