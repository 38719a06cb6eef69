import { Router } from 'express';

import type { ServerContext } from '../../context.js';
import type { Handler } from '../../http/apiTypes.js';
import { createReportScope } from '../reports/reportScope.js';
import { getPosition, listPositions } from './holdingService.js';
import { listMaturities } from './maturityService.js';
import { listTransactions, writeTransactionsCsv } from './transactionService.js';

export function createPortfolioRouter({ pool, clock }: ServerContext): Router {
  const handleListPositions: Handler<'listPositions'> = async (request, response) => {
    response.json(await listPositions(pool, createReportScope(response, clock, request.params.id)));
  };

  const handleGetPosition: Handler<'getPosition'> = async (request, response) => {
    const scope = createReportScope(response, clock, request.params.id);
    response.json(await getPosition(pool, scope, request.params.instrumentId));
  };

  const handleListPortfolioMaturities: Handler<'listPortfolioMaturities'> = async (request, response) => {
    response.json(await listMaturities(pool, createReportScope(response, clock, request.params.id)));
  };

  const handleListMaturities: Handler<'listMaturities'> = async (_request, response) => {
    response.json(await listMaturities(pool, createReportScope(response, clock)));
  };

  const handleListTransactions: Handler<'listTransactions'> = async (request, response) => {
    const scope = createReportScope(response, clock, request.params.id);
    response.json(await listTransactions(pool, scope, request.query));
  };

  const handleExportTransactions: Handler<'exportTransactions'> = async (request, response) => {
    const scope = createReportScope(response, clock, request.params.id);
    response.attachment(`transactions-${scope.today}.csv`);
    await writeTransactionsCsv(pool, scope, request.query, response);
    response.end();
  };

  return Router()
    .get('/portfolios/:id/positions', handleListPositions)
    .get('/portfolios/:id/positions/:instrumentId', handleGetPosition)
    .get('/portfolios/:id/maturities', handleListPortfolioMaturities)
    .get('/maturities', handleListMaturities)
    .get('/portfolios/:id/transactions', handleListTransactions)
    .get('/portfolios/:id/transactions/export', handleExportTransactions);
}
