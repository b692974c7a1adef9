import * as v from 'valibot';

export const ERROR_STATUS = {
  invalid_request: 400,
  unauthorized: 401,
  not_found: 404,
  support: 409,
  history_changed: 409,
  key_mismatch: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  model_invalid: 502,
  model_unavailable: 503,
  mail_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** Names the limit behind an `invalid_request` or a `too_large`. */
const ERROR_REASONS = [
  'future_date',
  'night_full',
  'account_full',
  'too_many_versions',
] as const;
export type ErrorReason = (typeof ERROR_REASONS)[number];

export const errorSchema = v.object({
  error: v.picklist(Object.keys(ERROR_STATUS) as ErrorCode[]),
  reason: v.optional(v.picklist(ERROR_REASONS)),
});
