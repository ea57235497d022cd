import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE news_items (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      category text NOT NULL,
      headline text NOT NULL,
      summary text NOT NULL,
      source text NOT NULL,
      symbols text[] NOT NULL,
      published_at timestamptz(3) NOT NULL,
      url text NOT NULL UNIQUE,
      guid_hash text UNIQUE,
      content_hash text UNIQUE
    );
    CREATE INDEX news_items_time_index ON news_items (published_at, id);
    CREATE INDEX news_items_category_index ON news_items (category, published_at, id);

    CREATE TABLE news_symbols (
      news_id uuid NOT NULL REFERENCES news_items ON DELETE CASCADE,
      symbol text COLLATE "C" NOT NULL,
      category text NOT NULL,
      published_at timestamptz(3) NOT NULL,
      PRIMARY KEY (news_id, symbol)
    );
    CREATE INDEX news_symbols_symbol_index ON news_symbols (symbol, published_at, news_id);
    CREATE INDEX news_symbols_category_index ON news_symbols (symbol, category, published_at, news_id);
  `.execute(database);
}
