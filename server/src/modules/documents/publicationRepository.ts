import { executeStatement, queryOptionalRow, queryRow } from '../../database/queries.js';
import type { Transaction } from '../../database/runInTransaction.js';
import type { NewDocument } from './documentValidation.js';

export interface Recipient {
  userId: string;
  /** Null when no portfolio was named, or the named one is not this client's. */
  portfolioUuid: string | null;
}

interface Publication extends Recipient {
  fileKey: string;
  publishedAt: Date;
  publishedBy: string;
}

export function findRecipient(
  transaction: Transaction,
  { clientNumber, portfolioId }: NewDocument,
): Promise<Recipient | undefined> {
  return queryOptionalRow(
    transaction,
    `SELECT client.id AS "userId", portfolio.id AS "portfolioUuid"
     FROM users AS client
     LEFT JOIN portfolios AS portfolio ON portfolio.user_id = client.id AND portfolio.external_id = $2
     WHERE client.client_number = $1`,
    [clientNumber, portfolioId],
  );
}

/** Serialises publications of one file to one client until the transaction ends. */
export async function lockClientFile(
  transaction: Transaction,
  userId: string,
  fileKey: string,
): Promise<void> {
  await executeStatement(transaction, 'SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
    `document:${userId}:${fileKey}`,
  ]);
}

/** Returns the client's current document with this file, or else the most recently withdrawn one. */
export async function findDocumentIdByFile(
  transaction: Transaction,
  userId: string,
  fileKey: string,
): Promise<string | undefined> {
  const row = await queryOptionalRow<{ id: string }>(
    transaction,
    `SELECT id
     FROM documents
     WHERE user_id = $1 AND file_key = $2
     ORDER BY withdrawn_at DESC NULLS FIRST
     LIMIT 1`,
    [userId, fileKey],
  );
  return row?.id;
}

export async function insertDocument(
  transaction: Transaction,
  { category, title, issueDate, taxYear, content }: NewDocument,
  { userId, portfolioUuid, fileKey, publishedAt, publishedBy }: Publication,
): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    transaction,
    `INSERT INTO documents (user_id, portfolio_id, category, title, issue_date, tax_year, file_key,
                            size_bytes, published_at, published_by)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     RETURNING id`,
    [
      userId,
      portfolioUuid,
      category,
      title,
      issueDate,
      taxYear,
      fileKey,
      content.length,
      publishedAt,
      publishedBy,
    ],
  );
  return id;
}
