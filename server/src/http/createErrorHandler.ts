import type { ErrorRequestHandler } from 'express';
import { error as validatorErrors } from 'express-openapi-validator';
import type { Logger } from 'pino';

import { isTransientDatabaseError } from '../database/databaseErrors.js';
import { ApiError, createValidationError, type ErrorCode, type FieldError } from './ApiError.js';

const MAX_FIELD_ERROR_COUNT = 20;

const ERROR_CODE_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  400: 'malformed_request',
  404: 'not_found',
  405: 'method_not_allowed',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

type ContractViolation = InstanceType<typeof validatorErrors.BadRequest>['errors'][number];

/** Converts a violation at `/body/beneficiary/iban` to an error of the field `beneficiary.iban`. */
function convertToFieldError({ path, message, errorCode }: ContractViolation): FieldError {
  const field = path.split('/').slice(2).join('.') || 'body';
  if (errorCode?.startsWith('required.')) return { field, code: 'required', message: `${field} is required` };
  if (errorCode?.startsWith('additionalProperties.')) {
    return { field, code: 'invalid', message: `${field} is not a field of this operation` };
  }
  return { field, code: 'invalid', message: `${field}: ${message}` };
}

function convertContractViolations(violations: ContractViolation[]): ApiError {
  if (violations.some(({ path }) => path.startsWith('/params/'))) {
    return new ApiError('not_found', 'path contains a malformed ID');
  }
  return createValidationError(violations.slice(0, MAX_FIELD_ERROR_COUNT).map(convertToFieldError));
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof validatorErrors.BadRequest) return convertContractViolations(error.errors);
  if (error instanceof Error && 'status' in error) {
    const code = ERROR_CODE_BY_STATUS[Number(error.status)];
    // A JSON syntax error quotes the body, which can hold a password.
    if (code)
      return new ApiError(code, error instanceof SyntaxError ? 'body is not valid JSON' : error.message);
  }
  if (isTransientDatabaseError(error)) {
    return new ApiError('service_unavailable', 'database is unavailable; retry the request');
  }
  return new ApiError('internal_error', 'unexpected error; the server log has its details under requestId');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { status, code, message, details } = convertToApiError(error);
    const { requestId } = response.locals;
    if (status >= 500) logger.error({ requestId, error }, 'request failed');
    if (response.headersSent) {
      // A closed connection tells the caller that the partly sent body is incomplete.
      response.destroy();
      return;
    }
    response.removeHeader('Content-Disposition');
    response
      .status(status)
      .type('json')
      .json({ code, message, ...details, requestId });
  };
}
