import type { CalendarDate } from '../../calendar/calendarDates.js';
import { executeStatement, queryOptionalRow, queryRows, type Database } from '../../database/queries.js';
import type { Transaction } from '../../database/runInTransaction.js';
import { ApiError } from '../../http/ApiError.js';
import type { Schemas } from '../../http/apiTypes.js';
import { PAYMENT_COLUMNS, PAYMENT_TABLES, type StoredPayment } from './paymentSql.js';
import type { PaymentState } from './transitionPayment.js';

type PaymentSummaryRow = Schemas['PaymentSummary'] & { isOpen: boolean; submittedAt: string };

export async function getStoredPayment(
  database: Database,
  userId: string,
  paymentId: string,
): Promise<StoredPayment> {
  const payment = await queryOptionalRow<StoredPayment>(
    database,
    `SELECT ${PAYMENT_COLUMNS}
     FROM ${PAYMENT_TABLES}
     WHERE payment.id = $1 AND payment.user_id = $2`,
    [paymentId, userId],
  );
  if (!payment) throw new ApiError('not_found', `paymentId=${paymentId} was not found`);
  return payment;
}

/** Reads in a second statement, whose snapshot includes the history written by the lock's previous holder. */
export async function lockPayment(
  transaction: Transaction,
  userId: string,
  paymentId: string,
): Promise<StoredPayment> {
  await executeStatement(transaction, 'SELECT FROM payments WHERE id = $1 AND user_id = $2 FOR UPDATE', [
    paymentId,
    userId,
  ]);
  return getStoredPayment(transaction, userId, paymentId);
}

/** Skips a payment that a cancellation or another instance has locked. The next run looks at it again. */
export function lockDuePayments(
  transaction: Transaction,
  today: CalendarDate,
  latestSubmissionTime: Date,
  rowLimit: number,
): Promise<PaymentState[]> {
  return queryRows<PaymentState>(
    transaction,
    `SELECT id, user_id AS "userId", status
     FROM payments
     WHERE status = 'submitted' AND execution_date <= $1 AND submitted_at <= $2
     LIMIT $3
     FOR UPDATE SKIP LOCKED`,
    [today, latestSubmissionTime, rowLimit],
  );
}

/** `cursorKeys` are null on the first page, where the defaults sort above every row. */
export function listPaymentSummaries(
  database: Database,
  userId: string,
  cursorKeys: (string | null)[],
  rowLimit: number,
): Promise<PaymentSummaryRow[]> {
  return queryRows<PaymentSummaryRow>(
    database,
    `SELECT id, status, beneficiary_name AS "beneficiaryName", amount, currency, reference,
       execution_date AS "executionDate", is_open AS "isOpen", to_json(submitted_at) AS "submittedAt"
     FROM payments
     WHERE user_id = $1
       AND status <> 'draft'
       AND (is_open, execution_date, submitted_at, id)
         < (coalesce($3, true), coalesce($4::date, 'infinity'), $5, $6)
     ORDER BY is_open DESC, execution_date DESC, submitted_at DESC, id DESC
     LIMIT $2`,
    [userId, rowLimit, ...cursorKeys],
  );
}
