import type { Writable } from 'node:stream';

import type { Request, Response } from 'express';
import multer from 'multer';

import { ApiError, createValidationError } from './ApiError.js';

const MAX_PART_COUNT = 20;
const MAX_TEXT_FIELD_BYTES = 2_000;
/** The allowance for boundaries, part headers and text fields in a request's body. */
const MULTIPART_OVERHEAD_BYTES = 64_000;

function createTooLargeError(maxUploadBytes: number): ApiError {
  return new ApiError('payload_too_large', `upload exceeds the limit of ${maxUploadBytes} bytes`);
}

function convertParserError(error: Error, maxUploadBytes: number): Error {
  const isFileSystemError = 'syscall' in error;
  if (isFileSystemError) return error;
  if (!(error instanceof multer.MulterError)) return new ApiError('malformed_request', error.message);
  if (error.code === 'LIMIT_FILE_SIZE') return createTooLargeError(maxUploadBytes);
  const field = error.field ?? 'body';
  return createValidationError([{ field, code: 'invalid', message: `${field}: ${error.message}` }]);
}

/**
 * Writes the request's files to `uploadDirectory`. Rejects as soon as the body passes the limit, whereas multer
 * limits each file separately and reads the body to its end before it reports an error.
 */
export function parseMultipartForm(
  request: Request,
  response: Response,
  uploadDirectory: string,
  maxUploadBytes: number,
): Promise<void> {
  const maxBodyBytes = maxUploadBytes + MULTIPART_OVERHEAD_BYTES;
  if (Number(request.headers['content-length']) > maxBodyBytes) {
    return Promise.reject(createTooLargeError(maxUploadBytes));
  }

  return new Promise((resolve, reject) => {
    function pipeWithinLimit(_request: Request, parser: Writable): void {
      let receivedBytes = 0;
      request.pipe(parser);
      request.on('data', (chunk: Buffer) => {
        receivedBytes += chunk.length;
        if (receivedBytes <= maxBodyBytes) return;
        const error = createTooLargeError(maxUploadBytes);
        parser.destroy(error);
        reject(error);
      });
    }

    const options = {
      dest: uploadDirectory,
      defParamCharset: 'utf8',
      limits: {
        fileSize: maxUploadBytes,
        parts: MAX_PART_COUNT,
        fieldSize: MAX_TEXT_FIELD_BYTES,
        fieldNestingDepth: 0,
      },
      streamHandler: pipeWithinLimit,
    };
    multer(options).any()(request, response, (error: unknown) => {
      if (error instanceof Error) reject(convertParserError(error, maxUploadBytes));
      else resolve();
    });
  });
}
