import { once } from 'node:events';
import { connect } from 'node:net';
import { describe, expect, it } from 'vitest';

import { getAccountRoute } from '@phin/core';

import { createTestServer } from '../testing/testServer';
import { createTestUser } from '../testing/testUser';

describe('HTTP server', () => {
  it('returns 200 from /health when the database answers', async () => {
    const { app } = await createTestServer();

    const response = await app.inject('/health');

    expect([response.statusCode, response.json()]).toEqual([200, { status: 'ok' }]);
  });

  it('returns {code, message} for an unknown route', async () => {
    const { app } = await createTestServer();

    const response = await app.inject('/missing');

    expect([response.statusCode, response.json()]).toEqual([
      404,
      { code: 'not_found', message: 'No route matches GET /missing' },
    ]);
  });

  it('returns {code, message} for a malformed URL', async () => {
    const { app } = await createTestServer();

    const response = await app.inject('/%zz');

    expect(response.json()).toMatchObject({ code: 'invalid_request' });
  });

  it('returns rate_limited past rateLimitPerMinute', async () => {
    const { app } = await createTestServer({ rateLimitPerMinute: 1 });
    await app.inject('/openapi.json');

    const response = await app.inject('/openapi.json');

    expect([response.statusCode, response.json()]).toMatchObject([429, { code: 'rate_limited' }]);
  });

  it('counts a request with an invalid token toward the rate limit', async () => {
    const { app } = await createTestServer({ rateLimitPerMinute: 1 });
    const request = { url: '/account', headers: { authorization: 'Bearer unknown' } };
    await app.inject(request);

    expect((await app.inject(request)).statusCode).toBe(429);
  });

  it('returns {code, message} for headers above the size limit', async () => {
    const { app } = await createTestServer();
    const url = await app.listen({ host: '127.0.0.1', port: 0 });

    const response = await fetch(`${url}/quotes?symbols=${'FPT,'.repeat(5_000)}`);

    expect([response.status, await response.json()]).toMatchObject([413, { code: 'payload_too_large' }]);
  });

  it.each(['application/json', 'application/x-www-form-urlencoded'])(
    'accepts Content-Type %s on a request without a body',
    async (contentType) => {
      const server = await createTestServer();
      const { token } = await createTestUser(server);
      const headers = { authorization: `Bearer ${token}`, 'content-type': contentType };

      expect((await server.app.inject({ method: 'DELETE', url: '/account', headers })).statusCode).toBe(204);
    },
  );

  it('reads an empty cursor as the first page', async () => {
    const { app } = await createTestServer();

    expect((await app.inject('/news?cursor=')).json()).toEqual({ items: [], nextCursor: null });
  });

  it("sends the clock's time in the Date header", async () => {
    const { app } = await createTestServer();

    expect((await app.inject('/health')).headers.date).toBe('Mon, 02 Mar 2026 03:00:00 GMT');
  });

  it('advances the Date header with the clock', async () => {
    const { app, clock } = await createTestServer();
    await app.inject('/health');

    clock.advanceTime(1_000);

    expect((await app.inject('/health')).headers.date).toBe('Mon, 02 Mar 2026 03:00:01 GMT');
  });

  it("keeps private responses out of the phone's HTTP cache", async () => {
    const user = await createTestUser(await createTestServer());

    expect((await user.sendRequest(getAccountRoute)).headers['cache-control']).toBe('no-store');
  });

  it('logs no error for a request whose client resets the connection at once', async () => {
    const { app, logLines } = await createTestServer();
    const url = new URL(await app.listen({ host: '127.0.0.1', port: 0 }));
    const socket = connect(Number(url.port), url.hostname);
    await once(socket, 'connect');

    socket.write('GET /holidays HTTP/1.1\r\nHost: localhost\r\n\r\n');
    socket.resetAndDestroy();
    await fetch(new URL('/health', url));

    expect(logLines.filter((line) => line.includes('Request failed'))).toEqual([]);
  });

  it('describes its routes in an OpenAPI document', async () => {
    const { app } = await createTestServer();

    const response = await app.inject('/openapi.json');

    expect(response.json()).toHaveProperty(['paths', '/health', 'get', 'summary'], 'Check that the database answers');
  });
});
