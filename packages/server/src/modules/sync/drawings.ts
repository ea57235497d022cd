import { sql } from 'kysely';

import { MAX_DRAWING_COUNT, rescaleDrawing, type Drawing } from '@phin/core';

import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/ApiError';
import { lockActiveUser } from '../accounts/users';
import { readAdjustmentFactor } from '../market/priceAdjustment';
import type { ChartKey } from './tables';
import { convertToVersionColumns, convertToVersionFields, planMerge } from './versioning';

/** Returns a chart's drawings in creation order, at adjusted prices, and the tombstones whose id is in `tombstoneIds`. */
export async function listDrawings(
  database: Database,
  { userId, symbol }: ChartKey,
  tombstoneIds: readonly string[] = [],
): Promise<(Drawing & ChartKey)[]> {
  const rows = await database
    .selectFrom('drawings')
    .select(['userId', 'symbol', 'id', 'type', 'points', 'adjustmentFactor', 'text', 'color', 'updatedAt', 'deletedAt'])
    .where('userId', '=', userId)
    .where('symbol', '=', symbol)
    .where(sql<boolean>`(deleted_at IS NULL OR id = ANY(${tombstoneIds}))`)
    .orderBy('sequenceNumber')
    .execute();
  const adjustmentFactor = await readAdjustmentFactor(database, symbol);
  return rows.map((row) =>
    rescaleDrawing({ ...row, ...convertToVersionFields(row), text: row.text ?? undefined }, adjustmentFactor),
  );
}

/** Applies every winning drawing of `drawings`, or none when the result would exceed `MAX_DRAWING_COUNT`. */
export function mergeDrawings(
  { clock, database }: Pick<ServerContext, 'clock' | 'database'>,
  chartKey: ChartKey,
  drawings: readonly Drawing[],
): Promise<(Drawing & ChartKey)[]> {
  const ids = drawings.map(({ id }) => id);
  return database.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, chartKey.userId);
    const storedDrawings = await listDrawings(transaction, chartKey, ids);
    const { acceptedRecords, activeCount } = planMerge(storedDrawings, drawings);
    if (acceptedRecords.length === 0) return storedDrawings;
    if (activeCount > MAX_DRAWING_COUNT) {
      throw new ApiError('drawing_limit', `drawings would total ${activeCount}; the limit is ${MAX_DRAWING_COUNT}`);
    }

    const time = clock.getTime();
    const currentFactor = await readAdjustmentFactor(transaction, chartKey.symbol);
    const rows = acceptedRecords.map((drawing) => ({
      ...drawing,
      ...convertToVersionColumns(drawing, time),
      ...chartKey,
      points: JSON.stringify(drawing.points),
      adjustmentFactor: drawing.adjustmentFactor ?? currentFactor,
    }));
    await transaction
      .insertInto('drawings')
      .values(rows)
      .onConflict((conflict) =>
        conflict.columns(['userId', 'symbol', 'id']).doUpdateSet((builder) => ({
          type: builder.ref('excluded.type'),
          points: builder.ref('excluded.points'),
          adjustmentFactor: builder.ref('excluded.adjustmentFactor'),
          text: builder.ref('excluded.text'),
          color: builder.ref('excluded.color'),
          updatedAt: builder.ref('excluded.updatedAt'),
          deletedAt: builder.ref('excluded.deletedAt'),
        })),
      )
      .execute();
    return listDrawings(transaction, chartKey, ids);
  });
}
