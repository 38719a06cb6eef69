import type { Transaction } from '../../../database/runInTransaction.js';
import type { ChangeCounts } from '../importTypes.js';
import { buildChangeConditionSql, mergeRows } from './mergeRows.js';

const FILE_COLUMNS = [
  'portfolio_id',
  'currency',
  'imported_balance',
  'reserved_amount',
  'iban_or_account',
  'closed_date',
];

/** Takes the lock that submitting a payment takes, on each account whose owner or currency changes. */
export async function lockReassignedAccounts(transaction: Transaction): Promise<void> {
  await transaction.query(`
    SELECT
    FROM cash_accounts AS account
    LEFT JOIN staged_cash_accounts AS staged ON staged.account_id = account.external_id
    WHERE staged.currency <> account.currency
      OR account.id IN (SELECT id FROM owner_changes)
      OR account.portfolio_id IN (SELECT id FROM owner_changes)
    FOR NO KEY UPDATE OF account`);
}

export async function writeCashAccounts(transaction: Transaction): Promise<ChangeCounts> {
  // A newer extraction decides which payments the balance includes, but is not reported as a change.
  const { rows } = await transaction.query<{ changedCount: number }>(
    `SELECT count(*)::integer AS "changedCount"
     FROM resolved_cash_accounts AS source
     JOIN cash_accounts AS target USING (external_id)
     WHERE ${buildChangeConditionSql(FILE_COLUMNS)}`,
  );
  const counts = await mergeRows(transaction, {
    targetTable: 'cash_accounts',
    sourceTable: 'resolved_cash_accounts',
    keyColumns: ['external_id'],
    valueColumns: [...FILE_COLUMNS, 'business_date', 'extracted_at'],
  });
  return { ...counts, changedCount: rows[0]?.changedCount ?? 0 };
}
