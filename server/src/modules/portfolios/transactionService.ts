import type { Writable } from 'node:stream';

import type { Pool } from 'pg';

import type { Database } from '../../database/queries.js';
import { runInReadOnlyTransaction } from '../../database/runInTransaction.js';
import { createValidationError } from '../../http/ApiError.js';
import type { QueryParameters, Schemas } from '../../http/apiTypes.js';
import { isCalendarDate, isUuid } from '../../http/formats.js';
import { createPage, decodeCursor, DEFAULT_PAGE_SIZE } from '../../http/pagination.js';
import { roundMoney } from '../../money/rounding.js';
import { createPortfolioNotFoundError, type ReportScope } from '../reports/reportScope.js';
import { formatCsvHeader, formatCsvRows } from './transactionCsv.js';
import { hasOpenPortfolio, listTransactionRows, type TransactionFilters } from './transactionRepository.js';

const EXPORT_PAGE_SIZE = 1000;

function assertDateRangeOrdered({ from, to }: TransactionFilters): void {
  if (from && to && from > to) {
    throw createValidationError([
      { field: 'to', code: 'before_from', message: `to=${to} is before from=${from}` },
    ]);
  }
}

export async function listTransactions(
  database: Database,
  scope: ReportScope,
  { cursor, limit = DEFAULT_PAGE_SIZE, ...filters }: QueryParameters<'listTransactions'>,
): Promise<Schemas['TransactionPage']> {
  assertDateRangeOrdered(filters);
  const keys = decodeCursor(cursor, [isCalendarDate, isUuid]);
  const rows = await listTransactionRows(database, scope, filters, keys, limit + 1);
  if (rows.length === 0 && !(await hasOpenPortfolio(database, scope))) {
    throw createPortfolioNotFoundError(scope);
  }
  const items = rows.map((row) => ({ ...row, amount: roundMoney(row.amount, row.currency) }));
  return createPage(items, limit, ({ tradeDate, id }) => [tradeDate, id]);
}

/**
 * Writes each page as soon as it is read. It does not wait for `output` to drain, because a slow download would
 * then hold a database connection; the unsent rows are buffered, at about 120 bytes each.
 */
export function writeTransactionsCsv(
  pool: Pool,
  scope: ReportScope,
  filters: TransactionFilters,
  output: Writable,
): Promise<void> {
  return runInReadOnlyTransaction(pool, async (transaction) => {
    const query = { ...filters, limit: EXPORT_PAGE_SIZE };
    let page = await listTransactions(transaction, scope, query);
    output.write(formatCsvHeader() + formatCsvRows(page.items));
    while (page.nextCursor && !output.destroyed) {
      page = await listTransactions(transaction, scope, { ...query, cursor: page.nextCursor });
      output.write(formatCsvRows(page.items));
    }
  });
}
