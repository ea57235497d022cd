import pg from 'pg';

const SOCKET_ERROR_CODES = new Set(['ECONNREFUSED', 'ECONNRESET', 'ENOENT', 'ENOTFOUND', 'EPIPE', 'ETIMEDOUT']);

/** SQLSTATE classes: 08 connection exception, 53 insufficient resources, 57P operator intervention. */
const UNAVAILABLE_STATE_PATTERN = /^(08|53|57P)/;

/** pg reports these conditions with a message only. */
const CLIENT_MESSAGE_PATTERN = /Connection terminated|not queryable|timeout exceeded when trying to connect/;

/** Returns true when `error` means that PostgreSQL is unreachable, as opposed to a rejected statement. */
export function isConnectionError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_STATE_PATTERN.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  return ('code' in error && SOCKET_ERROR_CODES.has(String(error.code))) || CLIENT_MESSAGE_PATTERN.test(error.message);
}
