import { Router } from 'express';

import type { ServerContext } from '../../context.js';

export function createPaymentRouter(_context: ServerContext): Router {
  return Router();
}
