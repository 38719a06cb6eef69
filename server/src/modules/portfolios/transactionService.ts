import type { Writable } from 'node:stream';

import type { Pool } from 'pg';

import { runInReadOnlyTransaction, type Transaction } from '../../database/runInTransaction.js';
import { createValidationError } from '../../http/ApiError.js';
import type { QueryParameters, Schemas } from '../../http/apiTypes.js';
import { isCalendarDate, isUuid } from '../../http/formats.js';
import { createPage, decodeCursor } from '../../http/pagination.js';
import { roundMoney } from '../../money/rounding.js';
import type { ReportScope } from '../performance/reportScope.js';
import { getOpenPortfolio } from './portfolioRepository.js';
import { formatCsvHeader, formatCsvRows } from './transactionCsv.js';
import { listTransactionRows, type TransactionFilters } from './transactionRepository.js';

type TransactionQuery = QueryParameters<'listTransactions'>;
type TransactionPage = Schemas['TransactionPage'];

const DEFAULT_PAGE_SIZE = 50;
const EXPORT_PAGE_SIZE = 1000;

function assertDateRangeOrdered({ from, to }: TransactionFilters): void {
  if (from && to && from > to) {
    throw createValidationError([
      { field: 'to', code: 'before_from', message: `to=${to} is before from=${from}` },
    ]);
  }
}

async function loadPage(
  transaction: Transaction,
  portfolioId: string,
  { cursor, limit = DEFAULT_PAGE_SIZE, ...filters }: TransactionQuery,
): Promise<TransactionPage> {
  const keys = decodeCursor(cursor, [isCalendarDate, isUuid]);
  const rows = await listTransactionRows(transaction, portfolioId, filters, keys, limit + 1);
  const items = rows.map((row) => ({ ...row, amount: roundMoney(row.amount, row.currency) }));
  return createPage(items, limit, ({ tradeDate, id }) => [tradeDate, id]);
}

export function listTransactions(
  pool: Pool,
  scope: ReportScope,
  query: TransactionQuery,
): Promise<TransactionPage> {
  assertDateRangeOrdered(query);
  return runInReadOnlyTransaction(pool, async (transaction) => {
    const portfolio = await getOpenPortfolio(transaction, scope);
    return loadPage(transaction, portfolio.id, query);
  });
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
  assertDateRangeOrdered(filters);
  return runInReadOnlyTransaction(pool, async (transaction) => {
    const portfolio = await getOpenPortfolio(transaction, scope);
    output.write(formatCsvHeader());
    let cursor: string | undefined;
    do {
      const page = await loadPage(transaction, portfolio.id, { ...filters, cursor, limit: EXPORT_PAGE_SIZE });
      output.write(formatCsvRows(page.items));
      cursor = page.nextCursor ?? undefined;
    } while (cursor && !output.destroyed);
  });
}
