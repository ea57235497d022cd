import { sql } from 'kysely';

import type { PriceAlert, Quote } from '@phin/core';

import { publishEvents } from '../../background/eventBus';
import { enqueueJobs } from '../../background/jobQueue';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { userMessageEvent } from '../stream/userMessages';
import { alertEmailJob } from './alertEmail';
import { convertToAlert, type AlertRow } from './alerts';
import { canFireAlerts } from './canFireAlerts';

/** Keeps each transaction short when one market move reaches thousands of alerts. */
const ALERTS_PER_TRANSACTION = 200;

/**
 * Reads only the reached range of `price_alerts_active_index` for each quote. The row lock makes exactly one
 * transaction deactivate an alert, and SKIP LOCKED lets the others go on without waiting or deadlocking.
 */
async function deactivateReachedAlerts(
  transaction: Database,
  quotes: readonly Quote[],
  firedAt: Date,
): Promise<PriceAlert[]> {
  const symbols = quotes.map((quote) => quote.symbol);
  const lastPrices = quotes.map((quote) => quote.last);
  const { rows } = await sql<AlertRow>`
    WITH reached AS MATERIALIZED (
      SELECT candidate.id, quote.last
      FROM unnest(${symbols}::text[], ${lastPrices}::float8[]) AS quote (symbol, last)
      CROSS JOIN LATERAL (
        VALUES ('above', '-Infinity'::float8, quote.last), ('below', quote.last, 'Infinity'::float8)
      ) AS bounds (op, min_price, max_price)
      CROSS JOIN LATERAL (
        SELECT id FROM price_alerts
        WHERE fired_at IS NULL AND symbol = quote.symbol AND op = bounds.op AND price BETWEEN min_price AND max_price
        FOR NO KEY UPDATE SKIP LOCKED
      ) AS candidate
      LIMIT ${ALERTS_PER_TRANSACTION}
    )
    UPDATE price_alerts SET fired_at = ${firedAt}, fired_price = reached.last
    FROM reached
    WHERE price_alerts.id = reached.id
    RETURNING price_alerts.*
  `.execute(transaction);
  return rows.map(convertToAlert);
}

async function enqueueNotifications(transaction: Database, alerts: readonly PriceAlert[]): Promise<void> {
  const messages = alerts.map((alert) => ({ userId: alert.userId, message: { type: 'alert' as const, alert } }));
  const emailPayloads = alerts.map((alert) => ({ alertId: alert.id }));
  await publishEvents(transaction, userMessageEvent, messages);
  await enqueueJobs(transaction, alertEmailJob, emailPayloads);
}

/** Fires the active alerts that `quotes` reach. An alert's stream message and email job commit with its deactivation. */
export async function fireAlerts(
  { database, clock, market }: Pick<ServerContext, 'database' | 'clock' | 'market'>,
  quotes: readonly Quote[],
): Promise<void> {
  const time = clock.getTime();
  const holidays = market.getHolidays();
  const freshQuotes = quotes.filter((quote) => {
    const asset = market.findAsset(quote.symbol);
    return asset !== undefined && canFireAlerts({ quote, asset, time, holidays });
  });
  if (freshQuotes.length === 0) return;

  let firedCount: number;
  do {
    firedCount = await database.transaction().execute(async (transaction) => {
      const alerts = await deactivateReachedAlerts(transaction, freshQuotes, new Date(time));
      if (alerts.length > 0) await enqueueNotifications(transaction, alerts);
      return alerts.length;
    });
  } while (firedCount === ALERTS_PER_TRANSACTION);
}
