import type { CalendarDate } from '../../../src/calendar/calendarDates.js';
import { queryRow, queryRows, type Database } from '../../../src/database/queries.js';
import type { Schemas } from '../../../src/http/apiTypes.js';

export interface SnapshotRecord {
  date: CalendarDate;
  value: string;
  netFlows: string;
}

export interface TransactionRecord {
  reference: string;
  type: Schemas['TransactionType'];
  name: string;
  isin: string | null;
  tradeDate: CalendarDate;
  valueDate: CalendarDate;
  quantity: string | null;
  amount: string;
  currency: string;
  amountInBase: string;
  amountInSterling: string;
}

interface HoldingRecord {
  name: string;
  assetClass: Schemas['AssetClass'];
  quantity: string;
  currency: string;
  valueInBase: string;
}

interface PortfolioRow {
  id: string;
  externalId: string;
  name: string;
  baseCurrency: string;
}

export interface PortfolioRecords extends PortfolioRow {
  /** Oldest first, as are `transactions`. */
  snapshots: SnapshotRecord[];
  transactions: TransactionRecord[];
  /** Positions and cash accounts, largest first. */
  holdings: HoldingRecord[];
}

export interface ClientRecords {
  fullName: string;
  clientNumber: string;
  portfolios: PortfolioRecords[];
}

const SELECT_SNAPSHOTS = `
  SELECT date, value_base AS value, net_flows_base AS "netFlows"
  FROM valuation_snapshots
  WHERE portfolio_id = $1
  ORDER BY date`;

const SELECT_TRANSACTIONS = `
  SELECT entry.external_id AS reference, entry.type, coalesce(instrument.name, entry.description, '') AS name,
         instrument.isin, entry.trade_date AS "tradeDate", entry.value_date AS "valueDate", entry.quantity,
         entry.amount, entry.currency,
         convert_amount(entry.amount, base.from_per_eur, base.to_per_eur) AS "amountInBase",
         round(convert_amount(entry.amount, sterling.from_per_eur, sterling.to_per_eur), 2) AS "amountInSterling"
  FROM transactions AS entry
  LEFT JOIN instruments AS instrument ON instrument.id = entry.instrument_id
  CROSS JOIN find_cross_rate(entry.currency, $2, entry.trade_date) AS base
  CROSS JOIN find_cross_rate(entry.currency, 'GBP', entry.trade_date) AS sterling
  WHERE entry.portfolio_id = $1 AND NOT entry.is_cancelled
  ORDER BY entry.trade_date, entry.external_id`;

const SELECT_HOLDINGS = `
  WITH holding AS (
    SELECT instrument.name, instrument.asset_class, position.quantity, instrument.currency,
           position.market_value_local + position.accrued_interest AS value, position.price_date AS date
    FROM positions AS position
    JOIN instruments AS instrument ON instrument.id = position.instrument_id
    WHERE position.portfolio_id = $1
    UNION ALL
    SELECT currency || ' account', 'cash', imported_balance, currency, imported_balance, business_date
    FROM cash_accounts
    WHERE portfolio_id = $1
  )
  SELECT holding.name, holding.asset_class AS "assetClass", holding.quantity, holding.currency,
         convert_amount(holding.value, base.from_per_eur, base.to_per_eur) AS "valueInBase"
  FROM holding
  CROSS JOIN find_cross_rate(holding.currency, $2, holding.date) AS base
  ORDER BY "valueInBase" DESC`;

async function loadPortfolioRecords(database: Database, portfolio: PortfolioRow): Promise<PortfolioRecords> {
  const { id, baseCurrency } = portfolio;
  return {
    ...portfolio,
    snapshots: await queryRows(database, SELECT_SNAPSHOTS, [id]),
    transactions: await queryRows(database, SELECT_TRANSACTIONS, [id, baseCurrency]),
    holdings: await queryRows(database, SELECT_HOLDINGS, [id, baseCurrency]),
  };
}

export async function loadClientRecords(database: Database, userId: string): Promise<ClientRecords> {
  const client = await queryRow<Omit<ClientRecords, 'portfolios'>>(
    database,
    'SELECT full_name AS "fullName", client_number AS "clientNumber" FROM users WHERE id = $1',
    [userId],
  );
  const portfolioRows = await queryRows<PortfolioRow>(
    database,
    `SELECT id, external_id AS "externalId", name, base_currency AS "baseCurrency"
     FROM portfolios
     WHERE user_id = $1
     ORDER BY external_id`,
    [userId],
  );
  const portfolios = await Promise.all(portfolioRows.map((row) => loadPortfolioRecords(database, row)));
  return { ...client, portfolios };
}
