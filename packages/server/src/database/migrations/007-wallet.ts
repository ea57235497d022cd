import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE wallets (
      user_id uuid PRIMARY KEY REFERENCES users,
      balance integer NOT NULL DEFAULT 0 CHECK (balance >= 0),
      updated_at timestamptz
    );

    CREATE TABLE ledger_entries (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      sequence_number bigint GENERATED ALWAYS AS IDENTITY,
      user_id uuid NOT NULL REFERENCES wallets,
      delta integer NOT NULL CHECK (delta <> 0),
      balance_after integer NOT NULL,
      reason text NOT NULL CHECK (
        reason IN ('purchase', 'quick_scan', 'council', 'report_unlock', 'report_earning', 'refund', 'adjustment')
      ),
      ref_id text CHECK ((ref_id IS NULL) = (reason = 'adjustment')),
      created_at timestamptz NOT NULL,
      UNIQUE (reason, ref_id)
    );
    CREATE INDEX ledger_entries_user_index ON ledger_entries (user_id, sequence_number);

    CREATE TABLE purchases (
      transaction_id text PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES wallets,
      product_id text NOT NULL,
      source text NOT NULL,
      expires_at timestamptz CHECK ((expires_at IS NOT NULL) = (product_id = 'vip')),
      created_at timestamptz NOT NULL
    );
    CREATE INDEX purchases_entitlement_index ON purchases (user_id, expires_at) WHERE expires_at IS NOT NULL;
  `.execute(database);
}
