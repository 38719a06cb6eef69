import type { Transaction } from '../../../database/runInTransaction.js';
import type { ChangeCounts } from '../importTypes.js';
import { createTemporaryTable } from '../temporaryTables.js';
import { mergeRows } from './mergeRows.js';

export async function writePortfolios(transaction: Transaction): Promise<ChangeCounts> {
  await createTemporaryTable(
    transaction,
    'resolved_portfolios',
    `SELECT portfolio_id AS external_id, client.id AS user_id, name, base_currency, mandate, closed_date
     FROM staged_portfolios AS staged
     JOIN users AS client ON client.client_number = staged.client_number`,
  );
  return mergeRows(transaction, {
    targetTable: 'portfolios',
    sourceTable: 'resolved_portfolios',
    keyColumns: ['external_id'],
    valueColumns: ['user_id', 'name', 'base_currency', 'mandate', 'closed_date'],
  });
}

export async function writeInstruments(transaction: Transaction): Promise<ChangeCounts> {
  const valueColumns = [
    'isin',
    'name',
    'asset_class',
    'currency',
    'price_unit',
    'maturity_date',
    'coupon_rate',
  ];
  await transaction.query(
    `CREATE TEMPORARY VIEW resolved_instruments AS
     SELECT instrument_id AS external_id, ${valueColumns.join(', ')} FROM staged_instruments`,
  );
  return mergeRows(transaction, {
    targetTable: 'instruments',
    sourceTable: 'resolved_instruments',
    keyColumns: ['external_id'],
    valueColumns,
  });
}
