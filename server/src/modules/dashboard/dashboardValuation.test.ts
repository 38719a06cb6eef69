import { describe, expect, it } from 'vitest';

import { createSignedInClient } from '../../../test/factories/accessFactories.js';
import { createPayment } from '../../../test/factories/paymentFactories.js';
import {
  createCashAccount,
  createFxRates,
  createInvestor,
  createPortfolio,
  createPosition,
} from '../../../test/factories/portfolioFactories.js';
import { requestAs } from '../../../test/testApp.js';

const getDashboard = async (client) => (await requestAs(client).get('/dashboard').expect(200)).body;

describe('GET /dashboard valuation', () => {
  it('totals positions and cash and allocates them by asset class', async () => {
    const { client, portfolio } = await createInvestor();
    await createPosition(portfolio, { marketValueLocal: '60000' });
    await createPosition(portfolio, {
      marketValueLocal: '30000',
      instrument: { assetClass: 'fixed_income' },
    });
    await createCashAccount(portfolio, { ledgerBalance: '10000' });

    expect(await getDashboard(client)).toMatchObject({
      totalValue: '100000.00',
      allocation: [
        { assetClass: 'equity', value: '60000.00', percent: '60.0' },
        { assetClass: 'fixed_income', value: '30000.00', percent: '30.0' },
        { assetClass: 'cash', value: '10000.00', percent: '10.0' },
      ],
    });
  });

  it('puts cash accounts and deposits in one cash slice', async () => {
    const { client, portfolio } = await createInvestor();
    await createPosition(portfolio, { marketValueLocal: '100000', instrument: { assetClass: 'cash' } });
    await createCashAccount(portfolio, { ledgerBalance: '5000', reservedAmount: '500' });

    const { allocation } = await getDashboard(client);

    expect(allocation).toEqual([{ assetClass: 'cash', value: '105000.00', percent: '100.0' }]);
  });

  it('deducts an executed payment that the imported balance does not include', async () => {
    const { client, portfolio } = await createInvestor();
    const account = await createCashAccount(portfolio, { ledgerBalance: '5000' });
    await createPayment(
      { client, account },
      { status: 'executed', amount: '1000.00', bookedAt: '2027-01-08T09:00:00Z' },
    );

    expect((await getDashboard(client)).totalValue).toBe('4000.00');
  });

  it('groups positions and cash by their own currency', async () => {
    const { client, portfolio } = await createInvestor();
    await createFxRates();
    await createPosition(portfolio, { marketValueLocal: '2160', instrument: { currency: 'USD' } });
    await createCashAccount(portfolio, { ledgerBalance: '1080', currency: 'USD' });
    await createCashAccount(portfolio, { ledgerBalance: '850' });

    expect((await getDashboard(client)).currencyHoldings).toEqual([
      { currency: 'USD', value: '2550.00', percent: '75.0' },
      { currency: 'GBP', value: '850.00', percent: '25.0' },
    ]);
  });

  it('rounds the total once, after summing', async () => {
    const { client, portfolio } = await createInvestor();
    await createPosition(portfolio, { marketValueLocal: '1.004' });
    await createPosition(await createPortfolio(client), { marketValueLocal: '1.004' });

    expect((await getDashboard(client)).totalValue).toBe('2.01');
  });

  it('rounds up a total of exactly half a penny whose parts are recurring decimals', async () => {
    const { client, portfolio } = await createInvestor();
    await createFxRates();
    await createPosition(portfolio, { marketValueLocal: '0.36', instrument: { currency: 'USD' } });
    await createPosition(portfolio, {
      marketValueLocal: '0.09',
      instrument: { currency: 'USD', assetClass: 'fund' },
    });
    await createCashAccount(portfolio, { ledgerBalance: '0.09', currency: 'USD' });

    // 0.28333… + 0.070833… + 0.070833… = 0.425
    expect((await getDashboard(client)).totalValue).toBe('0.43');
  });

  it('has no total and no percentages when one holding lacks a rate', async () => {
    const { client, portfolio } = await createInvestor();
    await createFxRates();
    await createPosition(portfolio, { priceDate: '2027-01-06', instrument: { currency: 'USD' } });
    await createPosition(portfolio);
    await createCashAccount(portfolio, { ledgerBalance: '5000' });

    expect(await getDashboard(client)).toMatchObject({
      totalValue: null,
      portfolios: [{ value: null }],
      allocation: [
        { assetClass: 'cash', value: '5000.00', percent: null },
        { assetClass: 'equity', value: null, percent: null },
      ],
    });
  });

  it('counts each holding with a stale price or a stale rate', async () => {
    const { client, portfolio } = await createInvestor();
    await createFxRates({ GBP: '0.85', USD: '1.08' }, '2026-12-30');
    await createPosition(portfolio, { priceDate: '2027-01-04' });
    await createPosition(portfolio, { priceDate: '2027-01-04' });
    await createPosition(portfolio, { priceDate: '2027-01-05' });
    await createCashAccount(portfolio, { currency: 'USD' });
    await createCashAccount(portfolio, { businessDate: '2026-12-01' });

    expect((await getDashboard(client)).staleValueCount).toBe(3);
  });

  it('lists portfolios largest first, an empty one at zero', async () => {
    const { client } = await createInvestor({ name: 'Empty' });
    await createCashAccount(await createPortfolio(client, { name: 'Overdrawn' }), { ledgerBalance: '-10' });
    await createCashAccount(await createPortfolio(client, { name: 'Savings' }), { ledgerBalance: '10' });

    expect((await getDashboard(client)).portfolios).toMatchObject([
      { name: 'Savings', value: '10.00' },
      { name: 'Empty', value: '0.00' },
      { name: 'Overdrawn', value: '-10.00' },
    ]);
  });

  it('omits a closed portfolio', async () => {
    const { client, portfolio } = await createInvestor({ closedDate: '2027-01-08' });
    await createPosition(portfolio);

    expect(await getDashboard(client)).toMatchObject({ totalValue: '0.00', portfolios: [] });
  });

  it('keeps a portfolio until its closed date', async () => {
    const { client } = await createInvestor({ closedDate: '2027-01-09' });

    expect((await getDashboard(client)).portfolios).toHaveLength(1);
  });

  it('omits a closed cash account', async () => {
    const { client, portfolio } = await createInvestor();
    await createCashAccount(portfolio, { ledgerBalance: '100' });
    await createCashAccount(portfolio, { ledgerBalance: '900', closedDate: '2027-01-07' });

    expect((await getDashboard(client)).totalValue).toBe('100.00');
  });

  it('is as of the latest extraction of positions or cash', async () => {
    const { client, portfolio } = await createInvestor({ positionsExtractedAt: '2027-01-07T18:00:00Z' });
    await createCashAccount(portfolio, { extractedAt: '2027-01-08T07:30:00Z' });

    expect((await getDashboard(client)).asOf).toBe('2027-01-08T07:30:00.000Z');
  });

  it('lists the next three maturities', async () => {
    const { client, portfolio } = await createInvestor();
    const dates = ['2031-01-01', '2027-01-29', '2029-11-30', '2027-03-15'];
    await Promise.all(
      dates.map((maturityDate) => createPosition(portfolio, { instrument: { maturityDate } })),
    );

    const { nextMaturities } = await getDashboard(client);

    expect(nextMaturities.map(({ maturityDate }) => maturityDate)).toEqual([
      '2027-01-29',
      '2027-03-15',
      '2029-11-30',
    ]);
  });

  it("shows a client without portfolios none of another client's figures", async () => {
    await createPosition((await createInvestor()).portfolio, { instrument: { maturityDate: '2028-01-01' } });
    const client = await createSignedInClient({ fullName: 'Thomas Reed' });
    const notAvailable = { valueChange: null, returnPercent: null };

    expect(await getDashboard(client)).toEqual({
      clientName: 'Thomas Reed',
      currentDate: '2027-01-08',
      reportingCurrency: 'GBP',
      totalValue: '0.00',
      asOf: null,
      staleValueCount: 0,
      performance: { day: notAvailable, monthToDate: notAvailable, yearToDate: notAvailable },
      sparkline: [],
      allocation: [],
      currencyHoldings: [],
      portfolios: [],
      nextMaturities: [],
    });
  });
});
