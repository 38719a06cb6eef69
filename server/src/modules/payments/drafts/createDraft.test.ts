import { describe, expect, it } from 'vitest';

import { createClient, createSignedInClient } from '../../../../test/factories/accessFactories.js';
import {
  createBeneficiary,
  createPayer,
  createPayment,
  UK_BENEFICIARY,
} from '../../../../test/factories/paymentFactories.js';
import { createDraft, getErrorCodesByField, postPayment } from '../../../../test/paymentRequests.js';
import { clock } from '../../../../test/testClock.js';
import { countRows } from '../../../../test/testDatabase.js';

describe('POST /payments', () => {
  it('returns a draft with normalised terms', async () => {
    const response = await postPayment(await createPayer(), { amount: '12.5', reference: ' ST CEDD’S ' });

    expect(response).toMatchObject({
      status: 201,
      body: { status: 'draft', amount: '12.50', reference: "ST CEDD'S" },
    });
  });

  it('copies the details of a saved beneficiary', async () => {
    const payer = await createPayer();
    const { id } = await createBeneficiary(payer.client);

    const draft = await createDraft(payer, { beneficiary: undefined, beneficiaryId: id });

    expect(draft.beneficiary).toEqual({ ...UK_BENEFICIARY, iban: null, bic: null });
  });

  it('refuses an amount above available cash, and says what is available', async () => {
    const payer = await createPayer({ reservedAmount: '500.00' });
    await createPayment(payer);

    const response = await postPayment(payer, { amount: '3500.01' });

    expect(response).toMatchObject({
      status: 422,
      body: { code: 'insufficient_funds', availableCash: '3500.00' },
    });
  });

  it('names every invalid field at once', async () => {
    const response = await postPayment(await createPayer(), {
      beneficiary: { name: ' ', iban: 'GB00' },
      amount: '1e3',
      currency: 'pounds',
      reference: '',
      executionDate: '2027-02-30',
    });

    expect(getErrorCodesByField(response)).toEqual({
      'beneficiary.name': 'required',
      'beneficiary.iban': 'invalid_length',
      amount: 'invalid',
      currency: 'invalid',
      reference: 'required',
      executionDate: 'invalid',
    });
  });

  it('reports insufficient funds together with other errors', async () => {
    const response = await postPayment(await createPayer(), { amount: '9000', reference: '#' });

    expect(getErrorCodesByField(response)).toEqual({
      amount: 'insufficient_funds',
      reference: 'invalid_characters',
    });
  });

  it('stores nothing when a field is invalid', async () => {
    await postPayment(await createPayer(), { reference: '' }).expect(422);

    expect(await countRows('payments')).toBe(0);
  });

  it('requires a beneficiary', async () => {
    const response = await postPayment(await createPayer(), { beneficiary: undefined });

    expect(getErrorCodesByField(response)).toEqual({ beneficiaryId: 'required' });
  });

  it('refuses a saved and a new beneficiary together', async () => {
    const payer = await createPayer();
    const { id } = await createBeneficiary(payer.client);

    const response = await postPayment(payer, { beneficiaryId: id });

    expect(getErrorCodesByField(response)).toEqual({ beneficiaryId: 'conflicting' });
  });

  it('returns 404 for the account of another client', async () => {
    const { account } = await createPayer();

    const response = await postPayment({ client: await createSignedInClient(), account });

    expect(response.status).toBe(404);
  });

  it('returns 404 for the beneficiary of another client', async () => {
    const { id } = await createBeneficiary(await createClient());

    const response = await postPayment(await createPayer(), { beneficiary: undefined, beneficiaryId: id });

    expect(response.status).toBe(404);
  });

  it.each([
    ['2027-06-30', 422],
    ['2027-07-01', 201],
    ['2027-09-29', 201],
    ['2027-09-30', 422],
  ])('at 00:30 on 1 July in London answers the date %s with %i', async (executionDate, expectedStatus) => {
    clock.setTime('2027-06-30T23:30:00Z');

    const response = await postPayment(await createPayer(), { executionDate });

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    ['2027-01-08', null],
    ['2027-01-11', '2027-01-10'],
  ])('for the date %s gives cancellableUntil=%s', async (executionDate, expectedDate) => {
    const draft = await createDraft(await createPayer(), { executionDate });

    expect(draft.cancellableUntil).toBe(expectedDate);
  });
});
