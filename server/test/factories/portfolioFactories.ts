import { randomUUID } from 'node:crypto';

import { addCalendarDays } from '../../src/calendar/calendarDates.js';
import { insertRow, pool } from '../testDatabase.js';
import { createSignedInClient } from './accessFactories.js';

/** The business day before the test clock's start time. */
const BUSINESS_DATE = '2027-01-07';
const EXTRACTED_AT = '2027-01-07T18:00:00Z';

export function createPortfolio(client, overrides = {}) {
  return insertRow('portfolios', {
    externalId: randomUUID(),
    userId: client.id,
    name: 'Global Growth',
    baseCurrency: 'GBP',
    mandate: 'discretionary',
    positionsBusinessDate: BUSINESS_DATE,
    positionsExtractedAt: EXTRACTED_AT,
    ...overrides,
  });
}

export function createCashAccount(portfolio, { ledgerBalance = '5000.00', ...overrides } = {}) {
  return insertRow('cash_accounts', {
    externalId: randomUUID(),
    portfolioId: portfolio.id,
    currency: 'GBP',
    importedBalance: ledgerBalance,
    ibanOrAccount: '20004417',
    businessDate: BUSINESS_DATE,
    extractedAt: EXTRACTED_AT,
    ...overrides,
  });
}

export async function createFxRates(perEurByCurrency = { GBP: '0.85', USD: '1.08' }, date = BUSINESS_DATE) {
  for (const [currency, perEur] of Object.entries(perEurByCurrency)) {
    await insertRow('fx_rates', { currency, date, perEur });
  }
}

/** Creates a signed-in client with one portfolio. */
export async function createInvestor({ reportingCurrency = 'GBP', ...portfolioOverrides } = {}) {
  const client = await createSignedInClient({ reportingCurrency });
  return { client, portfolio: await createPortfolio(client, portfolioOverrides) };
}

export function createInstrument(overrides = {}) {
  return insertRow('instruments', {
    externalId: randomUUID(),
    name: 'AstraZeneca',
    assetClass: 'equity',
    currency: 'GBP',
    ...overrides,
  });
}

/** Creates a position in a new instrument, whose overrides are `instrument`. */
export async function createPosition(portfolio, { instrument = {}, ...overrides } = {}) {
  return insertRow('positions', {
    portfolioId: portfolio.id,
    instrumentId: (await createInstrument(instrument)).id,
    quantity: '100',
    price: '100.00',
    priceDate: BUSINESS_DATE,
    marketValueLocal: '10000.00',
    costLocal: '8000.00',
    ...overrides,
  });
}

export function createTransaction(portfolio, { tradeDate = BUSINESS_DATE, ...overrides } = {}) {
  return insertRow('transactions', {
    externalId: randomUUID(),
    portfolioId: portfolio.id,
    type: 'fee',
    tradeDate,
    valueDate: tradeDate,
    bookingDate: tradeDate,
    amount: '-50.00',
    currency: 'GBP',
    ...overrides,
  });
}

/** Maps each date to a value, or to `{ value, flow }`. */
export async function createSnapshots(portfolio, snapshotByDate) {
  const rows = Object.entries(snapshotByDate).map(([date, snapshot]) => ({
    date,
    value: snapshot.value ?? snapshot,
    flow: snapshot.flow ?? '0',
  }));
  await pool.query(
    `INSERT INTO valuation_snapshots (portfolio_id, date, value_base, net_flows_base)
     SELECT $1, date, value, flow FROM json_to_recordset($2) AS snapshot (date date, value numeric, flow numeric)`,
    [portfolio.id, JSON.stringify(rows)],
  );
}

/** Creates a snapshot on each of the `dayCount` calendar days up to the business date. */
export function createDailySnapshots(portfolio, dayCount, getValue = (index) => 1000 + index) {
  const entries = Array.from({ length: dayCount }, (_entry, index) => [
    addCalendarDays(BUSINESS_DATE, index + 1 - dayCount),
    String(getValue(index)),
  ]);
  return createSnapshots(portfolio, Object.fromEntries(entries));
}
