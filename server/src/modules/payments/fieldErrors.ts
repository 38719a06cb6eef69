import type { FieldError } from '../../http/ApiError.js';

/** Returns a list, so that a caller can concatenate the results of several checks. */
export function createFieldErrors(field: string, code: string, description: string): FieldError[] {
  return [{ field, code, message: `${field} ${description}` }];
}
