import type { ServerContext } from '../../context.js';
import { runInTransaction, type Transaction } from '../../database/runInTransaction.js';
import { recordAuditEvent, type AuditAction } from '../audit/recordAuditEvent.js';
import { lockClientRow, type Client } from './clientRepository.js';

export interface ClientRequest {
  clientId: string;
  staffName: string;
}

interface StaffAction {
  transaction: Transaction;
  /** The client before the action. */
  client: Client;
  now: Date;
  recordEvent: (action: AuditAction, details?: Record<string, unknown>) => Promise<void>;
}

/** Runs `operation` under the client's row lock, and returns the updated client. */
export function runStaffAction(
  { pool, clock }: ServerContext,
  { clientId, staffName }: ClientRequest,
  operation: (staffAction: StaffAction) => Promise<void>,
): Promise<Client> {
  return runInTransaction(pool, async (transaction) => {
    const client = await lockClientRow(transaction, clientId);
    const now = clock.now();
    const actor = { type: 'staff', name: staffName } as const;
    await operation({
      transaction,
      client,
      now,
      recordEvent: (action, details) =>
        recordAuditEvent(transaction, { occurredAt: now, action, actor, userId: clientId, details }),
    });
    return lockClientRow(transaction, clientId);
  });
}
