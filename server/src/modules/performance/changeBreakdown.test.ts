import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  createFxRates,
  createInvestor,
  createPortfolio,
  createSnapshots,
  createTransaction,
} from '../../../test/factories/portfolioFactories.js';
import { requestAs } from '../../../test/testApp.js';
import { sumOptionalAmounts } from '../../money/optionalAmounts.js';
import { roundMoney } from '../../money/rounding.js';
import { createChangeBreakdown, findValueChange } from './changeBreakdown.js';

async function createInvestorWithHistory() {
  const investor = await createInvestor();
  await createSnapshots(investor.portfolio, {
    '2026-12-31': { value: '100000', flow: '999' },
    '2027-01-05': { value: '106000', flow: '5000' },
    '2027-01-07': '108000',
  });
  return investor;
}

async function getBreakdown(client) {
  return (await requestAs(client).get('/snapshots?period=YTD').expect(200)).body.changeBreakdown;
}

describe('changeBreakdown', () => {
  it('explains the change between two snapshots, with markets and currencies as the remainder', async () => {
    const { client, portfolio } = await createInvestorWithHistory();
    await createTransaction(portfolio, { type: 'dividend', amount: '300' });
    await createTransaction(portfolio, { type: 'coupon', amount: '100' });
    await createTransaction(portfolio, { type: 'fee', amount: '-150' });
    await createTransaction(portfolio, { type: 'buy', amount: '-7000' });

    expect(await getBreakdown(client)).toEqual({
      openingDate: '2026-12-31',
      openingValue: '100000.00',
      netFlows: '5000.00',
      income: '400.00',
      fees: '-150.00',
      marketsAndCurrencies: '2750.00',
      closingDate: '2027-01-07',
      closingValue: '108000.00',
    });
  });

  it.each([
    ['booked on the opening date', { tradeDate: '2026-12-31' }],
    ['booked after the closing date', { tradeDate: '2027-01-07', bookingDate: '2027-01-08' }],
    ['that was cancelled', { isCancelled: true }],
  ])('omits a fee %s', async (_reason, overrides) => {
    const { client, portfolio } = await createInvestorWithHistory();
    await createTransaction(portfolio, { type: 'fee', ...overrides });

    expect((await getBreakdown(client)).fees).toBe('0.00');
  });

  it('converts income at the rate of its booking date', async () => {
    const { client, portfolio } = await createInvestorWithHistory();
    await createFxRates({ GBP: '0.80' }, '2027-01-04');
    await createFxRates({ GBP: '0.85' }, '2027-01-07');
    await createTransaction(portfolio, {
      type: 'dividend',
      amount: '100',
      currency: 'EUR',
      tradeDate: '2027-01-05',
    });

    expect((await getBreakdown(client)).income).toBe('80.00');
  });

  it('has no income and no remainder when one dividend lacks a rate', async () => {
    const { client, portfolio } = await createInvestorWithHistory();
    await createTransaction(portfolio, { type: 'dividend', amount: '100' });
    await createTransaction(portfolio, { type: 'dividend', amount: '100', currency: 'USD' });

    expect(await getBreakdown(client)).toMatchObject({
      income: null,
      fees: '0.00',
      marketsAndCurrencies: null,
    });
  });

  it("counts income within a new portfolio's first value as money in only", async () => {
    const { client } = await createInvestorWithHistory();
    const newPortfolio = await createPortfolio(client);
    await createSnapshots(newPortfolio, { '2027-01-06': '2000' });
    await createTransaction(newPortfolio, { type: 'dividend', amount: '40', tradeDate: '2027-01-05' });

    expect(await getBreakdown(client)).toMatchObject({ netFlows: '7000.00', income: '0.00' });
  });

  it('adds up to the closing value for any unrounded amounts', () => {
    const fixedPoint = fc.bigInt(-(10n ** 21n), 10n ** 21n);
    const decimal = fixedPoint.map((value) => `${value}e-12`);
    const dailyValues = fc.array(fc.record({ value: fixedPoint, netFlow: fixedPoint }), { minLength: 2 });
    const bookings = fc.record({ income: decimal, fees: decimal });

    fc.assert(
      fc.property(
        dailyValues,
        bookings,
        fc.constantFrom('GBP', 'JPY', 'KWD'),
        (days, incomeAndFees, currency) => {
          const { openingValue, netFlows, income, fees, marketsAndCurrencies, closingValue } =
            createChangeBreakdown(findValueChange(days), incomeAndFees, currency);

          const total = sumOptionalAmounts([openingValue, netFlows, income, fees, marketsAndCurrencies]);
          expect(roundMoney(total, currency)).toBe(closingValue);
        },
      ),
      { seed: 20270108, numRuns: 300 },
    );
  });
});
