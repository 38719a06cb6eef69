import type { CalendarDate } from '../../calendar/calendarDates.js';
import { executeStatement, queryOptionalRow, queryRows, type Database } from '../../database/queries.js';
import type { Schemas } from '../../http/apiTypes.js';
import type { StoredFile } from './documentFileRepository.js';

export interface ClientDocumentRow {
  id: string;
  category: Schemas['DocumentCategory'];
  title: string;
  issueDate: CalendarDate;
  taxYear: string | null;
  portfolioName: string | null;
  sizeBytes: number;
  readAt: Date | null;
}

export function selectClientDocuments(database: Database, userId: string): Promise<ClientDocumentRow[]> {
  // A portfolio can move to another client, whose name for it must stay private.
  return queryRows(
    database,
    `SELECT document.id, document.category, document.title, document.issue_date AS "issueDate",
            document.tax_year AS "taxYear", portfolio.name AS "portfolioName",
            document.size_bytes AS "sizeBytes", document.read_at AS "readAt"
     FROM documents AS document
     LEFT JOIN portfolios AS portfolio ON portfolio.id = document.portfolio_id AND portfolio.user_id = $1
     WHERE document.user_id = $1 AND document.withdrawn_at IS NULL
     ORDER BY document.issue_date DESC, document.published_at DESC, document.id`,
    [userId],
  );
}

/** One statement authorises and records the download, so a concurrent withdrawal cannot miss it. */
export function recordDownload(
  database: Database,
  userId: string,
  documentId: string,
  downloadedAt: Date,
): Promise<(StoredFile & { title: string }) | undefined> {
  return queryOptionalRow(
    database,
    `UPDATE documents
     SET first_downloaded_at = coalesce(first_downloaded_at, $3)
     WHERE id = $2 AND user_id = $1 AND withdrawn_at IS NULL
     RETURNING title, file_key AS "fileKey", size_bytes AS "sizeBytes"`,
    [userId, documentId, downloadedAt],
  );
}

/** Returns false when the client has no such document. */
export async function recordRead(
  database: Database,
  userId: string,
  documentId: string,
  readAt: Date,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `UPDATE documents
     SET read_at = coalesce(read_at, $3)
     WHERE id = $2 AND user_id = $1 AND withdrawn_at IS NULL`,
    [userId, documentId, readAt],
  );
  return rowCount === 1;
}
