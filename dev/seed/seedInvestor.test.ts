import { describe, expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase } from '@phin/server/testing/localPostgres';
import { createTestServer } from '@phin/server/testing/testServer';

import { seedInvestor } from './seedInvestor';

describe('seedInvestor', () => {
  it('adds nothing on a second call', async () => {
    const database = await createTemporaryDatabase();
    onTestFinished(() => database.drop());
    const { context } = await createTestServer({ databaseUrl: database.url });

    await seedInvestor(context);
    await seedInvestor(context);

    expect(await context.database.selectFrom('users').select('id').execute()).toHaveLength(4);
    expect(await context.database.selectFrom('watchlists').select('id').execute()).toHaveLength(3);
  });
});
