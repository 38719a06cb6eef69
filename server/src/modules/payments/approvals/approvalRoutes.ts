import { Router } from 'express';

import type { ServerContext } from '../../../context.js';
import type { Handler } from '../../../http/apiTypes.js';
import { getStaffMember } from '../../../http/caller.js';
import { executePayment, rejectPayment } from './decisionService.js';
import { getStaffPayment, listPaymentQueue } from './queueService.js';

export function createApprovalRouter(context: ServerContext): Router {
  const handleListPaymentQueue: Handler<'listPaymentQueue'> = async ({ query }, response) => {
    response.json(await listPaymentQueue(context, getStaffMember(response).name, query));
  };

  const handleGetStaffPayment: Handler<'getStaffPayment'> = async ({ params }, response) => {
    response.json(await getStaffPayment(context, getStaffMember(response).name, params.id));
  };

  const handleExecutePayment: Handler<'executePayment'> = async ({ params, body }, response) => {
    response.json(await executePayment(context, getStaffMember(response).name, params.id, body));
  };

  const handleRejectPayment: Handler<'rejectPayment'> = async ({ params, body }, response) => {
    response.json(await rejectPayment(context, getStaffMember(response).name, params.id, body.reason));
  };

  return Router()
    .get('/admin/payments', handleListPaymentQueue)
    .get('/admin/payments/:id', handleGetStaffPayment)
    .post('/admin/payments/:id/execute', handleExecutePayment)
    .post('/admin/payments/:id/reject', handleRejectPayment);
}
