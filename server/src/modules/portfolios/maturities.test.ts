import { describe, expect, it } from 'vitest';

import {
  createFxRates,
  createInvestor,
  createPortfolio,
  createPosition,
} from '../../../test/factories/portfolioFactories.js';
import { requestAs } from '../../../test/testApp.js';
import { clock } from '../../../test/testClock.js';

function createBond(portfolio, maturityDate, { quantity = '100000', currency = 'GBP' } = {}) {
  return createPosition(portfolio, {
    quantity,
    instrument: { maturityDate, currency, priceUnit: 'percent' },
  });
}

async function listMaturities({ client, portfolio }) {
  return (await requestAs(client).get(`/portfolios/${portfolio.id}/maturities`).expect(200)).body;
}

describe('GET /portfolios/{id}/maturities', () => {
  it("lists the portfolio's maturities from today, by date", async () => {
    const investor = await createInvestor();
    await createBond(investor.portfolio, '2029-11-30');
    await createBond(investor.portfolio, '2027-01-07');
    await createBond(investor.portfolio, '2027-01-08');
    await createPosition(investor.portfolio);
    await createBond(await createPortfolio(investor.client), '2028-01-01');

    const { items } = await listMaturities(investor);

    expect(items.map(({ maturityDate }) => maturityDate)).toEqual(['2027-01-08', '2029-11-30']);
  });

  it.each([
    ['2027-01-08', 0, true],
    ['2027-02-07', 30, true],
    ['2027-02-08', 31, false],
  ])('%s is in %i days, with isDueSoon=%s', async (maturityDate, daysToMaturity, isDueSoon) => {
    const investor = await createInvestor();
    await createBond(investor.portfolio, maturityDate);

    expect((await listMaturities(investor)).items).toMatchObject([{ daysToMaturity, isDueSoon }]);
  });

  it("counts from London's date", async () => {
    clock.setTime('2027-06-30T23:30:00Z');
    const investor = await createInvestor();
    await createBond(investor.portfolio, '2027-07-01');

    expect((await listMaturities(investor)).items[0].daysToMaturity).toBe(0);
  });

  it("gives a bond's nominal amount in its own and the reporting currency", async () => {
    const investor = await createInvestor();
    await createFxRates();
    await createBond(investor.portfolio, '2029-11-30', { quantity: '250000', currency: 'USD' });

    const { items } = await listMaturities(investor);

    expect(items).toMatchObject([{ amountLocal: '250000.00', amount: '196759.26' }]);
  });

  it('gives the market value of an instrument priced per unit', async () => {
    const investor = await createInvestor();
    await createPosition(investor.portfolio, {
      quantity: '1',
      marketValueLocal: '100000',
      instrument: { maturityDate: '2027-03-15' },
    });

    expect((await listMaturities(investor)).items[0].amountLocal).toBe('100000.00');
  });

  it('totals each year in the ladder', async () => {
    const investor = await createInvestor();
    await createBond(investor.portfolio, '2031-06-01', { quantity: '160000' });
    await createBond(investor.portfolio, '2027-01-29', { quantity: '250000' });
    await createBond(investor.portfolio, '2027-03-15', { quantity: '100000' });

    expect((await listMaturities(investor)).ladder).toEqual([
      { year: 2027, amount: '350000.00' },
      { year: 2031, amount: '160000.00' },
    ]);
  });

  it('has no total for a year in which one maturity lacks a rate', async () => {
    const investor = await createInvestor();
    await createBond(investor.portfolio, '2027-01-29');
    await createBond(investor.portfolio, '2027-03-15', { currency: 'USD' });

    expect((await listMaturities(investor)).ladder).toEqual([{ year: 2027, amount: null }]);
  });
});

describe('GET /maturities', () => {
  it("covers the client's open portfolios only", async () => {
    const { client, portfolio } = await createInvestor({ name: 'Growth' });
    await createBond(portfolio, '2029-01-01');
    await createBond(await createPortfolio(client, { name: 'Income' }), '2028-01-01');
    await createBond(await createPortfolio(client, { closedDate: '2027-01-04' }), '2028-01-01');
    await createBond((await createInvestor()).portfolio, '2028-01-01');

    const { body } = await requestAs(client).get('/maturities');

    expect(body.items.map(({ portfolioName }) => portfolioName)).toEqual(['Income', 'Growth']);
  });
});
