import { describe, expect, it } from 'vitest';

import { connectTestDatabase } from '../../testing/testDatabase';
import { upsertUser } from '../accounts/users';
import { grantCoffee } from './grantCoffee';
import { changeBalance, lockWallets, type BalanceChange } from './ledger';
import { verifyLedger } from './verifyLedger';

const EMAIL = 'lan@example.com';

async function createWallet(balance: number) {
  const { database } = await connectTestDatabase();
  const { id: userId } = await upsertUser(database, EMAIL, 'vi', 0);
  await grantCoffee(database, { email: EMAIL, amount: balance, time: 0 });

  function commitChange(change: Pick<BalanceChange, 'delta' | 'reason' | 'refId'>) {
    return database.transaction().execute(async (transaction) => {
      await lockWallets(transaction, [userId]);
      return changeBalance(transaction, { ...change, userId, time: 0 });
    });
  }

  return { database, userId, commitChange };
}

describe('changeBalance', () => {
  it('can spend the whole balance', async () => {
    const { commitChange } = await createWallet(5);

    expect(await commitChange({ delta: -5, reason: 'council', refId: 'run' })).toBe(0);
  });

  it('throws insufficient_balance instead of going below 0', async () => {
    const { commitChange } = await createWallet(4);

    const change = commitChange({ delta: -5, reason: 'council', refId: 'run' });

    await expect(change).rejects.toMatchObject({ code: 'insufficient_balance' });
  });

  it('rejects a second entry with the same reason and refId', async () => {
    const { commitChange } = await createWallet(1);
    await commitChange({ delta: 5, reason: 'refund', refId: 'run' });

    await expect(commitChange({ delta: 5, reason: 'refund', refId: 'run' })).rejects.toThrow('duplicate key');
  });
});

describe('lockWallets', () => {
  it('throws outside a transaction', async () => {
    const { database, userId } = await createWallet(1);

    await expect(lockWallets(database, [userId])).rejects.toThrow('transaction must be an open transaction');
  });
});

describe('grantCoffee', () => {
  it('ignores the case and surrounding spaces of email', async () => {
    const { database } = await createWallet(5);

    expect(await grantCoffee(database, { email: ' Lan@Example.com ', amount: 10, time: 0 })).toBe(15);
  });

  it.each([
    { email: 'nobody@example.com', amount: 1, expectedMessage: 'No account has the email nobody@example.com' },
    { email: EMAIL, amount: 1.5, expectedMessage: 'amount must be a non-zero integer' },
    { email: EMAIL, amount: 1e10, expectedMessage: 'from -1000000 to 1000000, received 10000000000' },
  ])('rejects $amount Coffee for $email', async ({ email, amount, expectedMessage }) => {
    const { database } = await createWallet(5);

    await expect(grantCoffee(database, { email, amount, time: 0 })).rejects.toThrow(expectedMessage);
  });
});

describe('verifyLedger', () => {
  it('reports a balance that was changed without a ledger entry', async () => {
    const { database, userId } = await createWallet(5);

    await database.updateTable('wallets').set({ balance: 9 }).execute();

    expect(await verifyLedger(database)).toEqual([{ userId, balance: 9, ledgerSum: 5 }]);
  });
});
