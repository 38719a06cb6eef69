import { getBankDate } from '../../calendar/calendarDates.js';
import type { ServerContext } from '../../context.js';
import { runInTransaction, type Transaction } from '../../database/runInTransaction.js';
import { ApiError, createValidationError } from '../../http/ApiError.js';
import type { Schemas } from '../../http/apiTypes.js';
import { recordAuditEvent } from '../audit/recordAuditEvent.js';
import { computeFileKey, insertFile } from './documentFileRepository.js';
import { parseDocument, type NewDocument } from './documentValidation.js';
import {
  findDocumentIdByFile,
  findRecipient,
  insertDocument,
  lockClientFile,
  type Recipient,
} from './publicationRepository.js';
import { getStaffDocument } from './staffDocumentRepository.js';

interface PublicationOptions {
  staffName: string;
  /** Publishes the file even though it was withdrawn from this client. */
  shouldRepublish?: boolean;
}

interface PublicationResult {
  document: Schemas['StaffDocument'];
  isCreated: boolean;
}

async function getRecipient(transaction: Transaction, document: NewDocument): Promise<Recipient> {
  const { clientNumber, portfolioId } = document;
  const recipient = await findRecipient(transaction, document);
  if (!recipient) {
    const message = `clientNumber=${clientNumber} matches no client; check that it has its leading zeros`;
    throw createValidationError([{ field: 'clientNumber', code: 'unknown_client', message }]);
  }
  if (portfolioId !== null && recipient.portfolioUuid === null) {
    const message = `portfolioId=${portfolioId} is not the booking system's ID of a portfolio of clientNumber=${clientNumber}`;
    throw createValidationError([{ field: 'portfolioId', code: 'unknown_portfolio', message }]);
  }
  return recipient;
}

/** Without this refusal, repeating a bulk run would undo the withdrawal of a misaddressed document. */
function createWithdrawnFileError({
  clientNumber,
  withdrawnAt,
  withdrawnBy,
}: Schemas['StaffDocument']): ApiError {
  return new ApiError(
    'conflict',
    `file was withdrawn from clientNumber=${clientNumber} by ${withdrawnBy} at ${withdrawnAt}; set republish to publish it again`,
  );
}

export async function publishDocument(
  { pool, clock }: ServerContext,
  upload: NewDocument,
  { staffName, shouldRepublish = false }: PublicationOptions,
): Promise<PublicationResult> {
  const publishedAt = clock.now();
  const newDocument = parseDocument(upload, getBankDate(publishedAt));
  const fileKey = computeFileKey(newDocument.content);

  return runInTransaction(pool, async (transaction) => {
    const recipient = await getRecipient(transaction, newDocument);
    await lockClientFile(transaction, recipient.userId, fileKey);

    const existingId = await findDocumentIdByFile(transaction, recipient.userId, fileKey);
    if (existingId) {
      const existingDocument = await getStaffDocument(transaction, existingId);
      if (existingDocument.withdrawnAt === null) return { document: existingDocument, isCreated: false };
      if (!shouldRepublish) throw createWithdrawnFileError(existingDocument);
    }

    await insertFile(transaction, fileKey, newDocument.content);
    const publication = { ...recipient, fileKey, publishedAt, publishedBy: staffName };
    const documentId = await insertDocument(transaction, newDocument, publication);
    await recordAuditEvent(transaction, {
      occurredAt: publishedAt,
      action: 'document.published',
      actor: { type: 'staff', name: staffName },
      userId: recipient.userId,
      details: { documentId, category: newDocument.category, fileKey },
    });
    return { document: await getStaffDocument(transaction, documentId), isCreated: true };
  });
}
