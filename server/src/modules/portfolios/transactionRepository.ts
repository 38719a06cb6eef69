import { queryOptionalRow, queryRows, type Database } from '../../database/queries.js';
import type { QueryParameters, Schemas } from '../../http/apiTypes.js';
import type { ReportScope } from '../reports/reportScope.js';

export type TransactionFilters = QueryParameters<'exportTransactions'>;

/** The trade date and ID of the last row of the previous page, or nulls for the first page. */
export type TransactionKeys = (string | null)[];

const OPEN_PORTFOLIO_ID_SQL =
  'SELECT id FROM portfolios WHERE user_id = $1 AND id = $2 AND is_open(closed_date, $3)';

/**
 * The subqueries hide the date bounds from the planner. It then walks the index in order and stops at the limit,
 * where it would otherwise expect an average portfolio and sort all the rows of a large one.
 */
function createListSql(instrumentCondition: string): string {
  return `
    SELECT booking.id, booking.external_id AS reference, booking.type, booking.trade_date AS "tradeDate",
      booking.value_date AS "valueDate", booking.instrument_id AS "instrumentId",
      instrument.name AS "instrumentName", instrument.isin, booking.description, booking.quantity,
      booking.amount, booking.currency
    FROM transactions AS booking
    LEFT JOIN instruments AS instrument ON instrument.id = booking.instrument_id
    WHERE booking.portfolio_id = (${OPEN_PORTFOLIO_ID_SQL}) AND ${instrumentCondition} AND NOT booking.is_cancelled
      AND booking.trade_date >= (SELECT coalesce($5::date, '-infinity'))
      AND booking.trade_date <= (SELECT least($6::date, $9::date, 'infinity'))
      AND ($7::transaction_type IS NULL OR booking.type = $7)
      AND (
        $8::text IS NULL
        OR strpos(fold_search_text(instrument.name), (SELECT fold_search_text($8))) > 0
        OR strpos(fold_search_text(booking.description), (SELECT fold_search_text($8))) > 0
        OR strpos(fold_search_text(instrument.isin), (SELECT fold_search_text($8))) > 0
        OR strpos(fold_search_text(booking.external_id), (SELECT fold_search_text($8))) > 0
      )
      AND ($9::date IS NULL OR (booking.trade_date, booking.id) < ($9, $10::uuid))
    ORDER BY booking.trade_date DESC, booking.id DESC
    LIMIT $11`;
}

/** A statement of its own lets the instrument filter use that column's index. */
const INSTRUMENT_LIST_SQL = createListSql('booking.instrument_id = $4');
const PORTFOLIO_LIST_SQL = createListSql('$4::uuid IS NULL');

/** Lists the rows after `keys`, latest trade date first, with unrounded amounts. */
export function listTransactionRows(
  database: Database,
  { userId, portfolioId, today }: ReportScope,
  { instrumentId, from, to, type, search }: TransactionFilters,
  keys: TransactionKeys,
  maxCount: number,
): Promise<Schemas['Transaction'][]> {
  const sql = instrumentId ? INSTRUMENT_LIST_SQL : PORTFOLIO_LIST_SQL;
  const filterValues = [instrumentId, from, to, type, search?.trim() || null];
  return queryRows(database, sql, [userId, portfolioId, today, ...filterValues, ...keys, maxCount]);
}

export async function hasOpenPortfolio(
  database: Database,
  { userId, portfolioId, today }: ReportScope,
): Promise<boolean> {
  return (
    (await queryOptionalRow(database, OPEN_PORTFOLIO_ID_SQL, [userId, portfolioId, today])) !== undefined
  );
}
