import type { ServerContext } from '../../context.js';
import { runInTransaction } from '../../database/runInTransaction.js';
import type { QueryParameters, Schemas } from '../../http/apiTypes.js';
import { isTimestamp, isUuid } from '../../http/formats.js';
import { createPage, decodeCursor, DEFAULT_PAGE_SIZE } from '../../http/pagination.js';
import { recordAuditEvent } from '../audit/recordAuditEvent.js';
import { resolveClientFilter } from '../audit/resolveClientFilter.js';
import { getStaffDocument, recordWithdrawal, selectStaffDocuments } from './staffDocumentRepository.js';

export function listStaffDocuments(
  { pool, clock }: ServerContext,
  staffName: string,
  { cursor, limit = DEFAULT_PAGE_SIZE, ...filter }: QueryParameters<'listStaffDocuments'>,
): Promise<Schemas['StaffDocumentPage']> {
  const cursorKeys = decodeCursor(cursor, [isTimestamp, isUuid]);

  return runInTransaction(pool, async (transaction) => {
    const userId = await resolveClientFilter(transaction, filter.clientNumber);
    const documents = await selectStaffDocuments(transaction, { ...filter, userId }, cursorKeys, limit + 1);
    await recordAuditEvent(transaction, {
      occurredAt: clock.now(),
      action: 'document.listed',
      actor: { type: 'staff', name: staffName },
      userId,
      details: filter,
    });
    return createPage(documents, limit, ({ publishedAt, id }) => [publishedAt, id]);
  });
}

/** The file stays stored, as the record of what the client could have seen. */
export function withdrawDocument(
  { pool, clock }: ServerContext,
  staffName: string,
  documentId: string,
): Promise<Schemas['StaffDocument']> {
  return runInTransaction(pool, async (transaction) => {
    const withdrawnAt = clock.now();
    const withdrawal = await recordWithdrawal(transaction, documentId, staffName, withdrawnAt);
    const document = await getStaffDocument(transaction, documentId);
    if (withdrawal) {
      await recordAuditEvent(transaction, {
        occurredAt: withdrawnAt,
        action: 'document.withdrawn',
        actor: { type: 'staff', name: staffName },
        userId: withdrawal.userId,
        details: { documentId, wasDownloaded: document.wasDownloaded },
      });
    }
    return document;
  });
}
