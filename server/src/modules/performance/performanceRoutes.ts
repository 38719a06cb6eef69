import { Router } from 'express';

import type { ServerContext } from '../../context.js';

export function createPerformanceRouter(_context: ServerContext): Router {
  return Router();
}
