import { describe, expect, it } from 'vitest';

import { createPayer, createPayment } from '../../../../test/factories/paymentFactories.js';
import { requestAs } from '../../../../test/testApp.js';
import { clock } from '../../../../test/testClock.js';
import { pool } from '../../../../test/testDatabase.js';
import { getStoredPayment } from '../paymentRepository.js';
import { transliterateUnsupportedText } from './confirmationFonts.js';
import { composeConfirmation } from './createConfirmation.js';

const getConfirmation = ({ client }, payment) =>
  requestAs(client).get(`/payments/${payment.id}/confirmation`);

async function composeFor(overrides) {
  const payer = await createPayer();
  const { id, bookedAt } = await createPayment(payer, { status: 'executed', ...overrides });
  return composeConfirmation(await getStoredPayment(pool, payer.client.id, id), bookedAt, clock.now());
}

describe('GET /payments/{id}/confirmation', () => {
  it('returns a PDF that embeds its font', async () => {
    const payer = await createPayer();
    const payment = await createPayment(payer, { status: 'executed', beneficiaryName: 'Łukasz Żółć 王伟' });

    const response = await getConfirmation(payer, payment).expect('Content-Type', 'application/pdf');

    expect(response.body.toString('latin1')).toMatch(/^%PDF-.*\+Inter-Regular/s);
  });

  it('returns 409 until the payment is executed', async () => {
    const payer = await createPayer();

    const response = await getConfirmation(payer, await createPayment(payer, { status: 'pending_approval' }));

    expect(response.status).toBe(409);
  });

  it('returns 404 for the payment of another client', async () => {
    const payment = await createPayment(await createPayer(), { status: 'executed' });

    const response = await getConfirmation(await createPayer(), payment);

    expect(response.status).toBe(404);
  });
});

describe('composeConfirmation', () => {
  it.each([
    ['148000000', 'GBP', 'GBP 148,000,000.00'],
    ['1000000', 'JPY', 'JPY 1,000,000'],
    ['1250.125', 'KWD', 'KWD 1,250.125'],
  ])('writes %s %s as %s', async (amount, currency, expectedHeadline) => {
    const { headline } = await composeFor({ amount, currency });

    expect(headline).toBe(expectedHeadline);
  });

  it('gives the booking date in London', async () => {
    const { rows } = await composeFor({ bookedAt: '2027-06-30T23:30:00Z' });

    expect(rows).toContainEqual({ label: 'Executed on', value: '1 July 2027' });
  });
});

describe('transliterateUnsupportedText', () => {
  it.each(['Łukasz Żółć', 'Nguyễn Thị', 'Ольга Иванова', 'Γιώργος', 'St Cedd’s'])('keeps %s', (name) => {
    expect(transliterateUnsupportedText(name)).toBe(name);
  });

  it('transliterates only the characters that the font lacks', () => {
    expect(transliterateUnsupportedText('Café 王伟')).toBe('Café WangWei');
  });
});
