import type { CalendarDate } from '../../../calendar/calendarDates.js';
import { executeStatement, queryOptionalRow, queryRows, type Database } from '../../../database/queries.js';
import type { Transaction } from '../../../database/runInTransaction.js';
import { ApiError } from '../../../http/ApiError.js';
import type { Schemas } from '../../../http/apiTypes.js';
import type { PaymentStatus } from '../paymentRules.js';
import {
  IS_POSSIBLE_DUPLICATE,
  OTHER_PAYMENTS_TO_DESTINATION,
  PAYMENT_COLUMNS,
  PAYMENT_TABLES,
  type StoredPayment,
} from '../paymentSql.js';

export interface FlaggedPayment extends StoredPayment {
  clientNumber: string;
  accountExternalId: string;
  submittedAt: Date;
  flags: Schemas['PaymentFlag'][];
}

/** Only an executed payment counts. Otherwise a small scheduled payment would hide the flag of a large one. */
const IS_FIRST_PAYMENT = `NOT EXISTS (${OTHER_PAYMENTS_TO_DESTINATION} AND other.status = 'executed')`;

/**
 * Counts from submission, so that scheduling a payment four days ahead does not hide the flag. Any invitation
 * but the first replaces the password just as a recovery does.
 */
const HAS_RECENT_RECOVERY = `EXISTS (
  SELECT FROM credential_reset_requests AS recovery
  WHERE recovery.user_id = payment.user_id
    AND (NOT recovery.is_invitation OR recovery.requested_at > client.created_at)
    AND recovery.used_at > payment.submitted_at - interval '72 hours'
)`;

/** The balance covers an account's open payments in the order of the queue. */
const HAS_INSUFFICIENT_FUNDS = `(
  SELECT sum(other.debit_amount)
  FROM payments AS other
  WHERE other.cash_account_id = account.id
    AND other.is_open
    AND (other.execution_date, other.submitted_at, other.id)
      <= (payment.execution_date, payment.submitted_at, payment.id)
) > (SELECT ledger_balance - reserved_amount FROM cash_account_balances WHERE id = account.id)`;

const IS_ACCOUNT_UNAVAILABLE = `
  portfolio.user_id <> payment.user_id OR least(account.closed_date, portfolio.closed_date) <= $1`;

/** $1 is today's date. */
const SELECT_FLAGGED_PAYMENTS = `
  SELECT
    ${PAYMENT_COLUMNS},
    client.client_number AS "clientNumber",
    account.external_id AS "accountExternalId",
    payment.submitted_at AS "submittedAt",
    CASE WHEN payment.is_open THEN array_remove(ARRAY[
      CASE WHEN ${IS_FIRST_PAYMENT} THEN 'first_payment' END,
      CASE WHEN ${IS_POSSIBLE_DUPLICATE} THEN 'possible_duplicate' END,
      CASE WHEN ${HAS_RECENT_RECOVERY} THEN 'recent_recovery' END,
      CASE WHEN ${HAS_INSUFFICIENT_FUNDS} THEN 'insufficient_funds' END,
      CASE WHEN ${IS_ACCOUNT_UNAVAILABLE} THEN 'account_unavailable' END,
      CASE WHEN client.suspended_at IS NOT NULL THEN 'client_suspended' END
    ], NULL) ELSE '{}' END AS flags
  FROM ${PAYMENT_TABLES}`;

/** `cursorKeys` are null on the first page, where the default sorts below every row. */
export function listFlaggedPayments(
  database: Database,
  today: CalendarDate,
  status: PaymentStatus,
  cursorKeys: (string | null)[],
  rowLimit: number,
): Promise<FlaggedPayment[]> {
  return queryRows<FlaggedPayment>(
    database,
    `${SELECT_FLAGGED_PAYMENTS}
     WHERE payment.status = $2
       AND (payment.execution_date, payment.submitted_at, payment.id) > (coalesce($4::date, '-infinity'), $5, $6)
     ORDER BY payment.execution_date, payment.submitted_at, payment.id
     LIMIT $3`,
    [today, status, rowLimit, ...cursorKeys],
  );
}

export async function getFlaggedPayment(
  database: Database,
  today: CalendarDate,
  paymentId: string,
): Promise<FlaggedPayment> {
  const payment = await queryOptionalRow<FlaggedPayment>(
    database,
    `${SELECT_FLAGGED_PAYMENTS} WHERE payment.id = $2 AND payment.status <> 'draft'`,
    [today, paymentId],
  );
  if (!payment) throw new ApiError('not_found', `paymentId=${paymentId} was not found`);
  return payment;
}

/** Reads in a second statement, whose snapshot includes the history written by the lock's previous holder. */
export async function lockFlaggedPayment(
  transaction: Transaction,
  today: CalendarDate,
  paymentId: string,
): Promise<FlaggedPayment> {
  await executeStatement(transaction, 'SELECT FROM payments WHERE id = $1 FOR UPDATE', [paymentId]);
  return getFlaggedPayment(transaction, today, paymentId);
}
