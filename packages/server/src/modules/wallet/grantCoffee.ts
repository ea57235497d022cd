import { emailSchema } from '@phin/core';

import type { Database } from '../../database/connection';
import { ApiError } from '../../http/ApiError';
import { findUserByEmail } from '../accounts/users';
import { changeBalance, lockWallets } from './ledger';

const MAX_GRANT_AMOUNT = 1_000_000;

export interface CoffeeGrant {
  email: string;
  /** A negative amount takes Coffee back. */
  amount: number;
  time: number;
}

/** Adjusts the balance of an account on the operator's behalf, and returns the new balance. */
export async function grantCoffee(database: Database, { email, amount, time }: CoffeeGrant): Promise<number> {
  if (!Number.isInteger(amount) || amount === 0 || Math.abs(amount) > MAX_GRANT_AMOUNT) {
    const range = `from -${MAX_GRANT_AMOUNT} to ${MAX_GRANT_AMOUNT}`;
    throw new ApiError('invalid_request', `amount must be a non-zero integer ${range}, received ${amount}`);
  }
  const user = await findUserByEmail(database, emailSchema.catch('').parse(email));
  if (user === null) throw new ApiError('not_found', `No account has the email ${email}`);

  return database.transaction().execute(async (transaction) => {
    await lockWallets(transaction, [user.id]);
    return changeBalance(transaction, { userId: user.id, delta: amount, reason: 'adjustment', refId: null, time });
  });
}
