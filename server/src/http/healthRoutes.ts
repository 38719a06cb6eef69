import { Router } from 'express';

import type { ServerContext } from '../context.js';
import type { Handler } from './apiTypes.js';

export function createHealthRouter({ pool }: ServerContext): Router {
  const handleGetHealth: Handler<'getHealth'> = async (_request, response) => {
    await pool.query('SELECT 1');
    response.status(204).end();
  };

  return Router().get('/health', handleGetHealth);
}
