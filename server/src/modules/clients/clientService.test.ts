import { beforeEach, describe, expect, it } from 'vitest';

import {
  getSessionState,
  listAuditRows,
  postRecovery,
  postSignIn,
  receiveTemporaryCredential,
  signIn,
} from '../../../test/authRequests.js';
import { createClient, createStaffMember } from '../../../test/factories/accessFactories.js';
import { requestAs, runQueuedJobs, sentMail } from '../../../test/testApp.js';

const NEW_EMAIL = { registeredEmail: 'corrected@example.com' };

let staffApi;

beforeEach(async () => {
  staffApi = requestAs(await createStaffMember());
});

function patchClient(client, correction) {
  return staffApi.patch(`/admin/clients/${client.id}`).send(correction);
}

describe('finding clients', () => {
  it.each([
    [{ fullName: "Siân O'Connor" }, " o'connor "],
    [{ clientNumber: '904217' }, '4217'],
    [{ externalId: 's.oconnor' }, 'S.OCONNOR'],
    [{ registeredEmail: 'sian+bank@example.org' }, 'sian+bank@'],
    [{ fullName: '100% Trust' }, '%'],
  ])('finds only %j by %j', async (overrides, search) => {
    const [client] = await Promise.all([createClient(overrides), createClient()]);

    const response = await staffApi.get('/admin/clients').query({ search });

    expect(response.body.items).toMatchObject([{ id: client.id }]);
  });

  it('continues after the cursor', async () => {
    await Promise.all(['C3', 'C1', 'C2'].map((clientNumber) => createClient({ clientNumber })));
    const firstPage = await staffApi.get('/admin/clients').query({ limit: 2 });

    const response = await staffApi.get('/admin/clients').query({ cursor: firstPage.body.nextCursor });

    expect(response.body).toMatchObject({ items: [{ clientNumber: 'C3' }], nextCursor: null });
  });

  it('audits which clients were shown', async () => {
    const { clientNumber } = await createClient();

    await staffApi.get('/admin/clients');

    expect(await listAuditRows()).toMatchObject([
      { action: 'client.searched', details: { clientNumbers: [clientNumber] } },
    ]);
  });
});

describe('viewing a client', () => {
  it('shows the cause of a lockout', async () => {
    const client = await createClient({ status: 'locked', failedPinCount: 5 });

    const response = await staffApi.get(`/admin/clients/${client.id}`);

    expect(response.body).toMatchObject({ status: 'locked', failedPasswordCount: 0, failedPinCount: 5 });
  });

  it('is audited', async () => {
    const client = await createClient();

    await staffApi.get(`/admin/clients/${client.id}`);

    expect(await listAuditRows()).toMatchObject([{ action: 'client.viewed', user_id: client.id }]);
  });

  it('returns 404 for an unknown ID', async () => {
    const response = await staffApi.get('/admin/clients/3f2b8c1e-6d4a-4e7f-9a15-c08d7b2e5f61');

    expect(response.status).toBe(404);
  });
});

describe('correcting a client', () => {
  it('changes only the fields that were sent', async () => {
    const response = await patchClient(await createClient(), { fullName: 'Eleanor Ashworth' });

    expect(response.body).toMatchObject({ fullName: 'Eleanor Ashworth', dateOfBirth: '1968-04-23' });
  });

  it('audits the old and the new value', async () => {
    const client = await createClient();

    await patchClient(client, NEW_EMAIL);

    const change = { field: 'registeredEmail', from: client.registeredEmail, to: 'corrected@example.com' };
    expect(await listAuditRows()).toMatchObject([
      { action: 'client.corrected', details: { changes: [change] } },
    ]);
  });

  it("returns 409 for another client's user ID", async () => {
    const { externalId } = await createClient();

    const response = await patchClient(await createClient(), { externalId });

    expect(response.status).toBe(409);
  });

  it.each([
    [NEW_EMAIL, 401],
    [{ fullName: 'Eleanor Ashworth' }, 200],
  ])('with %j gives an earlier temporary password status %i', async (correction, expectedStatus) => {
    const client = await createClient();
    const temporaryPassword = await receiveTemporaryCredential(client, 'password');

    await patchClient(client, correction);

    expect((await postSignIn(client, temporaryPassword)).status).toBe(expectedStatus);
  });

  it('voids queued mail when the e-mail address changes', async () => {
    const client = await createClient();
    await postRecovery(client, 'pin');

    await patchClient(client, NEW_EMAIL);

    await runQueuedJobs();
    expect(sentMail).toEqual([]);
  });

  it('ends a recovery in progress when the e-mail address changes', async () => {
    const client = await createClient();
    const session = await signIn(client, await receiveTemporaryCredential(client, 'password'));

    await patchClient(client, NEW_EMAIL);

    expect(await getSessionState(session)).toBe('unauthenticated');
  });
});
