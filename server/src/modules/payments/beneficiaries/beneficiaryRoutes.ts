import { Router } from 'express';

import type { ServerContext } from '../../../context.js';
import type { Handler } from '../../../http/apiTypes.js';
import { getSession } from '../../../http/caller.js';
import { listBeneficiaries } from './beneficiaryRepository.js';
import { createBeneficiary, deleteBeneficiary, updateBeneficiary } from './beneficiaryService.js';

export function createBeneficiaryRouter(context: ServerContext): Router {
  const handleListBeneficiaries: Handler<'listBeneficiaries'> = async (_request, response) => {
    response.json({ items: await listBeneficiaries(context.pool, getSession(response).userId) });
  };

  const handleCreateBeneficiary: Handler<'createBeneficiary'> = async ({ body }, response) => {
    response.status(201).json(await createBeneficiary(context, getSession(response).userId, body));
  };

  const handleUpdateBeneficiary: Handler<'updateBeneficiary'> = async ({ params, body }, response) => {
    response.json(await updateBeneficiary(context, getSession(response).userId, params.id, body));
  };

  const handleDeleteBeneficiary: Handler<'deleteBeneficiary'> = async ({ params }, response) => {
    await deleteBeneficiary(context, getSession(response).userId, params.id);
    response.status(204).end();
  };

  return Router()
    .get('/beneficiaries', handleListBeneficiaries)
    .post('/beneficiaries', handleCreateBeneficiary)
    .put('/beneficiaries/:id', handleUpdateBeneficiary)
    .delete('/beneficiaries/:id', handleDeleteBeneficiary);
}
