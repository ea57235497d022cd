import { pipeline } from 'node:stream/promises';
import { sql } from 'kysely';
import { from as createCopyStream } from 'pg-copy-streams';

import { COPY_HEADER, COPY_TRAILER } from './CopyWriter';
import type { ImportTransaction } from './importTransaction';
import { buildColumnList } from './targetTable';

async function* addCopyFraming(encodedBatches: AsyncIterable<Buffer>): AsyncGenerator<Buffer, void> {
  yield COPY_HEADER;
  yield* encodedBatches;
  yield COPY_TRAILER;
}

export async function copyRows(
  { transaction, client }: ImportTransaction,
  tableName: string,
  columns: readonly string[],
  encodedBatches: AsyncIterable<Buffer>,
): Promise<void> {
  const statement = sql`COPY ${sql.table(tableName)} (${buildColumnList(columns)}) FROM STDIN (FORMAT binary)`;
  await pipeline(addCopyFraming(encodedBatches), client.query(createCopyStream(statement.compile(transaction).sql)));
}
