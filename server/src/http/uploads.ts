import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { finished } from 'node:stream';

import { Router, type Request, type RequestHandler } from 'express';
import type { Logger } from 'pino';

import { createValidationError } from './ApiError.js';
import { OPERATIONS } from './contract.js';
import { parseMultipartForm } from './parseMultipartForm.js';

export interface UploadedFile {
  /** A temporary file, which is deleted when the response ends. */
  path: string;
  originalName: string;
  sizeBytes: number;
}

type UploadRequest = Pick<Request, 'files'> & { body: object };

function listFiles(request: Pick<Request, 'files'>): Express.Multer.File[] {
  return Array.isArray(request.files) ? request.files : [];
}

/** Adds each file's name to the body, so that the contract validator sees which files were sent. */
function addFileNamesToBody(request: Request): void {
  const body = (request.body ?? {}) as Record<string, unknown>;
  for (const { fieldname: field, originalname } of listFiles(request)) {
    if (field in body) {
      throw createValidationError([{ field, code: 'invalid', message: `${field} was sent more than once` }]);
    }
    body[field] = originalname;
  }
}

function createMultipartParser(maxUploadBytes: number, logger: Logger): RequestHandler {
  return async (request, response, next) => {
    const uploadDirectory = await mkdtemp(join(tmpdir(), 'wrenfield-upload-'));
    finished(response, () => {
      rm(uploadDirectory, { recursive: true, force: true, maxRetries: 5 }).catch((error: unknown) => {
        logger.error({ error }, 'upload directory not removed');
      });
    });
    await parseMultipartForm(request, response, uploadDirectory, maxUploadBytes);
    addFileNamesToBody(request);
    next();
  };
}

/** Streams the files of each operation that has `x-max-upload-bytes` in openapi.yaml to a private directory. */
export function createUploadParser(logger: Logger): Router {
  const router = Router();
  for (const { method, expressPath, maxUploadBytes } of OPERATIONS) {
    if (maxUploadBytes) router[method](expressPath, createMultipartParser(maxUploadBytes, logger));
  }
  return router;
}

export function findUploadedFile(request: UploadRequest, field: string): UploadedFile | undefined {
  const file = listFiles(request).find(({ fieldname }) => fieldname === field);
  if (!file && field in request.body) {
    throw createValidationError([
      { field, code: 'invalid', message: `${field} must be a file, not a text field` },
    ]);
  }
  return file && { path: file.path, originalName: file.originalname, sizeBytes: file.size };
}
