import { randomUUID } from 'node:crypto';

import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Gives each request an ID and logs one line for it, without its headers, query string or body. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID();
    const startTime = performance.now();
    const { method, path, ip: clientAddress } = request;
    response.locals.requestId = requestId;
    response.setHeader('X-Request-Id', requestId);
    response.once('close', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info(
        { requestId, method, path, clientAddress, status: response.statusCode, durationMs },
        response.writableFinished ? 'request completed' : 'request aborted',
      );
    });
    next();
  };
}
