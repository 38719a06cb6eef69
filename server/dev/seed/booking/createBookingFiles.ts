import { stringify } from 'csv-stringify/sync';

import type { CalendarDate } from '../../../src/calendar/calendarDates.js';
import { roundMoney } from '../../../src/money/rounding.js';
import { generateIsin } from './generateIsin.js';
import { PER_EUR_BY_CURRENCY, type HoldingDefinition } from './holdingDefinitions.js';
import { PORTFOLIO_DEFINITIONS } from './portfolioDefinitions.js';
import { getMaturityDate } from './simulateHolding.js';
import { simulatePortfolio, type SimulatedPortfolio } from './simulatePortfolio.js';

type Row = Record<string, string | number | undefined>;

function createPortfolioRow(portfolio: SimulatedPortfolio): Row {
  return {
    portfolio_id: portfolio.portfolioId,
    client_number: portfolio.clientNumber,
    name: portfolio.name,
    base_currency: portfolio.baseCurrency,
    mandate: portfolio.mandate,
  };
}

function createInstrumentRow(holding: HoldingDefinition, today: CalendarDate): Row {
  const maturityDate = getMaturityDate(holding, today);
  const isDeposit = holding.assetClass === 'cash';
  return {
    instrument_id: generateIsin(holding),
    isin: isDeposit ? undefined : generateIsin(holding),
    name: maturityDate && !isDeposit ? `${holding.name} ${maturityDate.slice(0, 4)}` : holding.name,
    asset_class: holding.assetClass,
    currency: holding.currency,
    price_unit: holding.priceUnit,
    maturity_date: maturityDate,
    coupon_rate: maturityDate && holding.yieldPercent,
  };
}

function createPositionRows({ portfolioId, positions }: SimulatedPortfolio): Row[] {
  return positions.map(({ holding, priceDate, marketValue, cost, accruedInterest }) => ({
    portfolio_id: portfolioId,
    instrument_id: generateIsin(holding),
    quantity: holding.quantity,
    price: holding.price,
    price_date: priceDate,
    market_value_local: roundMoney(marketValue, holding.currency),
    cost_local: roundMoney(cost, holding.currency),
    accrued_interest: roundMoney(accruedInterest, holding.currency),
  }));
}

function createCashAccountRows({ portfolioId, cashAccounts, ledger }: SimulatedPortfolio): Row[] {
  return cashAccounts.map(({ currency, accountNumber, reservedAmount }) => ({
    account_id: `A-${accountNumber}`,
    portfolio_id: portfolioId,
    currency,
    ledger_balance: roundMoney(ledger.getBalance(currency), currency),
    reserved_amount: reservedAmount,
    iban_or_account: accountNumber,
  }));
}

function createTransactionRows({ portfolioId, ledger }: SimulatedPortfolio): Row[] {
  return ledger.entries.map((entry, index) => ({
    transaction_id: `${portfolioId}-T${index + 1}`,
    portfolio_id: portfolioId,
    instrument_id: entry.holding && generateIsin(entry.holding),
    type: entry.type,
    trade_date: entry.date,
    value_date: entry.date,
    quantity: entry.quantity,
    amount: roundMoney(entry.amount, entry.currency),
    currency: entry.currency,
    description: entry.description,
  }));
}

/** Omits the business date, whose snapshot the import derives from the positions and cash. */
function createSnapshotRows({ portfolioId, baseCurrency, snapshots }: SimulatedPortfolio): Row[] {
  return snapshots.slice(0, -1).map(({ date, value, netFlows }) => ({
    portfolio_id: portfolioId,
    date,
    value_base: roundMoney(value, baseCurrency),
    net_flows_base: roundMoney(netFlows, baseCurrency),
  }));
}

function createRateRows(portfolios: SimulatedPortfolio[]): Row[] {
  const dates = new Set(portfolios.flatMap(({ snapshots }) => snapshots.map(({ date }) => date)));
  const rates = Object.entries(PER_EUR_BY_CURRENCY).filter(([currency]) => currency !== 'EUR');
  return [...dates].flatMap((date) =>
    rates.map(([currency, perEur]) => ({ date, currency, per_eur: perEur })),
  );
}

/** Returns the CSV text of each import file, as a booking system would export it on the last business day. */
export function createBookingFiles(today: CalendarDate): Record<string, string> {
  const portfolios = PORTFOLIO_DEFINITIONS.map((definition) => simulatePortfolio(definition, today));
  const formatCsv = (rows: Row[]): string => stringify(rows, { header: true });
  const holdings = portfolios.flatMap((portfolio) => portfolio.holdings);
  return {
    portfolios: formatCsv(portfolios.map(createPortfolioRow)),
    instruments: formatCsv(holdings.map((holding) => createInstrumentRow(holding, today))),
    positions: formatCsv(portfolios.flatMap(createPositionRows)),
    cash_accounts: formatCsv(portfolios.flatMap(createCashAccountRows)),
    transactions: formatCsv(portfolios.flatMap(createTransactionRows)),
    snapshots: formatCsv(portfolios.flatMap(createSnapshotRows)),
    fx_rates: formatCsv(createRateRows(portfolios)),
  };
}
