import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE foreign_flows (
      symbol text COLLATE "C" NOT NULL,
      date date NOT NULL,
      buy_volume double precision NOT NULL,
      sell_volume double precision NOT NULL,
      buy_value double precision NOT NULL,
      sell_value double precision NOT NULL,
      PRIMARY KEY (symbol, date)
    );
    CREATE INDEX foreign_flows_date_index ON foreign_flows (date);

    CREATE TABLE fund_holdings (
      symbol text COLLATE "C" NOT NULL,
      fund text NOT NULL,
      month date NOT NULL,
      fund_name text NOT NULL,
      weight_pct double precision NOT NULL,
      value double precision,
      quantity double precision,
      PRIMARY KEY (symbol, fund, month)
    );

    CREATE TABLE fundamentals (
      symbol text COLLATE "C" PRIMARY KEY REFERENCES assets,
      period_end date,
      eps_ttm double precision,
      bvps double precision,
      roe double precision,
      roa double precision,
      debt_to_equity double precision,
      dividend_yield double precision,
      revenue_growth_yoy double precision,
      profit_growth_yoy double precision
    );
    CREATE INDEX assets_sector_index ON assets (sector);
  `.execute(database);
}
