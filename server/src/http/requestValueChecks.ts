import type { RequestHandler } from 'express';

import { ApiError, createValidationError, type FieldError } from './ApiError.js';

const MAX_BODY_DEPTH = 10;

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

/** A body within the size limit can nest deeply enough to overflow the stack of any recursive function. */
export const rejectDeepBody: RequestHandler = (request, _response, next) => {
  if (exceedsDepth(request.body, MAX_BODY_DEPTH)) {
    throw new ApiError('malformed_request', `body is nested more than ${MAX_BODY_DEPTH} levels deep`);
  }
  next();
};

/**
 * These values pass the contract validator, but PostgreSQL refuses them. `limit=1e400` becomes Infinity, which
 * the validator does not compare with `maximum`.
 */
function describeUnstorableValue(value: unknown): string | undefined {
  if (typeof value === 'number' && !Number.isFinite(value)) return 'is not a finite number';
  if (typeof value === 'string' && (value.includes('\0') || /\p{Surrogate}/u.test(value))) {
    return 'contains a NUL character or an unpaired surrogate';
  }
  return undefined;
}

function listUnstorableValues(value: unknown, path: string[] = []): FieldError[] {
  if (typeof value === 'object' && value !== null) {
    return Object.entries(value).flatMap(([key, child]) => listUnstorableValues(child, [...path, key]));
  }
  const field = path.join('.');
  const description = describeUnstorableValue(value);
  return description ? [{ field, code: 'invalid', message: `${field} ${description}` }] : [];
}

export const rejectUnstorableValues: RequestHandler = (request, _response, next) => {
  const fieldErrors = [...listUnstorableValues(request.query), ...listUnstorableValues(request.body)];
  if (fieldErrors.length > 0) throw createValidationError(fieldErrors);
  next();
};
