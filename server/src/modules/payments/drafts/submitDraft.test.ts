import { describe, expect, it } from 'vitest';

import { WRONG_PIN } from '../../../../test/authRequests.js';
import { createClient, createSession } from '../../../../test/factories/accessFactories.js';
import {
  createBeneficiary,
  createPayer,
  createPayment,
  UK_BENEFICIARY,
} from '../../../../test/factories/paymentFactories.js';
import {
  createDraft,
  getAvailableCash,
  getErrorCodesByField,
  getPayment,
  postSubmission,
  submitPayment,
} from '../../../../test/paymentRequests.js';
import { logLines } from '../../../../test/testApp.js';
import { clock } from '../../../../test/testClock.js';
import { countRows, pool } from '../../../../test/testDatabase.js';

async function createPayerWithDraft(overrides) {
  const payer = await createPayer();
  return { payer, draft: await createDraft(payer, overrides) };
}

describe('POST /payments/{id}/submit', () => {
  it('submits the draft and records the time', async () => {
    const { payer, draft } = await createPayerWithDraft();

    const response = await postSubmission(payer, draft);

    expect(response.body).toMatchObject({
      status: 'submitted',
      history: [{ status: 'submitted', occurredAt: '2027-01-08T10:00:00.000Z' }],
    });
  });

  it('allows a payment of exactly the available cash', async () => {
    const payer = await createPayer({ ledgerBalance: '5000.20', reservedAmount: '500.10' });
    await createPayment(payer, { amount: '1000.10' });

    await submitPayment(payer, { amount: '3500.00' });

    expect(await getAvailableCash(payer)).toBe('0.00');
  });

  it('returns the same payment when a submission of the whole balance is retried', async () => {
    const payer = await createPayer();
    const payment = await submitPayment(payer, { amount: '5000.00' });

    const response = await postSubmission(payer, payment);

    expect(response.body).toEqual(payment);
  });

  it('does not reopen a cancelled payment', async () => {
    const payer = await createPayer();

    const response = await postSubmission(payer, await createPayment(payer, { status: 'cancelled' }));

    expect(response.body.status).toBe('cancelled');
  });

  it('refuses a wrong PIN with the attempts remaining', async () => {
    const { payer, draft } = await createPayerWithDraft();

    const response = await postSubmission(payer, draft, WRONG_PIN);

    expect(response).toMatchObject({ status: 422, body: { code: 'incorrect_pin', attemptsRemaining: 4 } });
  });

  it('leaves the draft unchanged after a wrong PIN', async () => {
    const { payer, draft } = await createPayerWithDraft();

    await postSubmission(payer, draft, WRONG_PIN);

    expect(await getPayment(payer, draft)).toEqual(draft);
  });

  it('locks the account on the fifth wrong PIN', async () => {
    const { payer, draft } = await createPayerWithDraft();
    await pool.query('UPDATE users SET failed_pin_count = 4');

    const response = await postSubmission(payer, draft, WRONG_PIN);

    expect(response.status).toBe(423);
  });

  it('refuses a draft that another payment has left uncovered', async () => {
    const { payer, draft } = await createPayerWithDraft();
    await createPayment(payer, { amount: '4000.01' });

    const response = await postSubmission(payer, draft);

    expect(response.body).toMatchObject({ code: 'insufficient_funds', availableCash: '999.99' });
  });

  it('refuses a draft that is 30 minutes old', async () => {
    const { payer, draft } = await createPayerWithDraft();
    clock.advanceTime({ minutes: 30 });

    const response = await postSubmission({ client: await createSession(payer.client) }, draft);

    expect(response).toMatchObject({ status: 409, body: { code: 'draft_expired' } });
  });

  it('refuses a draft whose execution date ended at midnight', async () => {
    clock.setTime('2027-01-08T23:59:00Z');
    const { payer, draft } = await createPayerWithDraft();
    clock.advanceTime({ minutes: 1 });

    const response = await postSubmission(payer, draft);

    expect(getErrorCodesByField(response)).toEqual({ executionDate: 'in_past' });
  });

  it.each(['cash_accounts', 'portfolios'])(
    'refuses a draft once its row in %s has closed',
    async (tableName) => {
      const { payer, draft } = await createPayerWithDraft();
      await pool.query(`UPDATE ${tableName} SET closed_date = '2027-01-08'`);

      const response = await postSubmission(payer, draft);

      expect(getErrorCodesByField(response)).toEqual({ cashAccountId: 'account_unavailable' });
    },
  );

  it('refuses a draft whose account has changed owner', async () => {
    const { payer, draft } = await createPayerWithDraft();
    await pool.query('UPDATE portfolios SET user_id = $1', [(await createClient()).id]);

    const response = await postSubmission(payer, draft);

    expect(getErrorCodesByField(response)).toEqual({ cashAccountId: 'account_unavailable' });
  });

  it('pays the details that were reviewed, even if the beneficiary has been edited since', async () => {
    const payer = await createPayer();
    const { id } = await createBeneficiary(payer.client);
    const draft = await createDraft(payer, { beneficiary: undefined, beneficiaryId: id });
    await pool.query(`UPDATE beneficiaries SET account_number = '11112222'`);

    const response = await postSubmission(payer, draft);

    expect(response.body.beneficiary).toEqual(draft.beneficiary);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with shouldSaveBeneficiary=%s saves %i beneficiaries', async (shouldSaveBeneficiary, expectedCount) => {
    await submitPayment(await createPayer(), { shouldSaveBeneficiary });

    expect(await countRows('beneficiaries')).toBe(expectedCount);
  });

  it('saves no beneficiary when the submission is refused', async () => {
    const { payer, draft } = await createPayerWithDraft({ shouldSaveBeneficiary: true });
    await createPayment(payer, { amount: '5000.00' });

    await postSubmission(payer, draft).expect(422);

    expect(await countRows('beneficiaries')).toBe(0);
  });

  it('logs no account number', async () => {
    await submitPayment(await createPayer());

    expect(logLines.join('')).not.toContain(UK_BENEFICIARY.accountNumber);
  });

  it('returns 404 for the draft of another client', async () => {
    const { draft } = await createPayerWithDraft();

    const response = await postSubmission(await createPayer(), draft);

    expect(response.status).toBe(404);
  });
});
