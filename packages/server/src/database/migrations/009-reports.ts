import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- No foreign key on run_id: a report outlives its run when the author deletes their account.
    CREATE TABLE reports (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      author_id uuid NOT NULL REFERENCES users,
      run_id uuid NOT NULL UNIQUE,
      symbol text COLLATE "C" NOT NULL,
      title text NOT NULL,
      body text NOT NULL,
      preview text NOT NULL,
      price integer NOT NULL CHECK (price >= 10),
      unlock_count integer NOT NULL DEFAULT 0,
      hidden boolean NOT NULL DEFAULT false,
      withdrawn boolean NOT NULL DEFAULT false,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX reports_listed_index ON reports (created_at, id) WHERE NOT hidden AND NOT withdrawn;
    CREATE INDEX reports_author_index ON reports (author_id, created_at, id);

    CREATE TABLE report_unlocks (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES wallets,
      report_id uuid NOT NULL REFERENCES reports,
      created_at timestamptz NOT NULL,
      UNIQUE (user_id, report_id)
    );

    CREATE TABLE report_flags (
      report_id uuid NOT NULL REFERENCES reports,
      user_id uuid NOT NULL REFERENCES users,
      created_at timestamptz NOT NULL,
      PRIMARY KEY (report_id, user_id)
    );
    CREATE INDEX report_flags_user_index ON report_flags (user_id);

    CREATE TABLE author_blocks (
      user_id uuid NOT NULL REFERENCES users,
      author_id uuid NOT NULL REFERENCES users,
      created_at timestamptz NOT NULL,
      PRIMARY KEY (user_id, author_id)
    );
  `.execute(database);
}
