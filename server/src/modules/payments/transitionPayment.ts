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

interface Transition {
  status: keyof typeof TRANSITION_RULES;
  actor: Actor;
  occurredAt: Date;
  bookedAt?: Date;
  rejectReason?: string;
}

/** The only writer of a payment's status. It also writes the history row and the audit row. */
export async function transitionPayment(transaction: Transaction, payment: PaymentState, { status, actor, occurredAt, bookedAt, rejectReason }: Transition): Promise<void> {
  const { previousStatus, auditAction } = TRANSITION_RULES[status];
  const rowCount = await executeStatement(
    transaction,
    `UPDATE payments
     SET status = $3, submitted_at = coalesce(submitted_at, $4), booked_at = $5, reject_reason = $6
     WHERE id = $1 AND status = $2`,
    [payment.id, previousStatus, status, occurredAt, bookedAt, rejectReason],
  );
  if (rowCount === 0) {
    throw new ApiError('invalid_transition', `paymentId=${payment.id} with status=${payment.status} cannot become ${status}`);
  }
  await executeStatement(
    transaction,
    `INSERT INTO payment_events (payment_id, status, occurred_at, actor_type, staff_name)
     VALUES ($1, $2, $3, $4, $5)`,
    [payment.id, status, occurredAt, actor.type, actor.type === 'staff' ? actor.name : null],
  );
  await recordAuditEvent(transaction, { occurredAt, action: auditAction, actor, userId: payment.userId, details: { paymentId: payment.id } });
}
