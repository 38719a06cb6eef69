import type { CalendarDate } from '../../calendar/calendarDates.js';
import { queryRow, queryRows, type Database } from '../../database/queries.js';
import type { Transaction } from '../../database/runInTransaction.js';
import type { ImportDetails, ImportReport, ImportRequest } from './importTypes.js';
import { createTemporaryTable } from './temporaryTables.js';

const IMPORT_COLUMNS = `
  id, sequence_number AS "sequenceNumber", status, business_date AS "businessDate", extracted_at AS "extractedAt",
  finished_at AS "finishedAt", staff_name AS "staffName", is_forced AS "isForced", details`;

export interface ImportRecord {
  id: string;
  sequenceNumber: number;
  status: ImportReport['status'];
  businessDate: CalendarDate;
  extractedAt: Date;
  finishedAt: Date;
  staffName: string;
  isForced: boolean;
  details: ImportDetails;
}

interface OwnerChange {
  subject: 'portfolio' | 'cash_account';
  id: string;
  previousUserId: string;
  userId: string;
}

/** Waits for the import that any server instance is running, then puts this one's parameters in `current_import`. */
export async function beginImport(
  transaction: Transaction,
  request: ImportRequest,
  today: CalendarDate,
): Promise<void> {
  // The pool's limits are sized for a client's request.
  await transaction.query(`
    SET LOCAL statement_timeout = '30min';
    SET LOCAL idle_in_transaction_session_timeout = '5min';
    SET LOCAL work_mem = '128MB';
    SELECT pg_advisory_xact_lock('imports'::regclass::bigint)`);
  await createTemporaryTable(
    transaction,
    'current_import',
    `SELECT
       coalesce(max(sequence_number), 0) + 1 AS sequence_number,
       $1::date AS business_date, $2::timestamptz AS extracted_at, $3::date AS today
     FROM imports`,
    [request.businessDate, request.extractedAt, today],
  );
}

export function insertCurrentImport(
  transaction: Transaction,
  outcome: Pick<ImportRecord, 'status' | 'finishedAt' | 'staffName' | 'isForced' | 'details'>,
): Promise<ImportRecord> {
  return queryRow(
    transaction,
    `INSERT INTO imports (
       sequence_number, business_date, extracted_at, status, finished_at, staff_name, is_forced, details
     )
     SELECT sequence_number, business_date, extracted_at, $1, $2, $3, $4, $5 FROM current_import
     RETURNING ${IMPORT_COLUMNS}`,
    [outcome.status, outcome.finishedAt, outcome.staffName, outcome.isForced, outcome.details],
  );
}

export function listCurrentOwnerChanges(transaction: Transaction): Promise<OwnerChange[]> {
  return queryRows(
    transaction,
    'SELECT subject, id, previous_user_id AS "previousUserId", user_id AS "userId" FROM owner_changes',
  );
}

export function listImportRecords(
  database: Database,
  beforeSequenceNumber: string | null,
  limit: number,
): Promise<ImportRecord[]> {
  return queryRows(
    database,
    `SELECT ${IMPORT_COLUMNS}
     FROM imports
     WHERE $1::integer IS NULL OR sequence_number < $1
     ORDER BY sequence_number DESC
     LIMIT $2`,
    [beforeSequenceNumber, limit],
  );
}
