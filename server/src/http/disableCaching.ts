import type { RequestHandler } from 'express';

/** iOS and Android write responses to a disk cache unless told otherwise. */
export const disableCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};
