import type { Transaction } from '../../database/runInTransaction.js';
import { recordAuditEvent } from '../audit/recordAuditEvent.js';
import { listCurrentOwnerChanges, type ImportRecord } from './importRepository.js';

const ACTION_BY_STATUS = {
  applied: 'import.applied',
  dry_run: 'import.checked',
  rejected: 'import.rejected',
} as const;

/** Audits the import, and each change of owner under both of the clients concerned. */
export async function recordImportEvents(transaction: Transaction, record: ImportRecord): Promise<void> {
  const { id: importId, status, businessDate, isForced } = record;
  const event = { occurredAt: record.finishedAt, actor: { type: 'staff', name: record.staffName } } as const;
  await recordAuditEvent(transaction, {
    ...event,
    action: ACTION_BY_STATUS[status],
    userId: null,
    details: { importId, businessDate, isForced, files: record.details.files.map(({ file }) => file) },
  });
  if (status !== 'applied') return;

  for (const { subject, id, previousUserId, userId } of await listCurrentOwnerChanges(transaction)) {
    const transfer = { ...event, details: { importId, id } };
    await recordAuditEvent(transaction, {
      ...transfer,
      action: `${subject}.unassigned`,
      userId: previousUserId,
    });
    await recordAuditEvent(transaction, { ...transfer, action: `${subject}.assigned`, userId });
  }
}
