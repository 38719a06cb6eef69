import { Router } from 'express';

import type { ServerContext } from '../../context.js';

export function createAuthRouter(_context: ServerContext, _rateLimitPerMinute: number): Router {
  return Router();
}
