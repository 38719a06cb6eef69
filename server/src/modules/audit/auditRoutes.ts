import { Router } from 'express';

import type { ServerContext } from '../../context.js';

export function createAuditRouter(_context: ServerContext): Router {
  return Router();
}
