import type { CalendarDate } from '../../calendar/calendarDates.js';
import type { Schemas } from '../../http/apiTypes.js';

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

/** Every screen takes its totals from this one query, so they agree. */
export const TOTALS_SQL = `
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
    count(*) AS "holdingCount", complete_total(sum(value), every(value IS NOT NULL))::text AS value
  FROM valued_holdings
  GROUP BY GROUPING SETS (
    (), portfolio_id, asset_class, currency, (portfolio_id, price_date, valuation_date, rate_date)
  )
  ORDER BY asset_class, currency`;
