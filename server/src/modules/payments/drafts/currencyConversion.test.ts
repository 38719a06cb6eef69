import { describe, expect, it } from 'vitest';

import { createPayer } from '../../../../test/factories/paymentFactories.js';
import { createFxRates } from '../../../../test/factories/portfolioFactories.js';
import {
  createDraft,
  getAvailableCash,
  getErrorCodesByField,
  postPayment,
  postSubmission,
  submitPayment,
} from '../../../../test/paymentRequests.js';

describe('a payment in another currency than its account', () => {
  it('shows an indicative debit and its rate', async () => {
    await createFxRates();

    const draft = await createDraft(await createPayer(), { currency: 'EUR' });

    expect(draft).toMatchObject({
      debitAmount: '850.00',
      debitCurrency: 'GBP',
      isDebitIndicative: true,
      exchangeRate: '0.85',
    });
  });

  it('holds the converted amount', async () => {
    const payer = await createPayer({ ledgerBalance: '7000.00' });
    await createFxRates();

    await submitPayment(payer, { amount: '8000', currency: 'EUR' });

    // £7,000 − €8,000 × 0.85 GBP/EUR
    expect(await getAvailableCash(payer)).toBe('200.00');
  });

  it('rounds the debit up', async () => {
    await createFxRates();

    const draft = await createDraft(await createPayer(), { amount: '100', currency: 'USD' });

    // 100 USD × 0.85 GBP/EUR ÷ 1.08 USD/EUR = 78.7037…
    expect(draft.debitAmount).toBe('78.71');
  });

  it('compares the debit, not the amount, with available cash', async () => {
    await createFxRates();

    const response = await postPayment(await createPayer({ currency: 'EUR' }), {
      amount: '4250.01',
      currency: 'GBP',
    });

    expect(response.body.code).toBe('insufficient_funds');
  });

  it('converts again at the latest rate on submission', async () => {
    const payer = await createPayer();
    await createFxRates();
    const draft = await createDraft(payer, { currency: 'EUR' });
    await createFxRates({ GBP: '0.86' }, '2027-01-08');

    const response = await postSubmission(payer, draft);

    expect(response.body.debitAmount).toBe('860.00');
  });

  it('is refused without a rate', async () => {
    const response = await postPayment(await createPayer(), { currency: 'EUR' });

    expect(getErrorCodesByField(response)).toEqual({ currency: 'rate_unavailable' });
  });

  it('is refused when the rate is four business days old', async () => {
    await createFxRates({ GBP: '0.85' }, '2027-01-04');

    const response = await postPayment(await createPayer(), { currency: 'EUR' });

    expect(getErrorCodesByField(response)).toEqual({ currency: 'rate_unavailable' });
  });
});
