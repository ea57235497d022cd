import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE price_alerts (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users,
      symbol text COLLATE "C" NOT NULL,
      op text NOT NULL CHECK (op IN ('above', 'below')),
      price double precision NOT NULL,
      created_at timestamptz NOT NULL,
      fired_at timestamptz,
      fired_price double precision CHECK ((fired_price IS NULL) = (fired_at IS NULL)),
      is_email_sent boolean NOT NULL DEFAULT false,
      is_acknowledged boolean NOT NULL DEFAULT false
    );
    CREATE INDEX price_alerts_user_index ON price_alerts (user_id, fired_at, created_at);
    CREATE INDEX price_alerts_active_index ON price_alerts (symbol, op, price) WHERE fired_at IS NULL;
  `.execute(database);
}
