import type { Holidays } from '@phin/core';

import type { Database } from '../../database/connection';

export async function readHolidays(database: Database): Promise<Holidays> {
  const rows = await database.selectFrom('holidays').select('date').orderBy('date').execute();
  return rows.map((row) => row.date);
}
