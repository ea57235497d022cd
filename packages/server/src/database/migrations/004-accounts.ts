import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text,
      alias text,
      locale text NOT NULL CHECK (locale IN ('vi', 'en')),
      is_locale_selected boolean NOT NULL DEFAULT false,
      chart_defaults jsonb,
      is_moderator boolean NOT NULL DEFAULT false,
      is_alert_email_enabled boolean NOT NULL DEFAULT true,
      created_at timestamptz NOT NULL,
      deleted_at timestamptz
    );
    -- Partial, so that writing email takes a FOR NO KEY UPDATE lock, which cannot deadlock with foreign key checks.
    CREATE UNIQUE INDEX users_email_index ON users (email) WHERE email IS NOT NULL;

    CREATE TABLE sessions (
      token_hash text PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users,
      last_used_at timestamptz NOT NULL
    );
    CREATE INDEX sessions_user_index ON sessions (user_id);
    CREATE INDEX sessions_last_used_index ON sessions (last_used_at);

    CREATE TABLE sign_in_codes (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      email_hash text NOT NULL,
      ip_address_hash text NOT NULL,
      code_hash text,
      attempt_count integer NOT NULL DEFAULT 0,
      is_used boolean NOT NULL DEFAULT false,
      requested_at timestamptz NOT NULL
    );
    CREATE INDEX sign_in_codes_email_index ON sign_in_codes (email_hash, requested_at);
    CREATE INDEX sign_in_codes_ip_address_index ON sign_in_codes (ip_address_hash, requested_at);
    CREATE INDEX sign_in_codes_requested_index ON sign_in_codes (requested_at);
  `.execute(database);
}
