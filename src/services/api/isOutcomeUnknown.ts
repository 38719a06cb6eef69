import type { ApiError } from './apiError';

const FIRST_SERVER_ERROR_STATUS = 500;

/** Returns whether the write that failed with `error` may still have taken effect. */
export function isOutcomeUnknown({ status }: ApiError): boolean {
  return status === undefined || status >= FIRST_SERVER_ERROR_STATUS;
}
