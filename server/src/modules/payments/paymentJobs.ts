import { subHours, subMinutes } from 'date-fns';

import { getBankDate } from '../../calendar/calendarDates.js';
import type { ServerContext } from '../../context.js';
import { runInTransaction } from '../../database/runInTransaction.js';
import type { Job } from '../../jobs/job.js';
import { deleteDraftsCreatedBefore } from './drafts/draftRepository.js';
import { lockDuePayments } from './paymentRepository.js';
import { transitionPayment } from './transitionPayment.js';

const MIN_SUBMISSION_AGE_MINUTES = 2;
const BATCH_SIZE = 100;

/** Longer than a draft's lifetime, so that a late submission gets `draft_expired` instead of `not_found`. */
const DRAFT_RETENTION_HOURS = 24;

/** Returns the number of payments moved to `pending_approval`. */
function queuePaymentBatch({ pool, clock }: ServerContext): Promise<number> {
  return runInTransaction(pool, async (transaction) => {
    const now = clock.now();
    const latestSubmissionTime = subMinutes(now, MIN_SUBMISSION_AGE_MINUTES);
    const payments = await lockDuePayments(transaction, getBankDate(now), latestSubmissionTime, BATCH_SIZE);
    for (const payment of payments) {
      await transitionPayment(transaction, payment, {
        status: 'pending_approval',
        actor: { type: 'system' },
        occurredAt: now,
      });
    }
    return payments.length;
  });
}

export async function queueDuePayments(context: ServerContext): Promise<void> {
  let queuedCount: number;
  do {
    queuedCount = await queuePaymentBatch(context);
  } while (queuedCount === BATCH_SIZE);
}

export function deleteExpiredDrafts({ pool, clock }: ServerContext): Promise<void> {
  return deleteDraftsCreatedBefore(pool, subHours(clock.now(), DRAFT_RETENTION_HOURS));
}

export const PAYMENT_JOBS: Job[] = [
  { name: 'queue_due_payments', schedule: '* * * * *', run: queueDuePayments },
  { name: 'delete_expired_drafts', schedule: '15 * * * *', run: deleteExpiredDrafts },
];
