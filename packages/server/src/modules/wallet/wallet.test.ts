import { describe, expect, it } from 'vitest';

import { getWalletRoute } from '@phin/core';

import { createTestServer } from '../../testing/testServer';
import { createTestUser } from '../../testing/testUser';

describe('GET /wallet', () => {
  it('returns 0 Coffee and the standard costs for a new account', async () => {
    const user = await createTestUser(await createTestServer());

    expect(await user.callRoute(getWalletRoute)).toEqual({
      userId: user.id,
      balance: 0,
      updatedAt: null,
      entitlement: { vip: false, expiresAt: null, source: null },
      costs: { quick_scan: 1, council: 5 },
      freeScansLeft: 0,
    });
  });
});
