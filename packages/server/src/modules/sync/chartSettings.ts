import { createChartSettings, isSuperseded, type ChartSettings } from '@phin/core';

import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { getUser, lockActiveUser } from '../accounts/users';
import type { ChartKey } from './tables';
import { clampTimestamp } from './versioning';

type VersionedChartSettings = ChartSettings & { updatedAt: string };

async function findChartSettings(
  database: Database,
  { userId, symbol }: ChartKey,
): Promise<(VersionedChartSettings & ChartKey) | undefined> {
  const row = await database
    .selectFrom('chartSettings')
    .select(['settings', 'updatedAt'])
    .where('userId', '=', userId)
    .where('symbol', '=', symbol)
    .executeTakeFirst();
  return row && { ...row.settings, userId, symbol, updatedAt: row.updatedAt.toISOString() };
}

/** Returns the user's chart defaults with a null `updatedAt` when the chart has no settings. */
export async function getChartSettings(
  database: Database,
  chartKey: ChartKey,
): Promise<ChartSettings & ChartKey & { updatedAt: string | null }> {
  const storedSettings = await findChartSettings(database, chartKey);
  if (storedSettings) return storedSettings;
  const { chartDefaults } = await getUser(database, chartKey.userId);
  return { ...createChartSettings(chartDefaults), ...chartKey, updatedAt: null };
}

/** Returns the winning settings. */
export function mergeChartSettings(
  { clock, database }: Pick<ServerContext, 'clock' | 'database'>,
  chartKey: ChartKey,
  incomingSettings: VersionedChartSettings,
): Promise<VersionedChartSettings & ChartKey> {
  return database.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, chartKey.userId);
    const storedSettings = await findChartSettings(transaction, chartKey);
    if (storedSettings && isSuperseded(incomingSettings, storedSettings)) return storedSettings;

    const { updatedAt, ...settings } = incomingSettings;
    const columns = { settings, updatedAt: clampTimestamp(updatedAt, clock.getTime()) };
    await transaction
      .insertInto('chartSettings')
      .values({ ...chartKey, ...columns })
      .onConflict((conflict) => conflict.columns(['userId', 'symbol']).doUpdateSet(columns))
      .execute();
    return { ...settings, ...chartKey, updatedAt: columns.updatedAt.toISOString() };
  });
}
