import type { ErrorCode } from '@phin/core';

/** A refusal that the client receives as `{code, message}`, with the HTTP status of `code`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}
