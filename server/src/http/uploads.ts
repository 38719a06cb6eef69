import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { finished } from 'node:stream';
import { promisify } from 'node:util';

import { Router, type Request, type RequestHandler } from 'express';
import multer from 'multer';

import { ApiError, createValidationError } from './ApiError.js';
import { OPERATIONS } from './contract.js';

const MAX_PART_COUNT = 20;
const MAX_TEXT_FIELD_BYTES = 2_000;
/** The allowance for boundaries, part headers and text fields in a request's Content-Length. */
const MULTIPART_OVERHEAD_BYTES = 64_000;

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

function createTooLargeError(maxUploadBytes: number): ApiError {
  return new ApiError('payload_too_large', `upload exceeds the limit of ${maxUploadBytes} bytes`);
}

function convertParserError(error: unknown, maxUploadBytes: number): unknown {
  const isFileSystemError = error instanceof Error && 'syscall' in error;
  if (!(error instanceof Error) || isFileSystemError) return error;
  if (!(error instanceof multer.MulterError)) return new ApiError('malformed_request', error.message);
  if (error.code === 'LIMIT_FILE_SIZE') return createTooLargeError(maxUploadBytes);
  const field = error.field ?? 'body';
  return createValidationError([{ field, code: 'invalid', message: `${field}: ${error.message}` }]);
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

function createMultipartParser(maxUploadBytes: number): RequestHandler {
  const limits = { fileSize: maxUploadBytes, parts: MAX_PART_COUNT, fieldSize: MAX_TEXT_FIELD_BYTES };

  return async (request, response, next) => {
    if (Number(request.headers['content-length']) > maxUploadBytes + MULTIPART_OVERHEAD_BYTES) {
      throw createTooLargeError(maxUploadBytes);
    }
    const uploadDirectory = await mkdtemp(join(tmpdir(), 'wrenfield-upload-'));
    finished(response, () => void rm(uploadDirectory, { recursive: true, force: true, maxRetries: 5 }));

    const parseForm = promisify(multer({ dest: uploadDirectory, defParamCharset: 'utf8', limits }).any());
    try {
      await parseForm(request, response);
    } catch (error) {
      throw convertParserError(error, maxUploadBytes);
    }
    addFileNamesToBody(request);
    next();
  };
}

/** Streams the files of each operation that has `x-max-upload-bytes` in openapi.yaml to a private directory. */
export function createUploadParser(): Router {
  const router = Router();
  for (const { method, expressPath, maxUploadBytes } of OPERATIONS) {
    if (maxUploadBytes) router[method](expressPath, createMultipartParser(maxUploadBytes));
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
