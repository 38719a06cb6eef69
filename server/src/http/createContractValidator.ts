import type { RequestHandler } from 'express';
import { middleware as createOpenApiValidator } from 'express-openapi-validator';

import { CONTRACT_PATH } from './contract.js';
import { isCalendarDate, isTimestamp, isUuid } from './formats.js';
import { rejectDeepBody, rejectUnstorableValues } from './requestValueChecks.js';

/** Refuses a request that openapi.yaml does not describe. */
export function createContractValidator(shouldValidateResponses: boolean): RequestHandler[] {
  const openApiValidator = createOpenApiValidator({
    apiSpec: CONTRACT_PATH,
    validateRequests: { allErrors: true },
    validateResponses: shouldValidateResponses,
    // createAccessControl and createUploadParser do these two jobs.
    validateSecurity: false,
    fileUploader: false,
    ajvFormats: [],
    formats: {
      date: { type: 'string', validate: isCalendarDate },
      'date-time': { type: 'string', validate: isTimestamp },
      uuid: { type: 'string', validate: isUuid },
    },
  });
  return [rejectDeepBody, ...openApiValidator, rejectUnstorableValues];
}
