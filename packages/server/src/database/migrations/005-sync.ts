import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE watchlists (
      user_id uuid NOT NULL REFERENCES users,
      id text COLLATE "C" NOT NULL,
      name text NOT NULL,
      "order" integer NOT NULL,
      symbols text[] NOT NULL,
      updated_at timestamptz NOT NULL,
      deleted_at timestamptz,
      PRIMARY KEY (user_id, id)
    );

    CREATE TABLE chart_settings (
      user_id uuid NOT NULL REFERENCES users,
      symbol text COLLATE "C" NOT NULL,
      settings jsonb NOT NULL,
      updated_at timestamptz NOT NULL,
      PRIMARY KEY (user_id, symbol)
    );

    CREATE TABLE drawings (
      user_id uuid NOT NULL REFERENCES users,
      symbol text COLLATE "C" NOT NULL,
      id text COLLATE "C" NOT NULL,
      sequence_number bigint GENERATED ALWAYS AS IDENTITY,
      type text NOT NULL,
      points jsonb NOT NULL,
      adjustment_factor double precision NOT NULL,
      text text,
      color text NOT NULL,
      updated_at timestamptz NOT NULL,
      deleted_at timestamptz,
      PRIMARY KEY (user_id, symbol, id)
    );
  `.execute(database);
}
