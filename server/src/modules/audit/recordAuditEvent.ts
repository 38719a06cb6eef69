import { executeStatement } from '../../database/queries.js';
import type { Transaction } from '../../database/runInTransaction.js';

export type Actor = { type: 'client' } | { type: 'system' } | { type: 'staff'; name: string };

/** A subject and a past participle: `payment.executed`. */
export type AuditAction = `${string}.${string}`;

interface NewAuditEvent {
  occurredAt: Date;
  action: AuditAction;
  actor: Actor;
  /** The client whom the event concerns. */
  userId: string | null;
  /** Never a password, PIN, token or account number. */
  details?: Record<string, unknown>;
}

/** Takes the transaction of the audited change, so that both are committed or neither. */
export async function recordAuditEvent(transaction: Transaction, event: NewAuditEvent): Promise<void> {
  const { occurredAt, action, actor, userId, details = {} } = event;
  await executeStatement(
    transaction,
    `INSERT INTO audit_events (occurred_at, action, actor_type, staff_name, user_id, details)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [occurredAt, action, actor.type, actor.type === 'staff' ? actor.name : null, userId, details],
  );
}
