import { z } from 'zod';

/** Every error code of the API, with its HTTP status. The app translates the code. */
export const ERROR_STATUS_BY_CODE = {
  invalid_request: 400,
  invalid_code: 400,
  invalid_receipt: 400,
  unauthorized: 401,
  insufficient_balance: 402,
  forbidden: 403,
  not_found: 404,
  unknown_symbol: 404,
  cost_changed: 409,
  run_id_conflict: 409,
  receipt_already_used: 409,
  own_report: 409,
  already_published: 409,
  payload_too_large: 413,
  watchlist_limit: 422,
  drawing_limit: 422,
  alert_limit: 422,
  insufficient_history: 422,
  run_not_publishable: 422,
  code_resend_too_soon: 429,
  rate_limited: 429,
  internal_error: 500,
  model_unavailable: 503,
  mail_unavailable: 503,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_BY_CODE;

/** `code` is any string, because an installed app can receive codes that a later server added. */
export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });
