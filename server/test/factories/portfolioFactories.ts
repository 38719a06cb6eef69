import { randomUUID } from 'node:crypto';

import { insertRow } from '../testDatabase.js';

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
