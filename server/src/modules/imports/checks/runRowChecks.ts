import type { Transaction } from '../../../database/runInTransaction.js';
import type { ImportFileName, RowError } from '../importTypes.js';
import { MAX_LISTED_ERROR_COUNT, type RowErrorList } from '../RowErrorList.js';

export interface RowCheck {
  file: ImportFileName;
  column: string;
  /** Selects the line, the value and the message of each row that fails. */
  sql: string;
}

type FailedRow = Pick<RowError, 'line' | 'value' | 'message'> & { totalCount: number };

export async function runRowChecks(
  transaction: Transaction,
  checks: RowCheck[],
  errors: RowErrorList,
): Promise<void> {
  for (const { file, column, sql } of checks) {
    const { rows } = await transaction.query<FailedRow>(
      `SELECT line, value::text, message, count(*) OVER ()::integer AS "totalCount"
       FROM (${sql}) AS failed_row (line, value, message)
       ORDER BY line, message
       LIMIT ${MAX_LISTED_ERROR_COUNT}`,
    );
    const rowErrors = rows.map(({ line, value, message }) => ({ file, line, column, value, message }));
    errors.addErrors(rowErrors, rows[0]?.totalCount ?? 0);
  }
}
