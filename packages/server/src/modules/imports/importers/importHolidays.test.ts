import { describe, expect, it } from 'vitest';

import { CANDLE_HEADER, writeCsvFile } from '../../../testing/importFixtures';
import { connectTestDatabase } from '../../../testing/testDatabase';
import { readHolidays } from '../../market/holidays';
import { importHolidays } from './importHolidays';

describe('importHolidays', () => {
  it('adds the dates that are not stored yet', async () => {
    const connection = await connectTestDatabase();
    const storedHolidays = await readHolidays(connection.database);

    await importHolidays(connection, await writeCsvFile('Ngày;Lý do', '01/01/2026;Tết Dương lịch', '26/01/2088;Tết'));

    expect(await readHolidays(connection.database)).toEqual([...storedHolidays, '2088-01-26']);
  });

  it.each([
    [CANDLE_HEADER, 'FPT,2026-03-24,9,9,9,9,5'],
    ['date,open,high,low,close', '2026-03-24,9,9,9,9'],
  ])('refuses a price file with the header %s', async (header, row) => {
    const connection = await connectTestDatabase();

    await expect(importHolidays(connection, await writeCsvFile(header, row))).rejects.toThrow(
      'does not belong in a list of holidays',
    );
  });
});
