import { Router } from 'express';

import type { ServerContext } from '../../context.js';

export function createPortfolioRouter(_context: ServerContext): Router {
  return Router();
}
