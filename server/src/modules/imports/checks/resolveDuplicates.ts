import type { Transaction } from '../../../database/runInTransaction.js';
import type { ImportFileName } from '../importTypes.js';
import { FILE_FORMATS } from '../parsing/fileFormats.js';
import type { RowErrorList } from '../RowErrorList.js';
import { createTemporaryTable } from '../temporaryTables.js';
import { runRowChecks } from './runRowChecks.js';

/** Deletes each staged row that repeats an earlier one exactly, and reports each that contradicts one. */
export async function resolveDuplicates(
  transaction: Transaction,
  file: ImportFileName,
  errors: RowErrorList,
): Promise<void> {
  const { keyColumnNames, columns } = FILE_FORMATS[file];
  const keys = keyColumnNames.join(', ');
  const listColumns = (alias: string): string =>
    Object.keys(columns)
      .map((name) => `${alias}.${name}`)
      .join(', ');
  // Two equal position rows can be two lots as well as one row written twice.
  const isRepeatSql =
    file === 'positions'
      ? 'false'
      : `(${listColumns('later')}) IS NOT DISTINCT FROM (${listColumns('first')})`;

  await createTemporaryTable(
    transaction,
    `duplicate_${file}`,
    `WITH repeated AS (
       SELECT ${keys}, min(line) AS first_line FROM staged_${file} GROUP BY ${keys} HAVING count(*) > 1
     )
     SELECT
       later.ctid AS row_id, later.line, repeated.first_line,
       concat_ws(', ', ${keys}) AS key, ${isRepeatSql} AS is_repeat
     FROM repeated
     JOIN staged_${file} AS first USING (${keys})
     JOIN staged_${file} AS later USING (${keys})
     WHERE first.line = repeated.first_line AND later.line > repeated.first_line
       -- Skips the joins for a file without duplicates.
       AND EXISTS (SELECT FROM repeated)`,
  );
  await transaction.query(
    `DELETE FROM staged_${file} WHERE ctid IN (SELECT row_id FROM duplicate_${file} WHERE is_repeat)`,
  );
  const sql = `
    SELECT line, key, format('line %s has the same ${keyColumnNames.join(' and ')}; keep one row', first_line)
    FROM duplicate_${file}
    WHERE NOT is_repeat`;
  await runRowChecks(transaction, [{ file, column: keys, sql }], errors);
}
