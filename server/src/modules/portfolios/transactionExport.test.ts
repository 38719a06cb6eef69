import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';

import {
  createInstrument,
  createInvestor,
  createTransaction,
} from '../../../test/factories/portfolioFactories.js';
import { requestAs } from '../../../test/testApp.js';
import { pool } from '../../../test/testDatabase.js';

function getExport({ client, portfolio }, query = {}) {
  return requestAs(client).get(`/portfolios/${portfolio.id}/transactions/export`).query(query);
}

async function exportRecords(investor, query) {
  return parse((await getExport(investor, query).expect(200)).text, { bom: true, columns: true });
}

async function exportTransaction(overrides) {
  const investor = await createInvestor();
  await createTransaction(investor.portfolio, overrides);
  return (await exportRecords(investor))[0];
}

describe('GET /portfolios/{id}/transactions/export', () => {
  it('is a CSV attachment', async () => {
    const response = await getExport(await createInvestor());

    expect(response.headers).toMatchObject({
      'content-type': 'text/csv; charset=utf-8',
      'content-disposition': expect.stringContaining('transactions-2027-01-08.csv'),
    });
  });

  it('holds a byte-order mark and the header when nothing matches', async () => {
    const response = await getExport(await createInvestor());

    expect(response.text).toBe(
      '\uFEFFTrade date,Value date,Type,Instrument,ISIN,Description,Quantity,Amount,Currency,Reference\r\n',
    );
  });

  it('applies the filters of the list', async () => {
    const investor = await createInvestor();
    await createTransaction(investor.portfolio, { type: 'fee' });
    await createTransaction(investor.portfolio, { type: 'fx' });

    expect(await exportRecords(investor, { type: 'fx' })).toMatchObject([{ Type: 'Foreign exchange' }]);
  });

  it('keeps a negative amount and quantity as numbers', async () => {
    const record = await exportTransaction({ amount: '-5203.11', quantity: '-150' });

    expect(record).toMatchObject({ Amount: '-5203.11', Quantity: '-150' });
  });

  it.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', ' =1+1', '\t=1+1', '＝1+1'])(
    'escapes the description %j',
    async (description) => {
      expect((await exportTransaction({ description })).Description).toBe(`'${description}`);
    },
  );

  it('escapes a formula in an instrument name and in a reference', async () => {
    const instrument = await createInstrument({ name: '=1+1' });

    const record = await exportTransaction({ instrumentId: instrument.id, externalId: '=2+2' });

    expect(record).toMatchObject({ Instrument: "'=1+1", Reference: "'=2+2" });
  });

  it.each(['Fee, "Q4"', 'Fee\nQ4', 'Nestlé; €5'])(
    'keeps the description %j in one cell',
    async (description) => {
      expect((await exportTransaction({ description })).Description).toBe(description);
    },
  );

  it('holds each row once when the rows take several reads', async () => {
    const investor = await createInvestor();
    await pool.query(
      `INSERT INTO transactions (external_id, portfolio_id, type, trade_date, value_date, booking_date, amount, currency)
       SELECT index, $1, 'fee', $2, $2, $2, -1, 'GBP' FROM generate_series(0, 2499) AS index`,
      [investor.portfolio.id, '2027-01-07'],
    );

    const references = (await exportRecords(investor)).map((record) => Number(record.Reference));

    expect(references.toSorted((left, right) => left - right)).toEqual([...Array(2500).keys()]);
  });

  it('returns a JSON error for a reversed date range', async () => {
    const response = await getExport(await createInvestor(), { from: '2027-01-06', to: '2027-01-05' });

    expect(response.body.code).toBe('validation_failed');
  });
});
