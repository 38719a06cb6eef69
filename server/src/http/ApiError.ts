import type { Schemas } from './apiTypes.js';

export type ErrorCode = Schemas['ErrorCode'];
export type FieldError = Schemas['FieldError'];
type ErrorDetails = Omit<Schemas['ErrorResponse'], 'code' | 'message' | 'requestId'>;

const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  malformed_request: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  pin_required: 401,
  pin_setup_required: 401,
  password_change_required: 401,
  pin_change_required: 401,
  forbidden: 403,
  not_found: 404,
  method_not_allowed: 405,
  conflict: 409,
  invalid_transition: 409,
  draft_expired: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  validation_failed: 422,
  incorrect_pin: 422,
  incorrect_password: 422,
  insufficient_funds: 422,
  import_rejected: 422,
  account_locked: 423,
  account_suspended: 423,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

/** A refusal that is sent to the caller. `message` is for developers; the app has its own words for `code`. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
    this.status = STATUS_BY_ERROR_CODE[code];
  }
}

export function createValidationError(fieldErrors: FieldError[]): ApiError {
  const message = fieldErrors.map((fieldError) => fieldError.message).join('; ');
  return new ApiError('validation_failed', message, { fieldErrors });
}
