import { describe, expect, it, vi } from 'vitest';
import { z } from 'zod';

import { defineRoute } from '@phin/core';

import { stubRoute, stubRouteError, type RouteStub } from '../testing/routeStubs';
import { createTestApi } from '../testing/testApi';

const publicRoute = defineRoute({
  method: 'GET',
  path: '/note',
  summary: 'Get the note',
  access: 'public',
  response: z.object({ text: z.string() }),
});
const userRoute = defineRoute({ ...publicRoute, access: 'user' });

function stubResponse(response: Awaited<ReturnType<RouteStub['respond']>>): RouteStub {
  return { route: publicRoute, respond: () => Promise.resolve(response) };
}

describe('callRoute', () => {
  it('sends the path parameters, the body and the bearer token', async () => {
    const route = defineRoute({
      ...userRoute,
      method: 'PUT',
      path: '/notes/:symbol',
      params: z.object({ symbol: z.string() }),
      body: z.object({ text: z.string() }),
    });
    const { api, server } = await createTestApi([stubRoute(route, { text: '' })]);
    api.setToken('secret');

    await api.callRoute(route, { params: { symbol: 'FPT' }, body: { text: 'Quý 3' } });

    expect(server.getRequests(route)).toEqual([
      { params: { symbol: 'FPT' }, body: { text: 'Quý 3' }, token: 'secret' },
    ]);
  });

  it.each([
    ['a known code', 404, { code: 'unknown_symbol', message: '' }, 'unknown_symbol'],
    ['a code of a later server', 409, { code: 'new_code', message: '' }, 'unknown_error'],
    ["a proxy's error page", 502, '<html>Bad Gateway</html>', 'network_error'],
    ["a captive portal's page", 200, '<html>Log in to Wi-Fi</html>', 'network_error'],
  ])('rejects %s', async (_description, status, data, expectedCode) => {
    const { api } = await createTestApi([stubResponse({ status, data })]);

    await expect(api.callRoute(publicRoute)).rejects.toMatchObject({ code: expectedCode });
  });

  it("rejects a captive portal's page from a route without a response body", async () => {
    const route = defineRoute({ method: 'DELETE', path: '/note', summary: 'Delete the note', access: 'user' });
    const { api } = await createTestApi([{ ...stubResponse({ status: 200, data: '<html>Wi-Fi</html>' }), route }]);

    await expect(api.callRoute(route)).rejects.toMatchObject({ code: 'network_error' });
  });

  it.each([
    ['unauthorized', 'onUnauthorized'],
    ['insufficient_balance', 'onInsufficientBalance'],
  ] as const)('reports %s through %s', async (code, eventName) => {
    const { api } = await createTestApi([stubRouteError(userRoute, code)]);
    const listener = vi.fn();
    api[eventName](listener);

    await Promise.allSettled([api.callRoute(userRoute)]);

    expect(listener).toHaveBeenCalledOnce();
  });

  it("discards the previous user's response", async () => {
    const { api } = await createTestApi([stubRoute(userRoute, { text: 'private' })]);
    api.setToken('first');

    const response = api.callRoute(userRoute);
    api.setToken('second');

    await expect(response).rejects.toMatchObject({ code: 'cancelled' });
  });

  it("does not report a 401 of the previous user's token", async () => {
    const { api } = await createTestApi([stubRouteError(userRoute, 'unauthorized')]);
    const listener = vi.fn();
    api.onUnauthorized(listener);
    api.setToken('first');

    const response = api.callRoute(userRoute);
    api.setToken('second');
    await Promise.allSettled([response]);

    expect(listener).not.toHaveBeenCalled();
  });

  it('keeps a public response across a sign-in', async () => {
    const { api } = await createTestApi([stubRoute(publicRoute, { text: 'public' })]);

    const response = api.callRoute(publicRoute);
    api.setToken('first');

    expect(await response).toEqual({ text: 'public' });
  });

  it('does not report an aborted request as unreachable', async () => {
    const { api } = await createTestApi([stubRoute(publicRoute, { text: '' })]);
    const listener = vi.fn();
    api.onReachability(listener);
    const controller = new AbortController();

    const response = api.callRoute(publicRoute, { signal: controller.signal });
    controller.abort();
    await Promise.allSettled([response]);

    expect(listener).not.toHaveBeenCalled();
  });

  it('corrects the clock from the Date header', async () => {
    const headers = { date: 'Mon, 02 Mar 2020 03:00:00 GMT' };
    const { api, clock } = await createTestApi([stubResponse({ status: 200, data: {}, headers })]);

    await api.callRoute(publicRoute);

    expect(new Date(clock.getTime()).toISOString()).toMatch(/^2020-03-02T03:00/);
  });

  it('does not set the clock back from a cacheable response', async () => {
    const headers = { date: 'Mon, 02 Mar 2020 03:00:00 GMT', etag: '"1"' };
    const { api, clock } = await createTestApi([stubResponse({ status: 200, data: {}, headers })]);

    await api.callRoute(publicRoute);

    expect(clock.convertDeviceTime(1_000)).toBe(1_000);
  });
});
