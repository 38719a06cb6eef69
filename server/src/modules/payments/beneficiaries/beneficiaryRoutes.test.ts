import { describe, expect, it } from 'vitest';

import { createClient, createSignedInClient } from '../../../../test/factories/accessFactories.js';
import {
  createBeneficiary,
  createPayer,
  UK_BENEFICIARY,
} from '../../../../test/factories/paymentFactories.js';
import {
  getErrorCodesByField,
  getPayment,
  listAuditEvents,
  submitPayment,
} from '../../../../test/paymentRequests.js';
import { requestAs } from '../../../../test/testApp.js';
import { countRows } from '../../../../test/testDatabase.js';

const FRENCH_BENEFICIARY = { name: 'Atelier Morel', iban: 'FR1420041010050500013M02606' };

async function paySavedBeneficiary() {
  const payer = await createPayer();
  const beneficiary = await createBeneficiary(payer.client);
  const payment = await submitPayment(payer, { beneficiary: undefined, beneficiaryId: beneficiary.id });
  return { payer, beneficiary, payment };
}

describe('GET /beneficiaries', () => {
  it('sorts by name without regard to case', async () => {
    const client = await createSignedInClient();
    await createBeneficiary(client, { name: 'Zara Ali' });
    await createBeneficiary(client, { name: 'de Vere Ltd' });

    const response = await requestAs(client).get('/beneficiaries');

    expect(response.body.items.map(({ name }) => name)).toEqual(['de Vere Ltd', 'Zara Ali']);
  });

  it('omits the beneficiaries of other clients', async () => {
    await createBeneficiary(await createClient());

    const response = await requestAs(await createSignedInClient()).get('/beneficiaries');

    expect(response.body.items).toEqual([]);
  });
});

describe('POST /beneficiaries', () => {
  it('stores bank details in canonical form', async () => {
    const client = await createSignedInClient();

    const response = await requestAs(client)
      .post('/beneficiaries')
      .send({ ...UK_BENEFICIARY, sortCode: '40-12-76' });

    expect(response).toMatchObject({ status: 201, body: { sortCode: '401276', iban: null } });
  });

  it('saves one beneficiary when the request is repeated', async () => {
    const client = await createSignedInClient();
    const postBeneficiary = () => requestAs(client).post('/beneficiaries').send(UK_BENEFICIARY).expect(201);

    await Promise.all([postBeneficiary(), postBeneficiary()]);

    expect(await countRows('beneficiaries')).toBe(1);
  });

  it('names every invalid field at once', async () => {
    const client = await createSignedInClient();

    const response = await requestAs(client)
      .post('/beneficiaries')
      .send({ name: '', sortCode: '1', bic: 'X' });

    expect(getErrorCodesByField(response)).toEqual({
      name: 'required',
      sortCode: 'invalid',
      accountNumber: 'required',
      bic: 'invalid',
    });
  });
});

describe('PUT /beneficiaries/{id}', () => {
  it('replaces every detail', async () => {
    const client = await createSignedInClient();
    const { id } = await createBeneficiary(client);

    const response = await requestAs(client).put(`/beneficiaries/${id}`).send(FRENCH_BENEFICIARY);

    expect(response.body).toEqual({
      id,
      ...FRENCH_BENEFICIARY,
      sortCode: null,
      accountNumber: null,
      bic: null,
    });
  });

  it('refuses the details of another saved beneficiary', async () => {
    const client = await createSignedInClient();
    await createBeneficiary(client);
    const { id } = await createBeneficiary(client, { name: 'Orchard' });

    const response = await requestAs(client).put(`/beneficiaries/${id}`).send(UK_BENEFICIARY);

    expect(getErrorCodesByField(response)).toEqual({ name: 'duplicate' });
  });

  it('changes no existing payment', async () => {
    const { payer, beneficiary, payment } = await paySavedBeneficiary();

    await requestAs(payer.client)
      .put(`/beneficiaries/${beneficiary.id}`)
      .send(FRENCH_BENEFICIARY)
      .expect(200);

    expect(await getPayment(payer, payment)).toEqual(payment);
  });

  it('returns 404 for the beneficiary of another client', async () => {
    const { id } = await createBeneficiary(await createClient());

    const response = await requestAs(await createSignedInClient())
      .put(`/beneficiaries/${id}`)
      .send(FRENCH_BENEFICIARY);

    expect(response.status).toBe(404);
  });
});

describe('DELETE /beneficiaries/{id}', () => {
  it('leaves an existing payment its copy of the details', async () => {
    const { payer, beneficiary, payment } = await paySavedBeneficiary();

    await requestAs(payer.client).delete(`/beneficiaries/${beneficiary.id}`).expect(204);

    expect(await getPayment(payer, payment)).toEqual({ ...payment, beneficiaryId: null });
  });

  it('is audited', async () => {
    const client = await createSignedInClient();
    const { id } = await createBeneficiary(client);

    await requestAs(client).delete(`/beneficiaries/${id}`);

    expect(await listAuditEvents('beneficiary.')).toMatchObject([{ action: 'beneficiary.deleted' }]);
  });

  it('returns 404 for the beneficiary of another client', async () => {
    const { id } = await createBeneficiary(await createClient());

    const response = await requestAs(await createSignedInClient()).delete(`/beneficiaries/${id}`);

    expect(response.status).toBe(404);
  });
});
