import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { MAX_REQUEST_BODY_BYTES, type ApiRoute } from '@phin/core';

import { API_ROUTES, getRouteName } from '../testing/apiRoutes';
import { insertTestCouncil } from '../testing/reportFixtures';
import { createRunServer } from '../testing/runFixtures';
import { createFundedUser } from '../testing/walletFixtures';

const SEED = 20_270_108;
const REQUESTS_PER_ROUTE = 80;
const TIME = '2026-03-02T03:00:00.000Z';

const EDGE_NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308, 5e-324];
const EDGE_STRINGS = ['', ' ', '\0', 'a\ud800', "'; DROP TABLE users; --", '%', '{"a"}', 'x'.repeat(5_000)];
const EDGE_TIMES = ['0000-01-01T00:00:00Z', '2999-12-31T23:59:59-23:59', '2026-02-30T00:00:00Z'];
const replacementArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom<unknown>(...EDGE_NUMBERS, ...EDGE_STRINGS, ...EDGE_TIMES, null, undefined), weight: 3 },
  { arbitrary: fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }), weight: 1 },
);

/** Generates copies of `value` in which one part, at any depth, is replaced. */
function createMutationArbitrary(value: unknown): fc.Arbitrary<unknown> {
  if (typeof value !== 'object' || value === null) return replacementArbitrary;
  const partArbitraries = Object.entries(value).map(([key, part]) =>
    createMutationArbitrary(part).map((replacement) => Object.assign(structuredClone(value), { [key]: replacement })),
  );
  return fc.oneof(replacementArbitrary, ...partArbitraries, ...partArbitraries);
}

function createValidBodies(runId: string): Record<string, object> {
  const drawing = {
    id: randomUUID(),
    type: 'text',
    points: [{ t: TIME, price: 25_000 }],
    text: 'Đáy',
    color: '#529eff',
  };
  return {
    'POST /auth/code': { email: 'lan@example.com', locale: 'vi' },
    'POST /auth/verify': { email: 'lan@example.com', code: '123456' },
    'PATCH /account': { alias: 'Lan Anh', locale: 'en', isAlertEmailEnabled: false },
    'PUT /watchlists': {
      watchlists: [{ id: randomUUID(), name: 'Thép', order: 0, symbols: ['HPG'], updatedAt: TIME, deletedAt: TIME }],
    },
    'PUT /chart-settings/:symbol': {
      timeframe: '1D',
      mas: [20],
      rsiPeriod: 14,
      layers: ['news'],
      compare: ['FPT'],
      updatedAt: TIME,
    },
    'PUT /drawings/:symbol': { drawings: [{ ...drawing, updatedAt: TIME }] },
    'POST /alerts': { symbol: 'HPG', op: 'above', price: 30_000 },
    'POST /purchases': { productId: 'coffee_10', receipt: 'receipt' },
    'POST /runs': { id: randomUUID(), symbol: 'HPG', kind: 'council', question: 'Rủi ro?', expectedCost: 5 },
    'POST /reports': { runId, title: 'HPG sau báo cáo', price: 10 },
  };
}

const PARAMS = { id: randomUUID(), symbol: 'HPG' };
const VALID_QUERY = { symbol: 'HPG', symbols: 'HPG', tf: '1W', limit: '10', endTime: '1772420400000', filter: 'all' };
const urlValueArbitrary = fc.oneof(
  fc.constantFrom(...EDGE_NUMBERS.map(String), ...EDGE_TIMES, '\0', '%'),
  fc.string({ unit: 'grapheme' }),
);
const urlArbitrary = fc
  .tuple(fc.constantFrom(...Object.keys(VALID_QUERY), 'id', 'cursor', 'category'), urlValueArbitrary)
  .map(([name, value]) => ({ params: { ...PARAMS, [name]: value }, query: { ...VALID_QUERY, [name]: value } }));

const BODY_ROUTES = API_ROUTES.filter((route) => route.body);

async function createFuzzingSession() {
  const server = await createRunServer();
  const user = await createFundedUser(server, 1_000);

  async function findServerErrors(route: ApiRoute, requestArbitrary: fc.Arbitrary<object>) {
    const failures = [];
    for (const request of fc.sample(requestArbitrary, { seed: SEED, numRuns: REQUESTS_PER_ROUTE })) {
      const { statusCode } = await user.sendRequest(route, request as never);
      if (statusCode >= 500) failures.push({ route: getRouteName(route), request, statusCode });
    }
    return failures;
  }
  return { user, findServerErrors, validBodies: createValidBodies(await insertTestCouncil(server, user)) };
}

describe('every route', () => {
  it('has a valid body from which the fuzzer starts', () => {
    expect(Object.keys(createValidBodies(randomUUID())).sort()).toEqual(BODY_ROUTES.map(getRouteName).sort());
  });

  it.each(BODY_ROUTES)('$method $path answers a mutated body without a server error', async (route) => {
    const { findServerErrors, validBodies } = await createFuzzingSession();
    const bodyArbitrary = createMutationArbitrary(validBodies[getRouteName(route)]).filter(
      (body) => typeof body === 'object',
    );

    expect(
      await findServerErrors(
        route,
        bodyArbitrary.map((body) => ({ params: PARAMS, body })),
      ),
    ).toEqual([]);
  });

  it('answers a mutated path or query without a server error', async () => {
    const { findServerErrors } = await createFuzzingSession();
    const routes = API_ROUTES.filter((route) => route.params ?? route.query);

    const failures = await Promise.all(routes.map((route) => findServerErrors(route, urlArbitrary)));

    expect(failures.flat()).toEqual([]);
  });

  it('refuses a body over 256 KB', async () => {
    const { user } = await createFuzzingSession();
    const request = { params: PARAMS, body: { text: 'x'.repeat(MAX_REQUEST_BODY_BYTES) } };

    const responses = await Promise.all(BODY_ROUTES.map((route) => user.sendRequest(route, request as never)));

    expect(new Set(responses.map((response) => response.json<{ code: string }>().code))).toEqual(
      new Set(['payload_too_large']),
    );
  });

  it('refuses a guest when it requires a user', async () => {
    const { guest } = await createRunServer();
    const routes = API_ROUTES.filter((route) => route.access === 'user');

    const responses = await Promise.all(routes.map((route) => guest.sendRequest(route, { params: PARAMS } as never)));

    expect(new Set(responses.map((response) => response.statusCode))).toEqual(new Set([401]));
  });
});
