import { ERROR_STATUS_BY_CODE, type ErrorCode } from '@phin/core';

/** `network_error` covers no connection, a timeout and an unreachable server. */
export type RequestErrorCode = ErrorCode | 'network_error' | 'cancelled' | 'unknown_error';

export class RequestError extends Error {
  override readonly name = 'RequestError';
  readonly code: RequestErrorCode;
  /** Null when the API did not answer. */
  readonly status: number | null;

  constructor(code: RequestErrorCode, message: string, status: number | null = null) {
    super(message);
    this.code = code;
    this.status = status;
  }
}

export function isKnownErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(ERROR_STATUS_BY_CODE, code);
}

export function getErrorCode(error: unknown): RequestErrorCode {
  return error instanceof RequestError ? error.code : 'unknown_error';
}

/** True when sending the same request later may succeed. */
export function isTransientError(error: unknown): boolean {
  return error instanceof RequestError && (error.status === null || error.status === 429 || error.status >= 500);
}
