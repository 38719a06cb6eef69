import { Router } from 'express';

import type { ServerContext } from '../../context.js';
import type { Handler } from '../../http/apiTypes.js';
import { createReportScope } from '../reports/reportScope.js';
import { getHistory } from './historyService.js';

const DEFAULT_PERIOD = '1Y';

export function createPerformanceRouter({ pool, clock }: ServerContext): Router {
  const handleGetCombinedHistory: Handler<'getCombinedHistory'> = async (request, response) => {
    const scope = createReportScope(response, clock);
    response.json(await getHistory(pool, scope, request.query.period ?? DEFAULT_PERIOD));
  };

  const handleGetPortfolioHistory: Handler<'getPortfolioHistory'> = async (request, response) => {
    const scope = createReportScope(response, clock, request.params.id);
    response.json(await getHistory(pool, scope, request.query.period ?? DEFAULT_PERIOD));
  };

  return Router()
    .get('/snapshots', handleGetCombinedHistory)
    .get('/portfolios/:id/snapshots', handleGetPortfolioHistory);
}
