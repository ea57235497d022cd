import { describe, expect, it, onTestFinished } from 'vitest';

import { createRunServer, finishTestRun } from '../testing/runFixtures';
import { createFundedUser } from '../testing/walletFixtures';

describe('job worker', () => {
  it("executes further jobs after it could not record a job's outcome", async () => {
    const server = await createRunServer();
    const user = await createFundedUser(server, 2);
    await server.context.pool.query(`
      CREATE SEQUENCE attempts;
      CREATE FUNCTION fail_once() RETURNS trigger LANGUAGE plpgsql AS
        $$ BEGIN IF nextval('public.attempts') = 1 THEN RAISE 'injected fault'; END IF; RETURN OLD; END $$;
      CREATE TRIGGER fail_once BEFORE DELETE ON graphile_worker._private_jobs FOR EACH ROW EXECUTE FUNCTION fail_once();
    `);
    // Later tests reuse the database.
    onTestFinished(async () => {
      await server.context.pool.query('DROP FUNCTION fail_once CASCADE; DROP SEQUENCE attempts');
    });
    await finishTestRun(user);
    await expect.poll(() => server.logLines.join()).toContain('injected fault');

    expect(await finishTestRun(user)).toMatchObject({ status: 'done' });
  });
});
