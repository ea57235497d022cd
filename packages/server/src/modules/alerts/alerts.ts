import type { Selectable } from 'kysely';

import { isValidPrice, MAX_ACTIVE_ALERTS, type NewAlert, type PriceAlert } from '@phin/core';

import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/ApiError';
import { lockActiveUser } from '../accounts/users';
import type { AlertTables } from './tables';

/** Covers every active alert, plus as many that fired since the app was last open. */
const MAX_LISTED_ALERTS = 2 * MAX_ACTIVE_ALERTS;

export type AlertRow = Selectable<AlertTables['priceAlerts']>;

export function convertToAlert({ createdAt, firedAt, isEmailSent, ...fields }: AlertRow): PriceAlert {
  return {
    ...fields,
    active: firedAt === null,
    createdAt: createdAt.toISOString(),
    firedAt: firedAt?.toISOString() ?? null,
  };
}

export async function listAlerts(database: Database, userId: string): Promise<PriceAlert[]> {
  const rows = await database
    .selectFrom('priceAlerts')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('firedAt', (order) => order.desc().nullsFirst())
    .orderBy('createdAt', 'desc')
    .limit(MAX_LISTED_ALERTS)
    .execute();
  return rows.map(convertToAlert);
}

/** Returns an identical active alert instead of adding one, so that a retried request notifies once. */
export async function createAlert(
  { database, clock, market }: Pick<ServerContext, 'database' | 'clock' | 'market'>,
  userId: string,
  { symbol, op, price }: NewAlert,
): Promise<PriceAlert> {
  const { kind } = market.getAsset(symbol);
  if (!isValidPrice(price, kind)) throw new ApiError('invalid_request', `price ${price} is out of range for a ${kind}`);

  const row = await database.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, userId);
    const activeRows = await transaction
      .selectFrom('priceAlerts')
      .selectAll()
      .where('userId', '=', userId)
      .where('firedAt', 'is', null)
      .execute();
    const identicalRow = activeRows.find(
      (other) => other.symbol === symbol && other.op === op && other.price === price,
    );
    if (identicalRow !== undefined) return identicalRow;
    if (activeRows.length >= MAX_ACTIVE_ALERTS) {
      throw new ApiError('alert_limit', `A user can have at most ${MAX_ACTIVE_ALERTS} active alerts`);
    }
    return transaction
      .insertInto('priceAlerts')
      .values({ userId, symbol, op, price, createdAt: new Date(clock.getTime()) })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
  return convertToAlert(row);
}

export async function deleteAlert(database: Database, userId: string, alertId: string): Promise<void> {
  await database
    .deleteFrom('priceAlerts')
    .where('id', '=', alertId)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `No alert has the id ${alertId}`));
}

export async function acknowledgeAlert(database: Database, userId: string, alertId: string): Promise<void> {
  await database
    .updateTable('priceAlerts')
    .set({ isAcknowledged: true })
    .where('id', '=', alertId)
    .where('userId', '=', userId)
    .where('firedAt', 'is not', null)
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `No fired alert has the id ${alertId}`));
}
