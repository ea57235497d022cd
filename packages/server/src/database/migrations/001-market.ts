import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE assets (
      symbol text COLLATE "C" PRIMARY KEY,
      kind text NOT NULL CHECK (kind IN ('stock', 'index', 'crypto', 'commodity')),
      exchange text CHECK (exchange IN ('HOSE', 'HNX', 'UPCOM')),
      exchange_changed_at timestamptz,
      currency text NOT NULL CHECK (currency IN ('VND', 'USD')),
      name text NOT NULL,
      name_en text,
      short_name text,
      sector text,
      sector_en text,
      shares_outstanding bigint,
      history_version integer NOT NULL DEFAULT 1,
      adjustment_factor double precision NOT NULL DEFAULT 1,
      delisted_at timestamptz,
      updated_at timestamptz NOT NULL DEFAULT now()
    );

    -- No foreign key to assets: its per-row trigger would halve the import rate, and assets are never deleted.
    CREATE TABLE candles (
      t bigint NOT NULL,
      o double precision NOT NULL,
      h double precision NOT NULL,
      l double precision NOT NULL,
      c double precision NOT NULL,
      v double precision NOT NULL,
      symbol text COLLATE "C" NOT NULL,
      timeframe text COLLATE "C" NOT NULL,
      PRIMARY KEY (symbol, timeframe, t)
    );

    CREATE TABLE reference_prices (
      symbol text COLLATE "C" NOT NULL REFERENCES assets,
      date date NOT NULL,
      reference_price double precision NOT NULL,
      ceiling_price double precision,
      floor_price double precision,
      PRIMARY KEY (symbol, date)
    );

    CREATE TABLE holidays (date date PRIMARY KEY);

    -- The dates of 2027 follow the labour code; the exchanges' own notice may differ.
    INSERT INTO holidays VALUES
      ('2025-01-01'), ('2025-01-27'), ('2025-01-28'), ('2025-01-29'), ('2025-01-30'), ('2025-01-31'), ('2025-04-07'),
      ('2025-04-30'), ('2025-05-01'), ('2025-05-02'), ('2025-09-01'), ('2025-09-02'),
      ('2026-01-01'), ('2026-01-02'), ('2026-02-16'), ('2026-02-17'), ('2026-02-18'), ('2026-02-19'), ('2026-02-20'),
      ('2026-04-27'), ('2026-04-30'), ('2026-05-01'), ('2026-08-31'), ('2026-09-01'), ('2026-09-02'), ('2026-11-24'),
      ('2027-01-01'), ('2027-02-04'), ('2027-02-05'), ('2027-02-08'), ('2027-02-09'), ('2027-02-10'), ('2027-04-16'),
      ('2027-04-30'), ('2027-05-03'), ('2027-09-02'), ('2027-09-03'), ('2027-11-24');

    CREATE TABLE fetched_ranges (
      symbol text COLLATE "C" NOT NULL REFERENCES assets,
      timeframe text COLLATE "C" NOT NULL,
      start_time bigint NOT NULL,
      fetch_time bigint NOT NULL,
      PRIMARY KEY (symbol, timeframe)
    );

    CREATE TABLE adjusted_ranges (
      symbol text COLLATE "C" NOT NULL REFERENCES assets,
      timeframe text COLLATE "C" NOT NULL,
      start_time bigint NOT NULL,
      end_time bigint NOT NULL,
      ratio double precision NOT NULL
    );
    CREATE INDEX adjusted_ranges_symbol_index ON adjusted_ranges (symbol);

    -- Unlogged: both tables are rewritten every few seconds, which also restores them after a crash.
    CREATE UNLOGGED TABLE feed_states (
      feed_name text PRIMARY KEY,
      change_time bigint NOT NULL,
      quotes json NOT NULL
    );

    CREATE UNLOGGED TABLE open_symbols (
      symbol text COLLATE "C" PRIMARY KEY,
      report_time bigint NOT NULL
    );
  `.execute(database);
}
