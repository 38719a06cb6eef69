import { describe, expect, it } from 'vitest';

import { createPayment } from '../../../test/factories/paymentFactories.js';
import {
  createCashAccount,
  createFxRates,
  createInvestor,
  createPosition,
} from '../../../test/factories/portfolioFactories.js';
import { pool } from '../../../test/testDatabase.js';

async function calculateSnapshotValue(portfolio) {
  const sql = `SELECT value_base FROM calculate_snapshot_values($1, '2027-01-07')`;
  return (await pool.query(sql, [[portfolio.id]])).rows[0].value_base;
}

describe('calculate_snapshot_values', () => {
  it('sums positions and open cash accounts in the base currency', async () => {
    const { portfolio } = await createInvestor({ baseCurrency: 'USD' });
    await createFxRates();
    await createPosition(portfolio, { marketValueLocal: '800', accruedInterest: '50' });
    await createCashAccount(portfolio, { ledgerBalance: '20', currency: 'USD' });
    await createCashAccount(portfolio, { closedDate: '2027-01-07' });

    expect(await calculateSnapshotValue(portfolio)).toBe('1100');
  });

  it('uses the imported balance, whatever was executed since', async () => {
    const { client, portfolio } = await createInvestor();
    const account = await createCashAccount(portfolio, { ledgerBalance: '5000' });
    await createPayment({ client, account }, { status: 'executed', bookedAt: '2027-01-08T09:00:00Z' });

    expect(await calculateSnapshotValue(portfolio)).toBe('5000');
  });

  it('is zero without holdings', async () => {
    expect(await calculateSnapshotValue((await createInvestor()).portfolio)).toBe('0');
  });

  it('is null when one holding lacks a rate', async () => {
    const { portfolio } = await createInvestor();
    await createPosition(portfolio);
    await createCashAccount(portfolio, { currency: 'USD' });

    expect(await calculateSnapshotValue(portfolio)).toBeNull();
  });
});
