import type { ImportFileName } from '../importTypes.js';
import type { RowCheck } from './runRowChecks.js';

/** Other transactions are only ever shown in their own currency. */
const IS_CONVERTED_TRANSACTION = `NOT is_cancelled AND type IN ('deposit', 'withdrawal', 'dividend', 'coupon', 'fee')`;

/** Everything already stored for a portfolio that changes its base currency or its owner. */
const REASSIGNED_VALUES_SQL = `
  SELECT staged.line, portfolio.id, stored.currency, min(stored.date)
  FROM staged_portfolios AS staged
  JOIN portfolios AS portfolio ON portfolio.external_id = staged.portfolio_id
  CROSS JOIN LATERAL (
    SELECT currency, valuation_date FROM holdings WHERE portfolio_id = portfolio.id
    UNION
    SELECT currency, booking_date FROM transactions WHERE portfolio_id = portfolio.id AND ${IS_CONVERTED_TRANSACTION}
    UNION
    SELECT portfolio.base_currency, date FROM valuation_snapshots WHERE portfolio_id = portfolio.id
    UNION
    SELECT currency, rate_date FROM valuation_snapshots, unnest(local_values) WHERE portfolio_id = portfolio.id
  ) AS stored (currency, date)
  WHERE portfolio.id IN (SELECT id FROM rebased_portfolios UNION SELECT id FROM owner_changes)
  GROUP BY staged.line, portfolio.id, stored.currency`;

/** The field of a conversion that an error quotes, for each column that an error can name. */
const VALUE_FIELD_BY_COLUMN = {
  base_currency: 'base_currency',
  currency: 'currency',
  date: 'date',
  price_date: 'date',
};

/** `valuesSql` selects the line, portfolio, currency and conversion date of each value. */
function createRateCheck(
  file: ImportFileName,
  column: keyof typeof VALUE_FIELD_BY_COLUMN,
  valuesSql: string,
): RowCheck {
  const sql = `
    WITH conversions AS NOT MATERIALIZED (
      SELECT value.line, value.currency, value.date, portfolio.base_currency, client.reporting_currency
      FROM (${valuesSql}) AS value (line, portfolio_id, currency, date)
      JOIN portfolios AS portfolio ON portfolio.id = value.portfolio_id
      JOIN users AS client ON client.id = portfolio.user_id
    ),
    missing AS MATERIALIZED (
      SELECT currency, date, base_currency, reporting_currency, min(target_currency) AS target_currency
      FROM (SELECT DISTINCT currency, date, base_currency, reporting_currency FROM conversions) AS conversion
      CROSS JOIN unnest(ARRAY[base_currency, reporting_currency]) AS target_currency
      WHERE NOT EXISTS (SELECT FROM find_cross_rate(currency, target_currency, date))
      GROUP BY currency, date, base_currency, reporting_currency
    )
    SELECT line, ${VALUE_FIELD_BY_COLUMN[column]}, format(
      'no exchange rate converts %s to %s on %s; load rates of that day or before in fx_rates or ecb_rates',
      currency, target_currency, date
    )
    FROM conversions
    JOIN missing USING (currency, date, base_currency, reporting_currency)
    -- Skips the second pass over the file when every rate exists.
    WHERE EXISTS (SELECT FROM missing)`;
  return { file, column, sql };
}

/** Every value must convert to its portfolio's base currency and to its client's reporting currency. */
export const RATE_CHECKS: RowCheck[] = [
  createRateCheck('portfolios', 'base_currency', REASSIGNED_VALUES_SQL),
  createRateCheck(
    'positions',
    'price_date',
    'SELECT line, portfolio_id, currency, price_date FROM resolved_positions',
  ),
  createRateCheck(
    'cash_accounts',
    'currency',
    'SELECT line, portfolio_id, currency, business_date FROM resolved_cash_accounts',
  ),
  createRateCheck(
    'transactions',
    'currency',
    `SELECT line, portfolio_id, currency, booking_date FROM resolved_transactions WHERE ${IS_CONVERTED_TRANSACTION}`,
  ),
  createRateCheck(
    'snapshots',
    'date',
    'SELECT line, portfolio_id, base_currency, date FROM resolved_snapshots',
  ),
];
