import { describe, expect, it } from 'vitest';

import { createClient, createSignedInClient } from '../../../test/factories/accessFactories.js';
import { createPayer, createPayment } from '../../../test/factories/paymentFactories.js';
import { createDraft, getPayment, listAuditEvents, postCancellation } from '../../../test/paymentRequests.js';
import { requestAs } from '../../../test/testApp.js';
import { clock } from '../../../test/testClock.js';
import { pool } from '../../../test/testDatabase.js';

describe('GET /payments', () => {
  async function createListedPayments() {
    const payer = await createPayer();
    await createPayment(payer, { reference: 'D', status: 'executed', executionDate: '2027-01-04' });
    await createPayment(payer, { reference: 'B', status: 'pending_approval' });
    await createPayment(payer, { reference: 'C', status: 'cancelled', executionDate: '2027-02-01' });
    await createPayment(payer, { reference: 'A', executionDate: '2027-01-15' });
    return payer;
  }

  const listReferences = (response) => response.body.items.map(({ reference }) => reference);

  it('lists open payments, then completed ones, each latest first', async () => {
    const { client } = await createListedPayments();

    const response = await requestAs(client).get('/payments');

    expect(listReferences(response)).toEqual(['A', 'B', 'C', 'D']);
  });

  it('continues from a cursor across the two groups', async () => {
    const { client } = await createListedPayments();
    const firstPage = await requestAs(client).get('/payments?limit=1');

    const response = await requestAs(client).get('/payments').query({ cursor: firstPage.body.nextCursor });

    expect(listReferences(response)).toEqual(['B', 'C', 'D']);
  });

  it('omits drafts', async () => {
    const payer = await createPayer();
    await createDraft(payer);

    const response = await requestAs(payer.client).get('/payments');

    expect(response.body.items).toEqual([]);
  });

  it('omits the payments of other clients', async () => {
    await createPayment(await createPayer());

    const response = await requestAs(await createSignedInClient()).get('/payments');

    expect(response.body.items).toEqual([]);
  });
});

describe('GET /payments/{id}', () => {
  it('hides the portfolio name once the account belongs to another client', async () => {
    const payer = await createPayer();
    const payment = await createPayment(payer, { status: 'executed' });

    await pool.query('UPDATE portfolios SET user_id = $1', [(await createClient()).id]);

    expect(await getPayment(payer, payment)).toMatchObject({ portfolioName: null });
  });

  it('returns 404 for the payment of another client', async () => {
    const { id } = await createPayment(await createPayer());

    const response = await requestAs(await createSignedInClient()).get(`/payments/${id}`);

    expect(response.status).toBe(404);
  });
});

describe('POST /payments/{id}/cancel', () => {
  it('cancels a submitted payment in the last second before its execution date', async () => {
    clock.setTime('2027-01-10T23:59:59Z');
    const payer = await createPayer();

    const response = await postCancellation(
      payer,
      await createPayment(payer, { executionDate: '2027-01-11' }),
    );

    expect(response.body.status).toBe('cancelled');
  });

  it('audits one cancellation when the request is repeated', async () => {
    const payer = await createPayer();
    const payment = await createPayment(payer, { executionDate: '2027-01-11' });
    await postCancellation(payer, payment);

    await postCancellation(payer, payment).expect(200);

    expect(await listAuditEvents('payment.')).toMatchObject([{ action: 'payment.cancelled' }]);
  });

  it('returns 409 for a submitted payment that is due today', async () => {
    const payer = await createPayer();

    const response = await postCancellation(payer, await createPayment(payer));

    expect(response.status).toBe(409);
  });

  it.each(['draft', 'pending_approval', 'executed', 'rejected'])(
    'returns 409 for the status %s',
    async (status) => {
      const payer = await createPayer();

      const response = await postCancellation(
        payer,
        await createPayment(payer, { status, executionDate: '2027-01-11' }),
      );

      expect(response.status).toBe(409);
    },
  );

  it('returns 404 for the payment of another client', async () => {
    const payment = await createPayment(await createPayer(), { executionDate: '2027-01-11' });

    const response = await postCancellation(await createPayer(), payment);

    expect(response.status).toBe(404);
  });
});
