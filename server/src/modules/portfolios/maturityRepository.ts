import type { Schemas } from '../../http/apiTypes.js';
import { defineReportQuery } from '../reports/reportQuery.js';
import { OPEN_PORTFOLIOS_SQL, VALUED_HOLDINGS_TABLES_SQL, type Portfolio } from './portfolioRepository.js';

/** Its amounts are unrounded. */
export type MaturityRow = Omit<Schemas['Maturity'], 'isDueSoon'>;

interface MaturityRows {
  portfolios: Portfolio[];
  maturities: MaturityRow[];
  ladder: Schemas['MaturityYear'][];
}

/** The quantity of an instrument priced in percent is its nominal amount. */
export const MATURITY_TABLES_SQL = `
  maturities AS (
    SELECT portfolio_id, portfolio_name, instrument_id, name, maturity_date, currency, amount_local,
      convert_amount(amount_local, from_per_eur, to_per_eur) AS amount
    FROM valued_holdings
    CROSS JOIN LATERAL (
      SELECT CASE WHEN price_unit = 'percent' THEN quantity ELSE market_value_local END AS amount_local
    ) AS repayment
    WHERE maturity_date >= (SELECT today FROM scope)
  )`;

export const MATURITIES_SQL = `
  SELECT portfolio_id AS "portfolioId", portfolio_name AS "portfolioName", instrument_id AS "instrumentId", name,
    maturity_date AS "maturityDate", maturity_date - (SELECT today FROM scope) AS "daysToMaturity", currency,
    amount_local::text AS "amountLocal", amount::text
  FROM maturities
  ORDER BY maturity_date, name, portfolio_name, instrument_id`;

export const queryMaturities = defineReportQuery<MaturityRows>(
  [VALUED_HOLDINGS_TABLES_SQL, MATURITY_TABLES_SQL],
  {
    portfolios: OPEN_PORTFOLIOS_SQL,
    maturities: MATURITIES_SQL,
    ladder: `
    SELECT extract(year FROM maturity_date)::integer AS year,
      complete_total(sum(amount), every(amount IS NOT NULL))::text AS amount
    FROM maturities
    GROUP BY year
    ORDER BY year`,
  },
);
