import { Router } from 'express';

import type { ServerContext } from '../../context.js';
import type { Handler } from '../../http/apiTypes.js';
import { createReportScope } from '../reports/reportScope.js';
import { getDashboard } from './dashboardService.js';

export function createDashboardRouter({ pool, clock }: ServerContext): Router {
  const handleGetDashboard: Handler<'getDashboard'> = async (_request, response) => {
    response.json(await getDashboard(pool, createReportScope(response, clock)));
  };

  return Router().get('/dashboard', handleGetDashboard);
}
