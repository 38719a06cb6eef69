import { describe, expect, it } from 'vitest';

import {
  createImportedClient,
  importFiles,
  postImport,
  RATES,
  TUESDAY,
} from '../../../../test/factories/importFactories.js';

const matchError = (column, cause) => [{ column, message: expect.stringContaining(cause) }];

describe('row checks', () => {
  it.each([
    ['an unknown client', { portfolios: [{ client_number: '9' }] }, 'client_number', 'create the client'],
    [
      'client 4217 where 004217 exists',
      { portfolios: [{ client_number: '4217' }] },
      'client_number',
      '004217',
    ],
    ['an unknown portfolio', { cash_accounts: [{ portfolio_id: 'P9' }] }, 'portfolio_id', 'unknown'],
    ['an unknown instrument', { transactions: [{ instrument_id: 'I9' }] }, 'instrument_id', 'unknown'],
    [
      'a price after the business date',
      { positions: [{ price_date: TUESDAY }] },
      'price_date',
      'after businessDate',
    ],
    ['a snapshot after the business date', { snapshots: [{ date: TUESDAY }] }, 'date', 'after businessDate'],
    [
      'a month-first trade date that reads as a future one',
      { transactions: [{ trade_date: '01/04/2027' }] },
      'trade_date',
      'day first',
    ],
    ['a rate in the future', { fx_rates: [{ date: '2027-04-01' }] }, 'date', 'after today'],
    [
      'a positive withdrawal',
      { transactions: [{ type: 'withdrawal' }] },
      'amount',
      'negative for a withdrawal',
    ],
    ['a rate for EUR other than 1', { fx_rates: [{ currency: 'EUR' }] }, 'per_eur', 'must be 1'],
    [
      'an unknown reserved amount',
      { cash_accounts: [{ reserved_amount: 'N/A' }] },
      'reserved_amount',
      'not a number',
    ],
    ['two equal positions', { positions: [{}, {}] }, 'portfolio_id, instrument_id', 'line 2 has the same'],
    [
      'rate files that disagree',
      { fx_rates: RATES, ecb_rates: 'Date,USD\n2027-01-04,1.2' },
      'per_eur',
      'differs from 1.2',
    ],
  ])('refuses %s', async (_description, files, column, cause) => {
    await createImportedClient();

    const { body } = await postImport(files);

    expect(body.rowErrors).toMatchObject(matchError(column, cause));
  });

  it.each([
    ['portfolios', 'portfolio_id'],
    ['instruments', 'instrument_id'],
    ['cash_accounts', 'account_id'],
    ['cash_accounts', 'iban_or_account'],
    ['transactions', 'transaction_id'],
  ])('refuses %s whose %s has lost its leading zeros', async (file, column) => {
    await createImportedClient({ [file]: [{ [column]: '00123' }] });

    const { body } = await postImport({ [file]: [{ [column]: '123' }] });

    expect(body.rowErrors).toMatchObject(matchError(column, '00123 without its leading zeros'));
  });
});

describe('rate checks', () => {
  it.each([
    ['a position', { instruments: [{ currency: 'CHF' }], positions: [{}] }, 'price_date'],
    ['a cash account', { cash_accounts: [{ currency: 'CHF' }] }, 'currency'],
    ['a dividend', { transactions: [{ type: 'dividend', currency: 'CHF' }] }, 'currency'],
    ['a snapshot', { portfolios: [{ base_currency: 'CHF' }], snapshots: [{}] }, 'date'],
  ])('refuses %s in a currency without a rate', async (_description, files, column) => {
    await createImportedClient({ fx_rates: RATES });

    const { body } = await postImport(files);

    expect(body.rowErrors).toMatchObject(matchError(column, 'no exchange rate converts CHF to GBP'));
  });

  it('refuses a position priced before the first rate', async () => {
    await createImportedClient({ instruments: [{ currency: 'USD' }], fx_rates: RATES });

    const { body } = await postImport({ positions: [{ price_date: '2026-12-31' }] });

    expect(body.rowErrors).toMatchObject(matchError('price_date', 'USD to GBP on 2026-12-31'));
  });

  it("refuses a value without a rate to the client's reporting currency", async () => {
    await createImportedClient({ fx_rates: RATES }, { reportingCurrency: 'USD' });

    const { body } = await postImport({ snapshots: [{ date: '2026-12-31' }] });

    expect(body.rowErrors).toMatchObject(matchError('date', 'GBP to USD'));
  });

  it('accepts a rate of 1 for EUR without storing it', async () => {
    const { files } = await importFiles({ fx_rates: [{ currency: 'EUR', per_eur: '1.0000' }] });

    expect(files).toMatchObject([{ rowCount: 1, addedCount: 0 }]);
  });
});

describe('currency changes', () => {
  it("refuses an instrument's new currency without the positions in it", async () => {
    await createImportedClient({ positions: [{}], fx_rates: RATES });

    const { body } = await postImport({ instruments: [{ currency: 'USD' }] }, { force: true });

    expect(body.rowErrors).toMatchObject(matchError('currency', 'positions of portfolio P1'));
  });

  it("refuses a portfolio's new base currency without its supplied snapshots", async () => {
    await createImportedClient({ snapshots: [{}], fx_rates: RATES });

    const { body } = await postImport({ portfolios: [{ base_currency: 'USD' }] }, { force: true });

    expect(body.rowErrors).toMatchObject(matchError('base_currency', 'send the supplied snapshots'));
  });
});
