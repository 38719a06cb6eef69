import pg from 'pg';

import { getBankDate } from '../../calendar/calendarDates.js';
import type { ServerContext } from '../../context.js';
import type { Database } from '../../database/queries.js';
import { runInTransaction } from '../../database/runInTransaction.js';
import { ApiError, createValidationError, type FieldError } from '../../http/ApiError.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import { describeRowError } from './describeRowError.js';
import {
  beginImport,
  insertCurrentImport,
  listImportRecords,
  type ImportRecord,
} from './importRepository.js';
import type { ImportDetails, ImportReport, ImportRequest } from './importTypes.js';
import { loadFiles } from './loadFiles.js';
import { recordImportEvents } from './recordImportEvents.js';

function assertRequestValid({ businessDate, extractedAt, filePaths }: ImportRequest, now: Date): void {
  const fieldErrors: FieldError[] = [];
  const today = getBankDate(now);
  if (businessDate > today) {
    const message = `businessDate=${businessDate} is after today=${today}`;
    fieldErrors.push({ field: 'businessDate', code: 'in_future', message });
  }
  if (extractedAt > now) {
    const message = `extractedAt=${extractedAt.toISOString()} is after now=${now.toISOString()}`;
    fieldErrors.push({ field: 'extractedAt', code: 'in_future', message });
  }
  if (!Object.values(filePaths).some(Boolean)) {
    fieldErrors.push({ field: 'body', code: 'required', message: 'at least one file is required' });
  }
  if (fieldErrors.length > 0) throw createValidationError(fieldErrors);
}

function convertToReport({
  sequenceNumber,
  details,
  extractedAt,
  finishedAt,
  ...record
}: ImportRecord): ImportReport {
  return {
    ...record,
    extractedAt: extractedAt.toISOString(),
    finishedAt: finishedAt.toISOString(),
    ...details,
  };
}

function createRejectionError({ rowErrors, rowErrorCount }: ImportDetails): ApiError {
  const [firstDescription] = rowErrors.map(describeRowError);
  const message = `nothing was imported; error 1 of ${rowErrorCount}: ${firstDescription}`;
  return new ApiError('import_rejected', message, { rowErrors, rowErrorCount });
}

/** Each cell can be within its limit while a sum, or its conversion at a mistyped rate, is not. */
function rethrowOverflowAsRejection(error: unknown): never {
  if (error instanceof pg.DatabaseError && error.dataType === 'finite_numeric') {
    const message = 'nothing was imported; a converted portfolio value or flow exceeds 18 digits';
    throw new ApiError('import_rejected', message);
  }
  throw error;
}

/** Imports all of the files or none, and records the attempt in the history either way. */
export async function runImport(
  { pool, clock }: Pick<ServerContext, 'pool' | 'clock'>,
  request: ImportRequest,
): Promise<ImportReport> {
  const { staffName, isDryRun = false, isForced = false } = request;
  assertRequestValid(request, clock.now());

  const record = await runInTransaction(pool, async (transaction) => {
    await beginImport(transaction, request, getBankDate(clock.now()));
    await transaction.query('SAVEPOINT before_load');
    const { isRejected, details } = await loadFiles(transaction, request).catch(rethrowOverflowAsRejection);
    if (isRejected || isDryRun) await transaction.query('ROLLBACK TO SAVEPOINT before_load');

    const acceptedStatus = isDryRun ? 'dry_run' : 'applied';
    const status = isRejected ? 'rejected' : acceptedStatus;
    const record = await insertCurrentImport(transaction, {
      status,
      finishedAt: clock.now(),
      staffName,
      isForced,
      details,
    });
    await recordImportEvents(transaction, record);
    return record;
  });

  if (record.status === 'rejected') throw createRejectionError(record.details);
  return convertToReport(record);
}

export async function listImports(
  database: Database,
  cursor: string | undefined,
  limit: number,
): Promise<Page<ImportReport>> {
  const [beforeSequenceNumber = null] = decodeCursor(cursor, [(key) => /^\d{1,9}$/.test(key)]);
  const records = await listImportRecords(database, beforeSequenceNumber, limit + 1);
  const { items, nextCursor } = createPage(records, limit, ({ sequenceNumber }) => [String(sequenceNumber)]);
  return { items: items.map(convertToReport), nextCursor };
}
