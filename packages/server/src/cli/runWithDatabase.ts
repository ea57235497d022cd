import { ConfigError } from '../config';
import { connectDatabase, type DatabaseConnection } from '../database/connection';
import { migrateDatabase } from '../database/migrate';
import { createLogger } from '../logger';

/** Connects to DATABASE_URL, applies the pending migrations, and runs `callback`. */
export async function runWithDatabase<Result>(
  callback: (connection: DatabaseConnection) => Promise<Result>,
): Promise<Result> {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) throw new ConfigError('Set DATABASE_URL to the address of the database.');

  const logger = createLogger('error');
  const connection = connectDatabase(databaseUrl, logger);
  try {
    await migrateDatabase(connection, logger);
    return await callback(connection);
  } finally {
    await connection.close();
  }
}
