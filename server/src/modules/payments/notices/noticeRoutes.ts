import { Router } from 'express';

import type { ServerContext } from '../../../context.js';
import type { Handler } from '../../../http/apiTypes.js';
import { getSession, getStaffMember } from '../../../http/caller.js';
import { markPaymentNoticeSeen, publishPaymentNotice } from './noticeService.js';

export function createNoticeRouter(context: ServerContext): Router {
  const handleMarkNoticeSeen: Handler<'markPaymentNoticeSeen'> = async ({ body }, response) => {
    await markPaymentNoticeSeen(context, getSession(response).userId, body.version);
    response.status(204).end();
  };

  const handlePublishNotice: Handler<'publishPaymentNotice'> = async ({ body }, response) => {
    response.status(201).json(await publishPaymentNotice(context, getStaffMember(response).name, body));
  };

  return Router()
    .post('/me/payment-notice-seen', handleMarkNoticeSeen)
    .post('/admin/payment-notices', handlePublishNotice);
}
