import type { CalendarDate } from '../../calendar/calendarDates.js';
import { queryOptionalRow, queryRows, type Database } from '../../database/queries.js';
import type { Schemas } from '../../http/apiTypes.js';
import type { ReportScope } from '../performance/reportScope.js';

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

const POSITION_COLUMNS = `
  instrument_id AS "instrumentId", name, isin, asset_class AS "assetClass", currency, quantity, price,
  price_unit AS "priceUnit", price_date AS "priceDate", rate_date AS "rateDate", cost_local AS "costLocal",
  unrealised_gain_local AS "unrealisedGainLocal",
  convert_amount(value_local, from_per_eur, to_per_eur) AS value,
  convert_amount(unrealised_gain_local, from_per_eur, to_per_eur) AS "unrealisedGain"`;

export function listPositionRows(
  database: Database,
  portfolioId: string,
  { reportingCurrency }: ReportScope,
): Promise<PositionRow[]> {
  return queryRows<PositionRow>(
    database,
    `SELECT ${POSITION_COLUMNS}
     FROM position_details
     LEFT JOIN LATERAL find_cross_rate(currency, $2, price_date) ON true
     WHERE portfolio_id = $1
     ORDER BY value DESC NULLS LAST, name, instrument_id`,
    [portfolioId, reportingCurrency],
  );
}

export function findPositionDetailRow(
  database: Database,
  portfolioId: string,
  instrumentId: string,
  { reportingCurrency }: ReportScope,
): Promise<PositionDetailRow | undefined> {
  return queryOptionalRow<PositionDetailRow>(
    database,
    `SELECT ${POSITION_COLUMNS},
       market_value_local AS "marketValueLocal", accrued_interest AS "accruedInterestLocal",
       coupon_rate AS "couponRate", maturity_date AS "maturityDate",
       convert_amount(1, from_per_eur, to_per_eur) AS "exchangeRate"
     FROM position_details
     LEFT JOIN LATERAL find_cross_rate(currency, $3, price_date) ON true
     WHERE portfolio_id = $1 AND instrument_id = $2`,
    [portfolioId, instrumentId, reportingCurrency],
  );
}

export function listCashHoldingRows(
  database: Database,
  portfolioId: string,
  { reportingCurrency, today }: ReportScope,
): Promise<CashHoldingRow[]> {
  return queryRows<CashHoldingRow>(
    database,
    `WITH accounts AS MATERIALIZED (
       SELECT id, iban_or_account, currency, ledger_balance, business_date
       FROM cash_account_balances
       WHERE portfolio_id = $1 AND is_open(closed_date, $3)
     )
     SELECT id, iban_or_account AS "ibanOrAccount", currency, ledger_balance AS "ledgerBalance",
       business_date AS "businessDate", rate_date AS "rateDate",
       convert_amount(ledger_balance, from_per_eur, to_per_eur) AS value
     FROM accounts
     LEFT JOIN LATERAL find_cross_rate(currency, $2, business_date) ON true
     ORDER BY value DESC NULLS LAST, currency, id`,
    [portfolioId, reportingCurrency, today],
  );
}
