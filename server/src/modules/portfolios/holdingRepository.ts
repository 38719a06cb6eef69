import type { CalendarDate } from '../../calendar/calendarDates.js';
import type { Schemas } from '../../http/apiTypes.js';
import {
  HISTORY_SQL_BY_NAME,
  HISTORY_TABLES_SQL,
  type HistoryRows,
} from '../performance/historyRepository.js';
import { defineReportQuery } from '../reports/reportQuery.js';
import { OPEN_PORTFOLIOS_SQL, VALUED_HOLDINGS_TABLES_SQL, type Portfolio } from './portfolioRepository.js';
import { TOTALS_SQL, type TotalsRow } from './totalsRepository.js';

type CalculatedField = 'weightPercent' | 'unrealisedGainPercent' | 'isPriceStale' | 'isRateStale';

/** Its amounts are unrounded. */
export interface PositionRow extends Omit<Schemas['Position'], CalculatedField> {
  costLocal: string;
  unrealisedGainLocal: string;
  rateDate: CalendarDate | null;
}

export interface PositionDetailRow extends PositionRow {
  marketValueLocal: string;
  accruedInterestLocal: string;
  couponRate: string | null;
  maturityDate: CalendarDate | null;
  exchangeRate: string | null;
}

export interface CashHoldingRow extends Omit<Schemas['CashHolding'], CalculatedField> {
  businessDate: CalendarDate;
  rateDate: CalendarDate | null;
}

interface HoldingsRows extends HistoryRows {
  portfolios: Portfolio[];
  totals: TotalsRow[];
  positions: PositionRow[];
  cashAccounts: CashHoldingRow[];
}

interface PositionDetailRows {
  portfolios: Portfolio[];
  totals: TotalsRow[];
  positions: PositionDetailRow[];
}

const POSITION_COLUMNS = `
  instrument_id AS "instrumentId", name, isin, asset_class AS "assetClass", currency, quantity::text, price::text,
  price_unit AS "priceUnit", price_date AS "priceDate", rate_date AS "rateDate", value::text,
  cost_local::text AS "costLocal", (market_value_local - cost_local)::text AS "unrealisedGainLocal",
  convert_amount(market_value_local - cost_local, from_per_eur, to_per_eur)::text AS "unrealisedGain"`;

export const queryHoldings = defineReportQuery<HoldingsRows>(
  [VALUED_HOLDINGS_TABLES_SQL, HISTORY_TABLES_SQL],
  {
    ...HISTORY_SQL_BY_NAME,
    portfolios: OPEN_PORTFOLIOS_SQL,
    totals: TOTALS_SQL,
    positions: `
    SELECT ${POSITION_COLUMNS}
    FROM valued_holdings
    WHERE instrument_id IS NOT NULL
    ORDER BY valued_holdings.value DESC NULLS LAST, name, instrument_id`,
    cashAccounts: `
    SELECT account_id AS id, iban_or_account AS "ibanOrAccount", currency, value_local::text AS "ledgerBalance",
      valuation_date AS "businessDate", rate_date AS "rateDate", value::text
    FROM valued_holdings
    WHERE account_id IS NOT NULL
    ORDER BY valued_holdings.value DESC NULLS LAST, currency, account_id`,
  },
);

export const queryPositionDetail = defineReportQuery<PositionDetailRows>([VALUED_HOLDINGS_TABLES_SQL], {
  portfolios: OPEN_PORTFOLIOS_SQL,
  totals: TOTALS_SQL,
  positions: `
    SELECT ${POSITION_COLUMNS},
      market_value_local::text AS "marketValueLocal", accrued_interest::text AS "accruedInterestLocal",
      coupon_rate::text AS "couponRate", maturity_date AS "maturityDate",
      convert_amount(1, from_per_eur, to_per_eur)::text AS "exchangeRate"
    FROM valued_holdings
    WHERE instrument_id = (SELECT instrument_id FROM scope)`,
});
