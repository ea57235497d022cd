import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { createRunRoute } from '@phin/core';

import { verifyLedger } from '../modules/wallet/verifyLedger';
import { executeStatement } from '../testing/localPostgres';
import { insertTestAssets } from '../testing/marketFixtures';
import { createRunRequest, createRunServer, finishTestRun } from '../testing/runFixtures';
import type { TestServer } from '../testing/testServer';
import { createFundedUser, getBalance } from '../testing/walletFixtures';

const INITIAL_BALANCE = 200;
const ROUND_COUNT = 3;
const REQUESTS_PER_ROUND = 30;

/** Resolves once every backend has exited, since pg_terminate_backend only signals it. */
async function dropConnections({ context: { databaseUrl } }: TestServer) {
  const { rows } = await executeStatement(
    databaseUrl,
    `SELECT pid, pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`,
  );
  const pids = (rows as { pid: number }[]).map(({ pid }) => pid);
  await expect
    .poll(() => executeStatement(databaseUrl, 'SELECT FROM pg_stat_activity WHERE pid = ANY($1)', [pids]))
    .toMatchObject({ rowCount: 0 });
}

/** Starts paid runs in rounds, and drops every connection as soon as the first request of a round has a response. */
async function runInterruptedLoad() {
  const server = await createRunServer();
  const user = await createFundedUser(server, INITIAL_BALANCE);
  const responses = [];
  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex++) {
    const requests = Array.from({ length: REQUESTS_PER_ROUND }, () =>
      user.sendRequest(createRunRoute, { body: createRunRequest() }),
    );
    await Promise.race(requests);
    await dropConnections(server);
    responses.push(...(await Promise.all(requests)));
  }
  await expect.poll(async () => (await server.app.inject('/health')).statusCode).toBe(200);
  return { server, user, responses };
}

async function countRuns({ context }: TestServer, status: string) {
  const { rows } = await sql<{ count: number }>`SELECT count(*) FROM runs WHERE status = ${status}`.execute(
    context.database,
  );
  return rows[0]!.count;
}

describe('database connections dropped under load', () => {
  it('answers each request with success or 503', async () => {
    const { responses } = await runInterruptedLoad();

    expect(responses.filter(({ statusCode }) => ![202, 503].includes(statusCode)).map(({ body }) => body)).toEqual([]);
  });

  it('charges only for the runs that finish', async () => {
    const { server, user } = await runInterruptedLoad();

    server.clock.advanceTime(server.context.runTimeoutMs + 60_000);
    await expect.poll(() => countRuns(server, 'pending')).toBe(0);

    expect(await getBalance(user)).toBe(INITIAL_BALANCE - (await countRuns(server, 'done')));
    expect(await verifyLedger(server.context.database)).toEqual([]);
  });

  it('executes a new run afterwards', async () => {
    const { user } = await runInterruptedLoad();

    expect(await finishTestRun(user)).toMatchObject({ status: 'done' });
  });

  it('serves data that was imported while it could not receive events', async () => {
    const server = await createRunServer();
    await insertTestAssets(server.context.database, [{ symbol: 'FPT' }]);

    await dropConnections(server);

    await expect.poll(() => server.context.market.findAsset('FPT')?.symbol).toBe('FPT');
  });
});
