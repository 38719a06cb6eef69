import type { CalendarDate } from '../../calendar/calendarDates.js';
import { queryRows, type Database } from '../../database/queries.js';
import type { Schemas } from '../../http/apiTypes.js';
import type { ReportScope } from '../performance/reportScope.js';

/** A sum of positions and cash in the reporting currency, or null when any of them lacks a rate. */
export interface Total {
  value: string | null;
}

interface GrandTotal extends Total {
  groupedBy: 'nothing';
}

interface PortfolioTotal extends Total {
  groupedBy: 'portfolio';
  portfolioId: string;
}

interface AssetClassTotal extends Total {
  groupedBy: 'assetClass';
  assetClass: Schemas['AssetClass'];
}

interface CurrencyTotal extends Total {
  groupedBy: 'currency';
  currency: string;
}

interface DateGroup {
  groupedBy: 'dates';
  portfolioId: string;
  /** Null for cash accounts. */
  priceDate: CalendarDate | null;
  valuationDate: CalendarDate;
  rateDate: CalendarDate | null;
  holdingCount: number;
}

export type TotalsRow = GrandTotal | PortfolioTotal | AssetClassTotal | CurrencyTotal | DateGroup;

/** Every screen takes its totals from this one statement, so they agree. Each rate is looked up once. */
export function listTotals(
  database: Database,
  portfolioIds: string[],
  { reportingCurrency, today }: ReportScope,
): Promise<TotalsRow[]> {
  return queryRows<TotalsRow>(
    database,
    `WITH subtotals AS (
       SELECT portfolio_id, asset_class, currency, price_date, valuation_date,
         sum(value_local) AS value_local, count(*)::integer AS holding_count
       FROM holdings
       WHERE portfolio_id = ANY ($1) AND is_open(closed_date, $3)
       GROUP BY portfolio_id, asset_class, currency, price_date, valuation_date
     ),
     rates AS MATERIALIZED (
       SELECT currency, valuation_date, from_per_eur, to_per_eur, rate_date
       FROM (SELECT DISTINCT currency, valuation_date FROM subtotals) AS rate_keys
       CROSS JOIN find_cross_rate(currency, $2, valuation_date)
     )
     SELECT
       CASE
         WHEN grouping(valuation_date) = 0 THEN 'dates'
         WHEN grouping(portfolio_id) = 0 THEN 'portfolio'
         WHEN grouping(asset_class) = 0 THEN 'assetClass'
         WHEN grouping(currency) = 0 THEN 'currency'
         ELSE 'nothing'
       END AS "groupedBy",
       portfolio_id AS "portfolioId", asset_class AS "assetClass", currency,
       price_date AS "priceDate", valuation_date AS "valuationDate", rate_date AS "rateDate",
       sum(holding_count)::integer AS "holdingCount",
       complete_total(
         sum(convert_amount(value_local, from_per_eur, to_per_eur)),
         every(rate_date IS NOT NULL)
       ) AS value
     FROM subtotals
     LEFT JOIN rates USING (currency, valuation_date)
     GROUP BY GROUPING SETS (
       (), portfolio_id, asset_class, currency, (portfolio_id, price_date, valuation_date, rate_date)
     )
     ORDER BY asset_class, currency`,
    [portfolioIds, reportingCurrency, today],
  );
}
