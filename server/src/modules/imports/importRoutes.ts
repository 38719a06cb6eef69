import { Router } from 'express';

import type { ServerContext } from '../../context.js';

export function createImportRouter(_context: ServerContext): Router {
  return Router();
}
