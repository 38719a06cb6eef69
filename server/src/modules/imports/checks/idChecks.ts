import type { ImportFileName } from '../importTypes.js';
import type { RowCheck } from './runRowChecks.js';

const LOST_ZEROS_MESSAGE = 'is %s without its leading zeros; export the column as text';

const REFERENCES = {
  client_number: {
    knownIdsSql: 'SELECT client_number COLLATE "C" FROM users',
    remedy: 'create the client first',
  },
  portfolio_id: {
    knownIdsSql: 'SELECT external_id FROM portfolios UNION ALL SELECT portfolio_id FROM staged_portfolios',
    remedy: 'add it to the portfolios file',
  },
  instrument_id: {
    knownIdsSql: 'SELECT external_id FROM instruments UNION ALL SELECT instrument_id FROM staged_instruments',
    remedy: 'add it to the instruments file',
  },
};

function createReferenceCheck(file: ImportFileName, column: keyof typeof REFERENCES): RowCheck {
  const { knownIdsSql, remedy } = REFERENCES[column];
  const sql = `
    WITH known (id) AS NOT MATERIALIZED (${knownIdsSql}),
    unknown (id) AS (SELECT DISTINCT ${column} FROM staged_${file} EXCEPT SELECT id FROM known),
    padded AS (SELECT ltrim(id, '0') AS unpadded_id, min(id) AS id FROM known WHERE id LIKE '0%' GROUP BY 1)
    SELECT staged.line, unknown.id, CASE
      WHEN padded.id IS NULL THEN '${column} is unknown; ${remedy}'
      ELSE format('${column} ${LOST_ZEROS_MESSAGE}', padded.id)
    END
    FROM unknown
    JOIN staged_${file} AS staged ON staged.${column} = unknown.id
    LEFT JOIN padded ON padded.unpadded_id = unknown.id
    -- Skips the second pass over the file when every ID is known.
    WHERE EXISTS (SELECT FROM unknown)`;
  return { file, column, sql };
}

/** Loading 4217 as a new row beside 004217 would count its money twice. */
function createLostZerosCheck(file: ImportFileName, column: string): RowCheck {
  const sql = `
    SELECT staged.line, staged.${column}, format('${column} ${LOST_ZEROS_MESSAGE}', padded.external_id)
    FROM staged_${file} AS staged
    JOIN ${file} AS padded ON padded.external_id LIKE '0%' AND ltrim(padded.external_id, '0') = staged.${column}
    WHERE staged.${column} ~ '^[0-9]+$'
      AND NOT EXISTS (SELECT FROM ${file} WHERE external_id = staged.${column})`;
  return { file, column, sql };
}

export const ID_CHECKS: RowCheck[] = [
  createReferenceCheck('portfolios', 'client_number'),
  createReferenceCheck('positions', 'portfolio_id'),
  createReferenceCheck('positions', 'instrument_id'),
  createReferenceCheck('cash_accounts', 'portfolio_id'),
  createReferenceCheck('transactions', 'portfolio_id'),
  createReferenceCheck('transactions', 'instrument_id'),
  createReferenceCheck('snapshots', 'portfolio_id'),
  createLostZerosCheck('portfolios', 'portfolio_id'),
  createLostZerosCheck('instruments', 'instrument_id'),
  createLostZerosCheck('cash_accounts', 'account_id'),
  createLostZerosCheck('transactions', 'transaction_id'),
  {
    file: 'cash_accounts',
    column: 'iban_or_account',
    sql: `
      SELECT line, staged.iban_or_account, format('iban_or_account ${LOST_ZEROS_MESSAGE}', account.iban_or_account)
      FROM staged_cash_accounts AS staged
      JOIN cash_accounts AS account ON account.external_id = staged.account_id
      WHERE account.iban_or_account LIKE '0%' AND ltrim(account.iban_or_account, '0') = staged.iban_or_account`,
  },
];
