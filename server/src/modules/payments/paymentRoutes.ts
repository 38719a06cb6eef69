import { Router } from 'express';

import type { ServerContext } from '../../context.js';
import type { Handler } from '../../http/apiTypes.js';
import { getSession } from '../../http/caller.js';
import { createApprovalRouter } from './approvals/approvalRoutes.js';
import { createBeneficiaryRouter } from './beneficiaries/beneficiaryRoutes.js';
import { createCashAccountRouter } from './cashAccounts/cashAccountRoutes.js';
import { createConfirmation } from './confirmations/createConfirmation.js';
import { createDraft } from './drafts/createDraft.js';
import { submitDraft } from './drafts/submitDraft.js';
import { createNoticeRouter } from './notices/noticeRoutes.js';
import { cancelPayment, getPayment, listPayments } from './paymentService.js';

export function createPaymentRouter(context: ServerContext): Router {
  const handleListPayments: Handler<'listPayments'> = async ({ query }, response) => {
    response.json(await listPayments(context, getSession(response).userId, query));
  };

  const handleCreatePayment: Handler<'createPayment'> = async ({ body }, response) => {
    response.status(201).json(await createDraft(context, getSession(response).userId, body));
  };

  const handleGetPayment: Handler<'getPayment'> = async ({ params }, response) => {
    response.json(await getPayment(context, getSession(response).userId, params.id));
  };

  const handleSubmitPayment: Handler<'submitPayment'> = async ({ params, body }, response) => {
    response.json(await submitDraft(context, getSession(response), params.id, body.pin));
  };

  const handleCancelPayment: Handler<'cancelPayment'> = async ({ params }, response) => {
    response.json(await cancelPayment(context, getSession(response).userId, params.id));
  };

  const handleGetConfirmation: Handler<'getPaymentConfirmation'> = async ({ params }, response) => {
    const { fileName, content } = await createConfirmation(context, getSession(response).userId, params.id);
    response.attachment(fileName).end(content);
  };

  return Router()
    .get('/payments', handleListPayments)
    .post('/payments', handleCreatePayment)
    .get('/payments/:id', handleGetPayment)
    .post('/payments/:id/submit', handleSubmitPayment)
    .post('/payments/:id/cancel', handleCancelPayment)
    .get('/payments/:id/confirmation', handleGetConfirmation)
    .use(createCashAccountRouter(context))
    .use(createBeneficiaryRouter(context))
    .use(createNoticeRouter(context))
    .use(createApprovalRouter(context));
}
