import { describe, expect, it } from 'vitest';

import { postPin, postSignIn, signIn, WRONG_PASSWORD } from '../../../../test/authRequests.js';
import {
  createClient,
  createSignedInClient,
  createStaffMember,
  PIN,
} from '../../../../test/factories/accessFactories.js';
import { createPaymentNotice } from '../../../../test/factories/paymentFactories.js';
import { createFxRates } from '../../../../test/factories/portfolioFactories.js';
import { requestAs } from '../../../../test/testApp.js';
import { clock } from '../../../../test/testClock.js';

async function getProfile(client) {
  const response = await requestAs(client).get('/me').expect(200);
  return response.body;
}

async function listSecurityEvents(client) {
  const response = await requestAs(client).get('/me/security-events').expect(200);
  return response.body.items;
}

describe('GET /me', () => {
  it('returns the name, client number and settings', async () => {
    const client = await createSignedInClient({ clientNumber: '004217' });

    expect(await getProfile(client)).toEqual({
      fullName: 'Eleanor Hartley',
      clientNumber: '004217',
      settings: { reportingCurrency: 'GBP' },
      availableCurrencies: ['GBP'],
      previousSignInAt: null,
      currentDate: '2027-01-08',
      paymentNotice: null,
    });
  });

  it('gives the date in London', async () => {
    clock.setTime('2027-06-30T23:30:00Z');

    const profile = await getProfile(await createSignedInClient());

    expect(profile.currentDate).toBe('2027-07-01');
  });

  it('gives the sign-in before this one', async () => {
    const earlierSession = await signIn(await createClient());
    clock.advanceTime({ hours: 2 });
    const session = await signIn(earlierSession);
    await postPin(session, PIN);

    const profile = await getProfile(session);

    expect(profile.previousSignInAt).toBe('2027-01-08T10:00:00.000Z');
  });

  it('includes an unseen payment notice', async () => {
    const { version } = await createPaymentNotice();

    const profile = await getProfile(await createSignedInClient());

    expect(profile.paymentNotice).toMatchObject({ version });
  });
});

describe('PUT /me/settings', () => {
  it('stores a currency that has a rate', async () => {
    await createFxRates();
    const client = await createSignedInClient();

    await requestAs(client).put('/me/settings').send({ reportingCurrency: 'USD' });

    expect((await getProfile(client)).settings).toEqual({ reportingCurrency: 'USD' });
  });

  it("leaves another client's currency", async () => {
    await createFxRates();
    const [client, otherClient] = await Promise.all([createSignedInClient(), createSignedInClient()]);

    await requestAs(client).put('/me/settings').send({ reportingCurrency: 'USD' });

    expect((await getProfile(otherClient)).settings).toEqual({ reportingCurrency: 'GBP' });
  });

  it('refuses a currency that has no rate', async () => {
    await createFxRates();
    const client = await createSignedInClient();

    const response = await requestAs(client).put('/me/settings').send({ reportingCurrency: 'JPY' });

    expect(response.body.fieldErrors).toMatchObject([{ code: 'unsupported_currency' }]);
  });
});

describe('GET /me/security-events', () => {
  it('lists the newest event first', async () => {
    const client = await createSignedInClient();
    await postSignIn(client, WRONG_PASSWORD);
    await signIn(client);

    expect(await listSecurityEvents(client)).toMatchObject([
      { type: 'signed_in' },
      { type: 'password_rejected' },
    ]);
  });

  it('shows an action by staff without their name', async () => {
    const client = await createSignedInClient();
    await requestAs(await createStaffMember()).post(`/admin/clients/${client.id}/unlock`);

    expect(await listSecurityEvents(client)).toEqual([
      { id: expect.any(String), type: 'unlocked', occurredAt: '2027-01-08T10:00:00.000Z' },
    ]);
  });

  it("omits another client's events", async () => {
    await signIn(await createClient());

    expect(await listSecurityEvents(await createSignedInClient())).toEqual([]);
  });
});
