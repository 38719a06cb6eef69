import { describe, expect, it } from 'vitest';

import { createSignedInClient } from '../../../../test/factories/accessFactories.js';
import { createPayer, createPayment } from '../../../../test/factories/paymentFactories.js';
import {
  createCashAccount,
  createFxRates,
  createPortfolio,
} from '../../../../test/factories/portfolioFactories.js';
import { getAvailableCash } from '../../../../test/paymentRequests.js';
import { requestAs } from '../../../../test/testApp.js';
import { clock } from '../../../../test/testClock.js';

describe('GET /cash-accounts', () => {
  it('describes an account by its portfolio and the end of its number', async () => {
    const { client } = await createPayer({ ibanOrAccount: 'GB29 NWBK 6016 1331 9268 19' });

    const response = await requestAs(client).get('/cash-accounts');

    expect(response.body.items).toMatchObject([{ portfolioName: 'Global Growth', accountEnding: '6819' }]);
  });

  it('lists GBP accounts first', async () => {
    const { client } = await createPayer({ currency: 'EUR' });
    await createCashAccount(await createPortfolio(client));

    const response = await requestAs(client).get('/cash-accounts');

    expect(response.body.items.map(({ currency }) => currency)).toEqual(['GBP', 'EUR']);
  });

  it.each([
    ['2027-01-08', 0],
    ['2027-01-09', 1],
  ])('with a closing date of %s lists %i accounts', async (closedDate, expectedCount) => {
    const { client } = await createPayer({ closedDate });

    const response = await requestAs(client).get('/cash-accounts');

    expect(response.body.items).toHaveLength(expectedCount);
  });

  it('offers the currency of the account, then those with a fresh rate', async () => {
    const { client } = await createPayer({ currency: 'USD' });
    await createFxRates();
    await createFxRates({ CHF: '0.94' }, '2026-12-01');

    const response = await requestAs(client).get('/cash-accounts');

    expect(response.body.items[0].paymentCurrencies).toEqual(['USD', 'GBP', 'EUR']);
  });

  it('counts the execution dates from the date in London', async () => {
    clock.setTime('2027-06-30T23:30:00Z');

    const response = await requestAs(await createSignedInClient()).get('/cash-accounts');

    expect(response.body).toMatchObject({
      earliestExecutionDate: '2027-07-01',
      latestExecutionDate: '2027-09-29',
    });
  });
});

describe('GET /cash-accounts/{id}/available', () => {
  it('subtracts the reserved amount and open payments from the ledger balance', async () => {
    const payer = await createPayer({ ledgerBalance: '5000.20', reservedAmount: '500.10' });
    await createPayment(payer, { amount: '1000.10' });

    const response = await requestAs(payer.client).get(`/cash-accounts/${payer.account.id}/available`);

    expect(response.body).toEqual({
      availableCash: '3500.00',
      currency: 'GBP',
      ledgerBalance: '5000.20',
      reservedAmount: '500.10',
      openPaymentsAmount: '1000.10',
    });
  });

  it.each([
    ['draft', '5000.00'],
    ['submitted', '4000.00'],
    ['pending_approval', '4000.00'],
    ['executed', '4000.00'],
    ['rejected', '5000.00'],
    ['cancelled', '5000.00'],
  ])('with a %s payment of £1,000 leaves %s of £5,000', async (status, expectedCash) => {
    const payer = await createPayer();

    await createPayment(payer, { status });

    expect(await getAvailableCash(payer)).toBe(expectedCash);
  });

  it('keeps the sign of an overdrawn account', async () => {
    expect(await getAvailableCash(await createPayer({ ledgerBalance: '-20' }))).toBe('-20.00');
  });

  it('never rounds up to a penny that cannot be paid', async () => {
    expect(await getAvailableCash(await createPayer({ ledgerBalance: '10.009' }))).toBe('10.00');
  });

  it('does not extend the session', async () => {
    const payer = await createPayer();
    clock.advanceTime({ minutes: 4, seconds: 50 });
    await getAvailableCash(payer);
    clock.advanceTime({ seconds: 10 });

    const response = await requestAs(payer.client).get('/payments');

    expect(response.body.code).toBe('pin_required');
  });

  it('returns 404 for the account of another client', async () => {
    const { account } = await createPayer();

    const response = await requestAs(await createSignedInClient()).get(
      `/cash-accounts/${account.id}/available`,
    );

    expect(response.status).toBe(404);
  });
});
