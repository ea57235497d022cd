import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE runs (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users,
      symbol text COLLATE "C" NOT NULL,
      kind text NOT NULL CHECK (kind IN ('quick_scan', 'council')),
      question text,
      locale text NOT NULL CHECK (locale IN ('vi', 'en')),
      status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'done', 'failed')),
      failure_reason text,
      cost integer NOT NULL CHECK (cost >= 0),
      snapshot jsonb NOT NULL,
      result jsonb,
      created_at timestamptz NOT NULL,
      deadline_at timestamptz NOT NULL,
      CHECK (status <> 'done' OR result IS NOT NULL),
      CHECK (status <> 'failed' OR result IS NULL)
    );
    CREATE INDEX runs_user_index ON runs (user_id, created_at, id);
    CREATE INDEX runs_pending_index ON runs (deadline_at) WHERE status = 'pending';
  `.execute(database);
}
