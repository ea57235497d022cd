import { pino, type DestinationStream, type Level, type Logger } from 'pino';

export type { Logger };

/** PostgreSQL quotes row values in these fields, so they can hold an email address. */
const REDACTED_PATHS = ['err.detail', 'err.where', 'err.client'];

export function createLogger(level: Level | 'silent', destination?: DestinationStream): Logger {
  return pino({ level, redact: { paths: REDACTED_PATHS, remove: true } }, destination);
}
