import { Router } from 'express';

import type { ServerContext } from '../../context.js';

export function createDocumentRouter(_context: ServerContext): Router {
  return Router();
}
