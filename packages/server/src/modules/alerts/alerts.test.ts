import { describe, expect, it } from 'vitest';

import { acknowledgeAlertRoute, createAlertRoute, deleteAlertRoute, listAlertsRoute } from '@phin/core';

import { addTestAssets } from '../../testing/marketFixtures';
import { createTestServer } from '../../testing/testServer';
import { createTestUser } from '../../testing/testUser';

const NEW_ALERT = { symbol: 'HPG', op: 'above', price: 26_500 } as const;

async function createServerWithUser() {
  const server = await createTestServer();
  await addTestAssets(server, [{ symbol: 'HPG' }]);
  return { server, user: await createTestUser(server) };
}

describe('POST /alerts', () => {
  it('creates one active alert from two identical requests', async () => {
    const { user } = await createServerWithUser();

    await Promise.all([1, 2].map(() => user.callRoute(createAlertRoute, { body: NEW_ALERT })));

    expect(await user.callRoute(listAlertsRoute)).toMatchObject({ alerts: [{ ...NEW_ALERT, active: true }] });
  });

  it('rejects all but 50 of 52 concurrent alerts', async () => {
    const { user } = await createServerWithUser();
    const bodies = Array.from({ length: 52 }, (_, index) => ({ ...NEW_ALERT, price: 30_000 + index }));

    const responses = await Promise.all(bodies.map((body) => user.sendRequest(createAlertRoute, { body })));

    const errors = responses
      .filter((response) => response.statusCode !== 200)
      .map((response) => response.json<unknown>());
    expect(errors).toMatchObject([{ code: 'alert_limit' }, { code: 'alert_limit' }]);
  });

  it.each([
    [{ symbol: 'NONE' }, 'unknown_symbol'],
    [{ price: 0 }, 'invalid_request'],
    [{ price: -1 }, 'invalid_request'],
  ])('rejects %j with %s', async (fields, expectedCode) => {
    const { user } = await createServerWithUser();

    const response = await user.sendRequest(createAlertRoute, { body: { ...NEW_ALERT, ...fields } });

    expect(response.json()).toMatchObject({ code: expectedCode });
  });
});

describe('DELETE /alerts/:id', () => {
  it('deletes the alert', async () => {
    const { user } = await createServerWithUser();
    const { id } = await user.callRoute(createAlertRoute, { body: NEW_ALERT });

    await user.callRoute(deleteAlertRoute, { params: { id } });

    expect(await user.callRoute(listAlertsRoute)).toEqual({ alerts: [] });
  });

  it("returns 404 for another user's alert", async () => {
    const { server, user } = await createServerWithUser();
    const { id } = await user.callRoute(createAlertRoute, { body: NEW_ALERT });
    const otherUser = await createTestUser(server);

    const response = await otherUser.sendRequest(deleteAlertRoute, { params: { id } });

    expect(response.statusCode).toBe(404);
  });
});

describe('POST /alerts/:id/acknowledge', () => {
  it('marks a fired alert as acknowledged', async () => {
    const { server, user } = await createServerWithUser();
    const { id } = await user.callRoute(createAlertRoute, { body: NEW_ALERT });
    await server.context.database
      .updateTable('priceAlerts')
      .set({ firedAt: new Date(0), firedPrice: 26_500 })
      .execute();

    await user.callRoute(acknowledgeAlertRoute, { params: { id } });

    expect(await user.callRoute(listAlertsRoute)).toMatchObject({ alerts: [{ isAcknowledged: true }] });
  });
});
