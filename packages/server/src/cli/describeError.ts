import { inspect } from 'node:util';
import pg from 'pg';

import { ConfigError } from '../config';
import { isConnectionError } from '../database/connectionErrors';
import { ApiError } from '../http/ApiError';
import { ImportError } from '../modules/imports';

/** Returns one line for a failure that the operator can correct, and the stack trace for any other. */
export function describeError(error: unknown): string {
  if (error instanceof ImportError) return `${error.message} Nothing was imported.`;
  if (error instanceof ConfigError || error instanceof ApiError) return error.message;
  if (isConnectionError(error) || (error instanceof pg.DatabaseError && error.severity === 'FATAL')) {
    const { message, code } = error as NodeJS.ErrnoException;
    return `Cannot use PostgreSQL at DATABASE_URL (${message || String(code)}).`;
  }
  return inspect(error);
}
