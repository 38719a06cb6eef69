import { describe, expect, it } from 'vitest';

import { createPayer, createPayment } from '../../../../test/factories/paymentFactories.js';
import { createDraft } from '../../../../test/paymentRequests.js';

describe('the warnings of a draft for £1,000', () => {
  it.each([
    ['to another account', { accountNumber: '11112222' }, ['first_payment']],
    ['that was cancelled', { status: 'cancelled' }, ['first_payment']],
    ['that was rejected', { status: 'rejected' }, ['first_payment']],
    ['of another amount', { amount: '999.99' }, []],
    ['of the same figure in another currency', { currency: 'EUR' }, []],
    ['24 hours ago', { submittedAt: '2027-01-07T10:00:00Z' }, []],
    ['just under 24 hours ago', { submittedAt: '2027-01-07T10:00:01Z' }, ['possible_duplicate']],
    ['under another name', { beneficiaryName: 'Orchard' }, ['possible_duplicate']],
  ])('after a payment %s', async (_description, earlierPayment, expectedWarnings) => {
    const payer = await createPayer();
    await createPayment(payer, earlierPayment);

    const draft = await createDraft(payer);

    expect(draft.warnings).toEqual(expectedWarnings);
  });

  it('match a UK IBAN with its sort code and account number', async () => {
    const payer = await createPayer();
    await createPayment(payer, { sortCode: '601613' });

    const draft = await createDraft(payer, {
      beneficiary: { name: 'Orchard', iban: 'GB29NWBK60161331926819' },
    });

    expect(draft.warnings).toEqual(['possible_duplicate']);
  });

  it('ignore the payments of other clients', async () => {
    await createPayment(await createPayer());

    const draft = await createDraft(await createPayer());

    expect(draft.warnings).toEqual(['first_payment']);
  });
});
