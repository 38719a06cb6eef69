import { queryRows, type Database } from '../../database/queries.js';
import type { QueryParameters, Schemas } from '../../http/apiTypes.js';

export type TransactionFilters = QueryParameters<'exportTransactions'>;

/** The trade date and ID of the last row of the previous page, or nulls for the first page. */
export type TransactionKeys = (string | null)[];

/** A separate statement for each condition lets the one that names an instrument use that column's index. */
function createListSql(instrumentCondition: string): string {
  return `
    SELECT booking.id, booking.external_id AS reference, booking.type, booking.trade_date AS "tradeDate",
      booking.value_date AS "valueDate", booking.instrument_id AS "instrumentId",
      instrument.name AS "instrumentName", instrument.isin, booking.description, booking.quantity,
      booking.amount, booking.currency
    FROM transactions AS booking
    LEFT JOIN instruments AS instrument ON instrument.id = booking.instrument_id
    WHERE booking.portfolio_id = $1 AND ${instrumentCondition} AND NOT booking.is_cancelled
      AND booking.trade_date BETWEEN coalesce($3::date, '-infinity') AND least($4::date, $7::date, 'infinity')
      AND ($5::transaction_type IS NULL OR booking.type = $5)
      AND (
        $6::text IS NULL
        OR strpos(fold_search_text(instrument.name), (SELECT fold_search_text($6))) > 0
        OR strpos(fold_search_text(booking.description), (SELECT fold_search_text($6))) > 0
        OR strpos(fold_search_text(instrument.isin), (SELECT fold_search_text($6))) > 0
        OR strpos(fold_search_text(booking.external_id), (SELECT fold_search_text($6))) > 0
      )
      AND ($7::date IS NULL OR (booking.trade_date, booking.id) < ($7, $8::uuid))
    ORDER BY booking.trade_date DESC, booking.id DESC
    LIMIT $9`;
}

const PORTFOLIO_LIST_SQL = createListSql('$2::uuid IS NULL');
const INSTRUMENT_LIST_SQL = createListSql('booking.instrument_id = $2');

/** Lists the rows after `keys`, latest trade date first, with unrounded amounts. */
export function listTransactionRows(
  database: Database,
  portfolioId: string,
  { instrumentId, from, to, type, search }: TransactionFilters,
  keys: TransactionKeys,
  maxCount: number,
): Promise<Schemas['Transaction'][]> {
  const sql = instrumentId ? INSTRUMENT_LIST_SQL : PORTFOLIO_LIST_SQL;
  const searchText = search?.trim() || null;
  return queryRows(database, sql, [portfolioId, instrumentId, from, to, type, searchText, ...keys, maxCount]);
}
