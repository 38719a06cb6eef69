import { queryRows, type Database } from '../../database/queries.js';
import type { Schemas } from '../../http/apiTypes.js';
import type { ReportScope } from '../performance/reportScope.js';

/** Its amounts are unrounded. */
export interface MaturityRow extends Omit<Schemas['Maturity'], 'isDueSoon'> {
  year: number;
  /** The total of the returned rows of `year`. */
  yearAmount: string | null;
}

/** Lists the earliest `maxCount` maturities from today, or all of them when it is null. */
export function listMaturityRows(
  database: Database,
  { userId, portfolioId, reportingCurrency, today }: ReportScope,
  maxCount: number | null,
): Promise<MaturityRow[]> {
  return queryRows<MaturityRow>(
    database,
    `WITH maturities AS (
       SELECT portfolio.id AS portfolio_id, portfolio.name AS portfolio_name, instrument_id, position.name,
         maturity_date, currency, price_date,
         CASE WHEN price_unit = 'percent' THEN quantity ELSE market_value_local END AS amount_local
       FROM portfolios AS portfolio
       JOIN position_details AS position ON position.portfolio_id = portfolio.id
       WHERE portfolio.user_id = $1 AND ($2::uuid IS NULL OR portfolio.id = $2)
         AND is_open(portfolio.closed_date, $4) AND maturity_date >= $4
       ORDER BY maturity_date, position.name, portfolio.name, instrument_id
       LIMIT $5
     ),
     converted_maturities AS (
       SELECT maturities.*, extract(year FROM maturity_date)::integer AS year,
         convert_amount(amount_local, from_per_eur, to_per_eur) AS amount
       FROM maturities
       LEFT JOIN LATERAL find_cross_rate(currency, $3, price_date) ON true
     )
     SELECT portfolio_id AS "portfolioId", portfolio_name AS "portfolioName", instrument_id AS "instrumentId",
       name, maturity_date AS "maturityDate", maturity_date - $4 AS "daysToMaturity", currency,
       amount_local AS "amountLocal", amount, year,
       complete_total(sum(amount) OVER same_year, every(amount IS NOT NULL) OVER same_year) AS "yearAmount"
     FROM converted_maturities
     WINDOW same_year AS (PARTITION BY year)
     ORDER BY maturity_date, name, portfolio_name, instrument_id`,
    [userId, portfolioId, reportingCurrency, today, maxCount],
  );
}
