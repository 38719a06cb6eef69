import type { ServerContext } from '../../context.js';
import { runInTransaction } from '../../database/runInTransaction.js';
import { createValidationError } from '../../http/ApiError.js';
import type { QueryParameters } from '../../http/apiTypes.js';
import type { StaffMember } from '../../http/caller.js';
import { isTimestamp } from '../../http/formats.js';
import { createPage, decodeCursor, DEFAULT_PAGE_SIZE, type Page } from '../../http/pagination.js';
import { listAuditEvents, type AuditEvent } from './auditRepository.js';
import { recordAuditEvent } from './recordAuditEvent.js';
import { resolveClientFilter } from './resolveClientFilter.js';

function isEventId(text: string): boolean {
  return /^\d{1,18}$/.test(text);
}

export function searchAuditEvents(
  { pool, clock }: ServerContext,
  searcher: StaffMember,
  { cursor, limit = DEFAULT_PAGE_SIZE, ...filter }: QueryParameters<'searchAuditEvents'>,
): Promise<Page<AuditEvent>> {
  const { clientNumber, staffName, from, to } = filter;
  if (from && to && from > to) {
    throw createValidationError([
      { field: 'to', code: 'invalid', message: `to=${to} is before from=${from}` },
    ]);
  }
  const cursorKeys = decodeCursor(cursor, [isTimestamp, isEventId]);

  return runInTransaction(pool, async (transaction) => {
    const events = await listAuditEvents(transaction, {
      ...filter,
      userId: await resolveClientFilter(transaction, clientNumber),
      staffName: staffName?.trim(),
      cursorKeys,
      rowCount: limit + 1,
    });
    await recordAuditEvent(transaction, {
      occurredAt: clock.now(),
      action: 'audit_trail.searched',
      actor: { type: 'staff', name: searcher.name },
      userId: null,
      details: filter,
    });
    return createPage(events, limit, ({ occurredAt, id }) => [occurredAt, id]);
  });
}
