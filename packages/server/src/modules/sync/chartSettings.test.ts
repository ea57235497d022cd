import { describe, expect, it } from 'vitest';

import { getChartSettingsRoute, INITIAL_CHART_DEFAULTS, putChartSettingsRoute, updateAccountRoute } from '@phin/core';

import { createTestChartSettings } from '../../testing/syncFixtures';
import { createTestServer } from '../../testing/testServer';
import { createTestUser, type TestUser } from '../../testing/testUser';

const params = { symbol: 'HPG' };

function putSettings(user: TestUser, overrides?: Parameters<typeof createTestChartSettings>[0]) {
  return user.callRoute(putChartSettingsRoute, { params, body: createTestChartSettings(overrides) });
}

describe('GET /chart-settings/:symbol', () => {
  it('returns the stored settings', async () => {
    const user = await createTestUser(await createTestServer());
    const body = createTestChartSettings({ emas: [12], isLogScale: true });
    await user.callRoute(putChartSettingsRoute, { params, body });

    expect(await user.callRoute(getChartSettingsRoute, { params })).toMatchObject({ ...body, symbol: 'HPG' });
  });

  it("returns the account's chart defaults for a symbol without settings", async () => {
    const user = await createTestUser(await createTestServer());
    await user.callRoute(updateAccountRoute, {
      body: { chartDefaults: { ...INITIAL_CHART_DEFAULTS, timeframe: '1h' } },
    });

    const settings = await user.callRoute(getChartSettingsRoute, { params });

    expect(settings).toMatchObject({ timeframe: '1h', mas: [20, 50, 200], compare: [], updatedAt: null });
  });

  it("does not return another user's settings", async () => {
    const server = await createTestServer();
    await putSettings(await createTestUser(server));
    const otherUser = await createTestUser(server);

    expect(await otherUser.callRoute(getChartSettingsRoute, { params })).toMatchObject({
      compare: [],
      updatedAt: null,
    });
  });
});

describe('PUT /chart-settings/:symbol', () => {
  it('answers an older write with the stored settings', async () => {
    const user = await createTestUser(await createTestServer());
    await putSettings(user, { timeframe: '1M', updatedAt: '2026-03-02T02:00:00Z' });

    const settings = await putSettings(user, { timeframe: '1m', updatedAt: '2026-03-02T01:00:00Z' });

    expect(settings.timeframe).toBe('1M');
  });

  it("clamps a future updatedAt to the server's time", async () => {
    const user = await createTestUser(await createTestServer());

    const settings = await putSettings(user, { updatedAt: '2026-03-03T03:00:00Z' });

    expect(settings.updatedAt).toBe('2026-03-02T03:00:00.000Z');
  });
});
