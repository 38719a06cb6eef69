import { addMinutes } from 'date-fns';
import { Router } from 'express';

import type { ServerContext } from '../src/context.js';
import { queueDuePayments } from '../src/modules/payments/paymentJobs.js';
import type { Mailbox } from './createConsoleMailbox.js';

export function createDevRouter(context: ServerContext, mailbox: Mailbox): Router {
  const router = Router();

  router.get('/mailbox/:recipient', (request, response) => {
    response.json(mailbox.listMessages(request.params.recipient));
  });

  // Runs the job 2 minutes ahead of time, so that a payment due today reaches the staff queue at once.
  router.post('/queue-due-payments', async (_request, response) => {
    await queueDuePayments({ ...context, clock: { now: () => addMinutes(context.clock.now(), 2) } });
    response.status(204).end();
  });

  return router;
}
