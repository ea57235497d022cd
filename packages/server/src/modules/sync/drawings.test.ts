import { describe, expect, it } from 'vitest';

import { listDrawingsRoute, putDrawingsRoute, type Drawing } from '@phin/core';

import { insertTestAssets } from '../../testing/marketFixtures';
import { createTestDrawing } from '../../testing/syncFixtures';
import { createTestServer } from '../../testing/testServer';
import { createTestUser, type TestUser } from '../../testing/testUser';

const TREND_LINE = createTestDrawing({ id: 'trend-line' });

function putDrawings(user: TestUser, drawings: Drawing[], symbol = 'VNM') {
  return user.sendRequest(putDrawingsRoute, { params: { symbol }, body: { drawings } });
}

async function listDrawings(user: TestUser, symbol = 'VNM') {
  return (await user.callRoute(listDrawingsRoute, { params: { symbol } })).drawings;
}

async function createUserWithDrawings(drawings: Drawing[]) {
  const server = await createTestServer();
  const user = await createTestUser(server);
  await user.callRoute(putDrawingsRoute, { params: { symbol: 'VNM' }, body: { drawings } });
  return { server, user };
}

describe('PUT /drawings/:symbol', () => {
  it('stores a text drawing as it was sent', async () => {
    const points = [{ t: '2026-03-10T00:00:00.000Z', price: 0.0000121 }];
    const drawing = createTestDrawing({ type: 'text', points, text: 'Vùng hỗ trợ <b>mạnh</b>' });

    const { user } = await createUserWithDrawings([drawing]);

    expect(await listDrawings(user)).toEqual([{ ...drawing, userId: user.id, symbol: 'VNM', adjustmentFactor: 1 }]);
  });

  it('keeps the drawings of two devices in creation order', async () => {
    const { user } = await createUserWithDrawings([TREND_LINE]);

    await putDrawings(user, [createTestDrawing({ id: 'rectangle', type: 'rect' })]);

    expect(await listDrawings(user)).toMatchObject([{ id: 'trend-line' }, { id: 'rectangle' }]);
  });

  it('keeps a drawing deleted when another device uploads an older edit', async () => {
    const { user } = await createUserWithDrawings([TREND_LINE]);
    await putDrawings(user, [{ ...TREND_LINE, updatedAt: '2026-03-02T02:30:00Z', deletedAt: '2026-03-02T02:30:00Z' }]);

    await putDrawings(user, [{ ...TREND_LINE, color: '#0ecb81', updatedAt: '2026-03-02T02:15:00Z' }]);

    expect(await listDrawings(user)).toEqual([]);
  });

  it.each([
    ['VNM', { code: 'drawing_limit' }],
    ['FPT', { drawings: [{ id: 'trend-line' }] }],
  ])('with 200 drawings on VNM, answers one more on %s with %j', async (symbol, expectedBody) => {
    const { user } = await createUserWithDrawings(Array.from({ length: 200 }, () => createTestDrawing()));

    const response = await putDrawings(user, [TREND_LINE], symbol);

    expect(response.json()).toMatchObject(expectedBody);
  });

  it('returns payload_too_large for a body above 256 KB', async () => {
    const { user } = await createUserWithDrawings([]);

    const response = await putDrawings(user, Array<Drawing>(2_000).fill(TREND_LINE));

    expect([response.statusCode, response.json()]).toMatchObject([413, { code: 'payload_too_large' }]);
  });

  it('separates the drawings of two users who send the same id', async () => {
    const { user, server } = await createUserWithDrawings([TREND_LINE]);
    const otherUser = await createTestUser(server);

    await putDrawings(otherUser, [{ ...TREND_LINE, type: 'rect', updatedAt: '2026-03-02T02:30:00Z' }]);

    expect([await listDrawings(user), await listDrawings(otherUser)]).toMatchObject([
      [{ type: 'trend' }],
      [{ type: 'rect' }],
    ]);
  });
});

describe('a line from 60,000 to 64,000 after a two-for-one split', () => {
  async function createUserBeforeSplit(drawings: Drawing[], splitSymbol = 'VNM') {
    const { user, server } = await createUserWithDrawings(drawings);
    await insertTestAssets(server.context.database, [{ symbol: splitSymbol, adjustmentFactor: 0.5 }]);
    return user;
  }

  async function listPrices(user: TestUser) {
    return (await listDrawings(user)).flatMap(({ points }) => points.map(({ price }) => price));
  }

  it('is halved when it was stored before the split', async () => {
    expect(await listPrices(await createUserBeforeSplit([TREND_LINE]))).toEqual([30_000, 32_000]);
  });

  it('is unchanged when another symbol was split', async () => {
    expect(await listPrices(await createUserBeforeSplit([TREND_LINE], 'FPT'))).toEqual([60_000, 64_000]);
  });

  it.each([
    [1, [30_000, 32_000]],
    [0.5, [60_000, 64_000]],
    [undefined, [60_000, 64_000]],
  ])('uploaded with adjustmentFactor %s is returned at %j', async (adjustmentFactor, expectedPrices) => {
    const user = await createUserBeforeSplit([TREND_LINE]);

    await putDrawings(user, [{ ...TREND_LINE, adjustmentFactor }]);

    expect(await listPrices(user)).toEqual(expectedPrices);
  });
});
