import { getBankDate } from '../../../calendar/calendarDates.js';
import type { ServerContext } from '../../../context.js';
import { runInTransaction } from '../../../database/runInTransaction.js';
import type { QueryParameters, Schemas } from '../../../http/apiTypes.js';
import { isCalendarDate, isTimestamp, isUuid } from '../../../http/formats.js';
import { createPage, decodeCursor, DEFAULT_PAGE_SIZE } from '../../../http/pagination.js';
import { recordAuditEvent } from '../../audit/recordAuditEvent.js';
import { getFlaggedPayment, listFlaggedPayments } from './approvalRepository.js';
import { presentStaffPayment, type StaffPayment } from './presentStaffPayment.js';

// Both reads are audited, because they show full bank details.

export function listPaymentQueue(
  { pool, clock }: ServerContext,
  staffName: string,
  { status = 'pending_approval', cursor, limit = DEFAULT_PAGE_SIZE }: QueryParameters<'listPaymentQueue'>,
): Promise<Schemas['StaffPaymentPage']> {
  return runInTransaction(pool, async (transaction) => {
    const cursorKeys = decodeCursor(cursor, [isCalendarDate, isTimestamp, isUuid]);
    const rows = await listFlaggedPayments(
      transaction,
      getBankDate(clock.now()),
      status,
      cursorKeys,
      limit + 1,
    );
    const page = createPage(rows, limit, (row) => [row.executionDate, row.submittedAt.toISOString(), row.id]);
    await recordAuditEvent(transaction, {
      occurredAt: clock.now(),
      action: 'payment_queue.viewed',
      actor: { type: 'staff', name: staffName },
      userId: null,
      details: { status, paymentIds: page.items.map(({ id }) => id) },
    });
    return { items: page.items.map(presentStaffPayment), nextCursor: page.nextCursor };
  });
}

export function getStaffPayment(
  { pool, clock }: ServerContext,
  staffName: string,
  paymentId: string,
): Promise<StaffPayment> {
  return runInTransaction(pool, async (transaction) => {
    const payment = await getFlaggedPayment(transaction, getBankDate(clock.now()), paymentId);
    await recordAuditEvent(transaction, {
      occurredAt: clock.now(),
      action: 'payment.viewed',
      actor: { type: 'staff', name: staffName },
      userId: payment.userId,
      details: { paymentId: payment.id },
    });
    return presentStaffPayment(payment);
  });
}
