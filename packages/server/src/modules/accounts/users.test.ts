import { describe, expect, it } from 'vitest';

import { getAccountRoute, INITIAL_CHART_DEFAULTS, updateAccountRoute, type AccountPreferences } from '@phin/core';

import { createTestServer } from '../../testing/testServer';
import { createTestUser } from '../../testing/testUser';
import { setModerator } from './users';

describe('PATCH /account', () => {
  it.each<Partial<AccountPreferences>>([
    {},
    { alias: "Cá mập'; DROP TABLE users" },
    { locale: 'en', isAlertEmailEnabled: false },
    { chartDefaults: { ...INITIAL_CHART_DEFAULTS, timeframe: '1h', isRsiVisible: true } },
  ])('changes only the fields of %j', async (changes) => {
    const user = await createTestUser(await createTestServer());
    const previousAccount = await user.callRoute(getAccountRoute);

    await user.callRoute(updateAccountRoute, { body: changes });

    expect(await user.callRoute(getAccountRoute)).toEqual({ ...previousAccount, ...changes });
  });

  it('ignores isModerator and email', async () => {
    const user = await createTestUser(await createTestServer());
    const body = { alias: 'An', isModerator: true, email: 'other@example.com' };

    const account = await user.callRoute(updateAccountRoute, { body });

    expect(account).toMatchObject({ isModerator: false, email: user.email });
  });
});

describe('setModerator', () => {
  it('makes the account a moderator', async () => {
    const server = await createTestServer();
    const user = await createTestUser(server);

    await setModerator(server.context.database, user.email);

    expect(await user.callRoute(getAccountRoute)).toMatchObject({ isModerator: true });
  });

  it('returns false for an unknown email', async () => {
    const { context } = await createTestServer();

    expect(await setModerator(context.database, 'unknown@example.com')).toBe(false);
  });
});
