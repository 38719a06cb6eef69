import type { RequestHandler } from 'express';
import { middleware as createOpenApiValidator } from 'express-openapi-validator';

import { createValidationError } from './ApiError.js';
import { CONTRACT_PATH } from './contract.js';
import { isCalendarDate, isTimestamp, isUuid } from './formats.js';

/** NUL and unpaired surrogates are valid in JSON, but PostgreSQL cannot store them. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/\p{Surrogate}/u.test(text);
}

function listUnstorableFields(value: unknown, path: string[] = []): string[] {
  if (typeof value === 'string') return isStorableText(value) ? [] : [path.join('.')];
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => listUnstorableFields(child, [...path, key]));
}

const rejectUnstorableText: RequestHandler = (request, _response, next) => {
  const fields = [...listUnstorableFields(request.query), ...listUnstorableFields(request.body)];
  if (fields.length > 0) {
    throw createValidationError(
      fields.map((field) => ({
        field,
        code: 'invalid',
        message: `${field} contains a NUL character or an unpaired surrogate`,
      })),
    );
  }
  next();
};

/** Refuses a request that openapi.yaml does not describe. */
export function createContractValidator(shouldValidateResponses: boolean): RequestHandler[] {
  const openApiValidator = createOpenApiValidator({
    apiSpec: CONTRACT_PATH,
    validateRequests: { allErrors: true },
    validateResponses: shouldValidateResponses,
    // createAccessControl and createUploadParser do these two jobs.
    validateSecurity: false,
    fileUploader: false,
    ajvFormats: ['email'],
    formats: {
      date: { type: 'string', validate: isCalendarDate },
      'date-time': { type: 'string', validate: isTimestamp },
      uuid: { type: 'string', validate: isUuid },
    },
  });
  return [...openApiValidator, rejectUnstorableText];
}
