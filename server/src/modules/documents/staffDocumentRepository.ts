import { queryOptionalRow, type Database } from '../../database/queries.js';
import { ApiError } from '../../http/ApiError.js';
import type { Schemas } from '../../http/apiTypes.js';

type TimestampField = 'publishedAt' | 'firstDownloadedAt' | 'readAt' | 'withdrawnAt';

interface StaffDocumentRow extends Omit<Schemas['StaffDocument'], TimestampField> {
  publishedAt: Date;
  firstDownloadedAt: Date | null;
  readAt: Date | null;
  withdrawnAt: Date | null;
}

interface StaffDocumentFilter {
  userId: string | null;
  category?: Schemas['DocumentCategory'];
  isWithdrawn?: boolean;
}

const SELECT_STAFF_DOCUMENTS = `
  SELECT document.id, client.client_number AS "clientNumber", portfolio.external_id AS "portfolioId",
         document.category, document.title, document.issue_date AS "issueDate",
         document.tax_year AS "taxYear", document.file_key AS "fileKey", document.size_bytes AS "sizeBytes",
         document.published_at AS "publishedAt", document.published_by AS "publishedBy",
         document.first_downloaded_at IS NOT NULL AS "wasDownloaded",
         document.first_downloaded_at AS "firstDownloadedAt", document.read_at AS "readAt",
         document.withdrawn_at AS "withdrawnAt", document.withdrawn_by AS "withdrawnBy"
  FROM documents AS document
  JOIN users AS client ON client.id = document.user_id
  LEFT JOIN portfolios AS portfolio ON portfolio.id = document.portfolio_id`;

function convertToStaffDocument(row: StaffDocumentRow): Schemas['StaffDocument'] {
  return {
    ...row,
    publishedAt: row.publishedAt.toISOString(),
    firstDownloadedAt: row.firstDownloadedAt?.toISOString() ?? null,
    readAt: row.readAt?.toISOString() ?? null,
    withdrawnAt: row.withdrawnAt?.toISOString() ?? null,
  };
}

export async function getStaffDocument(
  database: Database,
  documentId: string,
): Promise<Schemas['StaffDocument']> {
  const sql = `${SELECT_STAFF_DOCUMENTS} WHERE document.id = $1`;
  const row = await queryOptionalRow<StaffDocumentRow>(database, sql, [documentId]);
  if (!row) throw new ApiError('not_found', `document id=${documentId} was not found`);
  return convertToStaffDocument(row);
}

/** `cursorKeys` holds the publication time and ID of the last row of the previous page, or two nulls. */
export async function selectStaffDocuments(
  database: Database,
  { userId, category, isWithdrawn }: StaffDocumentFilter,
  cursorKeys: (string | null)[],
  rowLimit: number,
): Promise<Schemas['StaffDocument'][]> {
  // The best index depends on which filters are null, so this statement is planned on each call.
  const { rows } = await database.query<StaffDocumentRow>(
    `${SELECT_STAFF_DOCUMENTS}
     WHERE ($1::uuid IS NULL OR document.user_id = $1)
       AND ($2::document_category IS NULL OR document.category = $2)
       AND ($3::boolean IS NULL OR (document.withdrawn_at IS NOT NULL) = $3)
       AND ($4::timestamptz IS NULL OR (document.published_at, document.id) < ($4, $5::uuid))
     ORDER BY document.published_at DESC, document.id DESC
     LIMIT $6`,
    [userId, category, isWithdrawn, ...cursorKeys, rowLimit],
  );
  return rows.map(convertToStaffDocument);
}

/** Returns the document's owner, or undefined when the document is missing or already withdrawn. */
export function recordWithdrawal(
  database: Database,
  documentId: string,
  staffName: string,
  withdrawnAt: Date,
): Promise<{ userId: string } | undefined> {
  return queryOptionalRow(
    database,
    `UPDATE documents
     SET withdrawn_by = $2, withdrawn_at = $3
     WHERE id = $1 AND withdrawn_at IS NULL
     RETURNING user_id AS "userId"`,
    [documentId, staffName, withdrawnAt],
  );
}
