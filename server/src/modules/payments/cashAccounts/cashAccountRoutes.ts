import { Router } from 'express';

import type { ServerContext } from '../../../context.js';
import type { Handler } from '../../../http/apiTypes.js';
import { getSession } from '../../../http/caller.js';
import { getAvailableCash, listCashAccounts } from './cashAccountService.js';

export function createCashAccountRouter(context: ServerContext): Router {
  const handleListCashAccounts: Handler<'listCashAccounts'> = async (_request, response) => {
    response.json(await listCashAccounts(context, getSession(response).userId));
  };

  const handleGetAvailableCash: Handler<'getAvailableCash'> = async ({ params }, response) => {
    response.json(await getAvailableCash(context, getSession(response).userId, params.id));
  };

  return Router()
    .get('/cash-accounts', handleListCashAccounts)
    .get('/cash-accounts/:id/available', handleGetAvailableCash);
}
