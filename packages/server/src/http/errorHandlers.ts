import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ERROR_STATUS_BY_CODE, MAX_REQUEST_BODY_BYTES } from '@phin/core';

import { isConnectionError } from '../database/connectionErrors';
import { ApiError } from './ApiError';

function convertToApiError(error: FastifyError): ApiError {
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    return new ApiError('payload_too_large', `Request body exceeds ${MAX_REQUEST_BODY_BYTES} bytes`);
  }
  if (statusCode === 429) return new ApiError('rate_limited', error.message);
  if (statusCode < 500) return new ApiError('invalid_request', error.message);
  if (isConnectionError(error)) return new ApiError('service_unavailable', 'The database is unavailable');
  return new ApiError('internal_error', 'Internal server error');
}

/** Sends any error as `{code, message}`. The details of an unexpected error go to the log only. */
export function handleError(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply): void {
  const isExpected = error instanceof ApiError;
  const { code, message } = isExpected ? error : convertToApiError(error);
  const statusCode = ERROR_STATUS_BY_CODE[code];
  if (!isExpected && statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  void reply.code(statusCode).send({ code, message });
}

/** Sends `{code, message}` for a request that Node's HTTP parser rejects, which never reaches `handleError`. */
export function handleClientError(error: ConnectionError, socket: Socket): void {
  const code = error.code === 'HPE_HEADER_OVERFLOW' ? 'payload_too_large' : 'invalid_request';
  const statusCode = ERROR_STATUS_BY_CODE[code];
  const body = JSON.stringify({ code, message: error.message });
  const headerLines = [
    `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode] ?? ''}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  if (socket.writable) socket.write(`${headerLines.join('\r\n')}\r\n\r\n${body}`);
  socket.destroy();
}

export function handleUnknownRoute(request: FastifyRequest): never {
  throw new ApiError('not_found', `No route matches ${request.method} ${request.url}`);
}
