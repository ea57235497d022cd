import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { describe, expect, it } from 'vitest';

import { importCandles } from '../modules/imports';
import { CANDLE_HEADER, connectImportDatabase, countBlockedConnections, writeCsvFile } from '../testing/importFixtures';
import { createTestServer } from '../testing/testServer';
import { createTestUser } from '../testing/testUser';

const ENTRY_POINT = fileURLToPath(new URL('main.ts', import.meta.url));

/** Rejects with `code` and `stderr` when the command exits with an error. */
function runAdmin(databaseUrl: string, ...commandArguments: string[]) {
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  return promisify(execFile)(process.execPath, ['--import', 'tsx', ENTRY_POINT, ...commandArguments], { env });
}

describe('import commands', () => {
  it('passes its options on and prints a summary', async () => {
    const { databaseUrl } = await connectImportDatabase();
    const filePath = await writeCsvFile(
      `${CANDLE_HEADER},note`,
      'FPT,2/3/2026,120,120,120,120,5,',
      'XYZ,2/3/2026,1,1,1,1,5,',
    );

    const { stdout } = await runAdmin(
      databaseUrl,
      'import-candles',
      filePath,
      '--price-unit=thousand-vnd',
      '--date-order=dmy',
    );

    expect(stdout.split('\n')).toEqual([
      `Imported ${filePath}`,
      '  Rows read                2',
      '  Inserted                 1',
      '  Updated                  0',
      '  Unchanged or repeated    0',
      '  Skipped, unknown symbol  1, such as "XYZ"',
      '  Ignored columns          "note"',
      '  Timeframe                1D',
      '  Stock price unit         thousand-vnd',
      '',
    ]);
  });

  it('exits with 1 and one line for an unreadable row', async () => {
    const { databaseUrl } = await connectImportDatabase();

    await expect(runAdmin(databaseUrl, 'import-holidays', await writeCsvFile('date', 'Tết'))).rejects.toMatchObject({
      code: 1,
      stderr: 'Line 2, column "date": "Tết" is not a date. Nothing was imported.\n',
    });
  });

  it('leaves nothing behind when the process is killed between its insert and its update', async () => {
    const connection = await connectImportDatabase();
    await importCandles(connection, await writeCsvFile(CANDLE_HEADER, 'FPT,2026-03-24,9,9,9,9,5'));
    const filePath = await writeCsvFile(CANDLE_HEADER, 'FPT,2026-03-24,8,8,8,8,5', 'FPT,2026-03-25,7,7,7,7,5');
    const blockingTransaction = await connection.database.startTransaction().execute();
    await blockingTransaction.selectFrom('candles').selectAll().forUpdate().execute();

    const command = runAdmin(connection.databaseUrl, 'import-candles', filePath);
    await expect.poll(() => countBlockedConnections(connection), { timeout: 50_000 }).toBe(1);
    command.child.kill('SIGKILL');
    await expect(command).rejects.toMatchObject({ signal: 'SIGKILL' });
    await blockingTransaction.rollback().execute();

    expect(await importCandles(connection, filePath)).toMatchObject({ insertedCount: 1, updatedCount: 1 });
  });
});

describe('account commands', () => {
  it('grants Coffee to an email in any case', async () => {
    const server = await createTestServer();
    const { email } = await createTestUser(server);

    const { stdout } = await runAdmin(server.context.databaseUrl, 'grant-coffee', email.toUpperCase(), '25');

    expect(stdout).toBe(`${email} now has 25 Coffee.\n`);
  });

  it('makes an account a moderator', async () => {
    const server = await createTestServer();
    const { email } = await createTestUser(server);

    await runAdmin(server.context.databaseUrl, 'set-moderator', email);

    expect(await server.context.database.selectFrom('users').select('isModerator').execute()).toEqual([
      { isModerator: true },
    ]);
  });

  it('exits with 1 when a balance differs from its ledger', async () => {
    const server = await createTestServer();
    const { id } = await createTestUser(server);
    await server.context.database
      .insertInto('wallets')
      .values({ userId: id, balance: 7, updatedAt: new Date(0) })
      .execute();

    await expect(runAdmin(server.context.databaseUrl, 'verify-ledger')).rejects.toMatchObject({
      code: 1,
      stderr: `User ${id} has a balance of 7, but ledger entries that sum to 0.\n`,
    });
  });
});

it('names DATABASE_URL when it is not set', async () => {
  await expect(runAdmin('', 'verify-ledger')).rejects.toMatchObject({
    code: 1,
    stderr: 'Set DATABASE_URL to the address of the database.\n',
  });
});
