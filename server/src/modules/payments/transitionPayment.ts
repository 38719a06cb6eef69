import { executeStatement } from '../../database/queries.js';
import type { Transaction } from '../../database/runInTransaction.js';
import { ApiError } from '../../http/ApiError.js';
import { recordAuditEvent, type Actor } from '../audit/recordAuditEvent.js';
import type { PaymentStatus } from './paymentRules.js';

/** Each status is entered from exactly one other. */
const TRANSITION_RULES = {
  submitted: { previousStatus: 'draft', auditAction: 'payment.submitted' },
  cancelled: { previousStatus: 'submitted', auditAction: 'payment.cancelled' },
  pending_approval: { previousStatus: 'submitted', auditAction: 'payment.queued' },
  executed: { previousStatus: 'pending_approval', auditAction: 'payment.executed' },
  rejected: { previousStatus: 'pending_approval', auditAction: 'payment.rejected' },
} as const;

export interface PaymentState {
  id: string;
  userId: string;
  status: PaymentStatus;
}

export interface Debit {
  /** In the cash account's currency. */
  debitAmount: string;
  isDebitIndicative: boolean;
}

interface Transition {
  status: keyof typeof TRANSITION_RULES;
  actor: Actor;
  occurredAt: Date;
  debit?: Debit;
  bookedAt?: Date;
  rejectReason?: string;
}

/** The only writer of a payment's status. It also writes the history row and the audit row. */
export async function transitionPayment(
  transaction: Transaction,
  payment: PaymentState,
  { status, actor, occurredAt, debit, bookedAt, rejectReason }: Transition,
): Promise<void> {
  const { previousStatus, auditAction } = TRANSITION_RULES[status];
  // A second UPDATE of the row would check its foreign keys again. That locks the beneficiary, and deadlocks
  // with a deletion that holds the beneficiary and waits for this payment.
  const rowCount = await executeStatement(
    transaction,
    `UPDATE payments
     SET status = $3, submitted_at = coalesce(submitted_at, $4), booked_at = $5, reject_reason = $6,
       debit_amount = coalesce($7, debit_amount), is_debit_indicative = coalesce($8, is_debit_indicative)
     WHERE id = $1 AND status = $2`,
    [
      payment.id,
      previousStatus,
      status,
      occurredAt,
      bookedAt,
      rejectReason,
      debit?.debitAmount,
      debit?.isDebitIndicative,
    ],
  );
  if (rowCount === 0) {
    throw new ApiError(
      'invalid_transition',
      `paymentId=${payment.id} with status=${payment.status} cannot become ${status}`,
    );
  }
  await executeStatement(
    transaction,
    `INSERT INTO payment_events (payment_id, status, occurred_at, actor_type, staff_name)
     VALUES ($1, $2, $3, $4, $5)`,
    [payment.id, status, occurredAt, actor.type, actor.type === 'staff' ? actor.name : null],
  );
  await recordAuditEvent(transaction, {
    occurredAt,
    action: auditAction,
    actor,
    userId: payment.userId,
    details: { paymentId: payment.id, debitAmount: debit?.debitAmount, bookedAt },
  });
}
