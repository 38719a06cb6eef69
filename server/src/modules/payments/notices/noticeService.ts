import { isDeepStrictEqual } from 'node:util';

import type { ServerContext } from '../../../context.js';
import { runInTransaction } from '../../../database/runInTransaction.js';
import { createValidationError } from '../../../http/ApiError.js';
import type { Schemas } from '../../../http/apiTypes.js';
import { recordAuditEvent } from '../../audit/recordAuditEvent.js';
import { createFieldErrors } from '../fieldErrors.js';
import { insertNotice, lockLatestNotice, updateSeenVersion } from './noticeRepository.js';

export function publishPaymentNotice(
  { pool, clock }: ServerContext,
  staffName: string,
  { title, highlights }: Schemas['PaymentNoticeInput'],
): Promise<Schemas['PaymentNotice']> {
  return runInTransaction(pool, async (transaction) => {
    const latestNotice = await lockLatestNotice(transaction);
    if (latestNotice?.title === title && isDeepStrictEqual(latestNotice.highlights, highlights)) {
      return latestNotice;
    }
    const notice = { version: (latestNotice?.version ?? 0) + 1, title, highlights };
    await insertNotice(transaction, notice);
    await recordAuditEvent(transaction, {
      occurredAt: clock.now(),
      action: 'payment_notice.published',
      actor: { type: 'staff', name: staffName },
      userId: null,
      details: { version: notice.version },
    });
    return notice;
  });
}

export async function markPaymentNoticeSeen(
  { pool }: ServerContext,
  userId: string,
  version: number,
): Promise<void> {
  const isPublished = await updateSeenVersion(pool, userId, version);
  if (!isPublished) {
    throw createValidationError(createFieldErrors('version', 'invalid', `${version} was never published`));
  }
}
