import type { ServerContext } from '../../context.js';
import { ApiError } from '../../http/ApiError.js';
import type { Schemas } from '../../http/apiTypes.js';
import {
  recordDownload,
  recordRead,
  selectClientDocuments,
  type ClientDocumentRow,
} from './clientDocumentRepository.js';
import { readFileChunks } from './documentFileRepository.js';
import { createPdfFileName } from './documentTitles.js';
import { getTaxYear } from './taxYears.js';

interface Download {
  fileName: string;
  sizeBytes: number;
  chunks: AsyncIterable<Buffer>;
}

function convertToClientDocument(row: ClientDocumentRow): Schemas['ClientDocument'] {
  return {
    ...row,
    taxYear: row.taxYear ?? getTaxYear(row.issueDate),
    coversTaxYear: row.taxYear !== null,
    readAt: row.readAt?.toISOString() ?? null,
  };
}

export async function listClientDocuments(
  { pool }: ServerContext,
  userId: string,
): Promise<Schemas['ClientDocument'][]> {
  const rows = await selectClientDocuments(pool, userId);
  return rows.map(convertToClientDocument);
}

export async function startDownload(
  { pool, clock }: ServerContext,
  userId: string,
  documentId: string,
): Promise<Download> {
  const file = await recordDownload(pool, userId, documentId, clock.now());
  if (!file) throw new ApiError('not_found', `document id=${documentId} was not found`);
  return {
    fileName: createPdfFileName(file.title),
    sizeBytes: file.sizeBytes,
    chunks: readFileChunks(pool, file),
  };
}

export async function markDocumentRead(
  { pool, clock }: ServerContext,
  userId: string,
  documentId: string,
): Promise<void> {
  const isFound = await recordRead(pool, userId, documentId, clock.now());
  if (!isFound) throw new ApiError('not_found', `document id=${documentId} was not found`);
}
