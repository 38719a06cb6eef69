import type { Schemas } from '../../http/apiTypes.js';

export interface Portfolio {
  id: string;
  name: string;
  mandate: Schemas['Mandate'];
  baseCurrency: string;
  /** The latest extraction time of its positions and cash. */
  extractedAt: string | null;
}

export const OPEN_PORTFOLIOS_SQL = `
  SELECT id, name, mandate, base_currency AS "baseCurrency",
    greatest(
      positions_extracted_at,
      (SELECT max(extracted_at) FROM cash_accounts WHERE portfolio_id = scoped_portfolios.id)
    ) AS "extractedAt"
  FROM scoped_portfolios
  WHERE is_open
  ORDER BY name, external_id`;

/**
 * `valued_holdings` is the open portfolios' positions and cash, with their `value` in the reporting currency.
 * Each rate is looked up once per currency and date. `OFFSET 0` makes the view read one portfolio at a time.
 */
export const VALUED_HOLDINGS_TABLES_SQL = `
  open_holdings AS (
    SELECT portfolio.name AS portfolio_name, holding.*
    FROM scoped_portfolios AS portfolio
    CROSS JOIN LATERAL (SELECT * FROM holdings WHERE portfolio_id = portfolio.id OFFSET 0) AS holding
    WHERE portfolio.is_open AND is_open(holding.closed_date, (SELECT today FROM scope))
  ),
  holding_rates AS MATERIALIZED (
    SELECT currency, valuation_date, from_per_eur, to_per_eur, rate_date
    FROM (SELECT DISTINCT currency, valuation_date FROM open_holdings) AS rate_key
    CROSS JOIN scope
    CROSS JOIN find_cross_rate(currency, reporting_currency, valuation_date)
  ),
  valued_holdings AS MATERIALIZED (
    SELECT open_holdings.*, from_per_eur, to_per_eur, rate_date,
      convert_amount(value_local, from_per_eur, to_per_eur) AS value
    FROM open_holdings
    LEFT JOIN holding_rates USING (currency, valuation_date)
  )`;
