import { Router } from 'express';

import type { ServerContext } from '../../context.js';

export function createClientRouter(_context: ServerContext): Router {
  return Router();
}
