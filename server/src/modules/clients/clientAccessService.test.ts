import { describe, expect, it } from 'vitest';

import {
  getSessionState,
  listAuditRows,
  PASSWORD_LOCKOUT,
  PIN_LOCKOUT,
  postRecovery,
  postSignIn,
  readTemporaryCredential,
  receiveTemporaryCredential,
  repeatInParallel,
  VOIDED_PIN,
} from '../../../test/authRequests.js';
import {
  createClient,
  createSignedInClient,
  createStaffMember,
} from '../../../test/factories/accessFactories.js';
import { requestAs, runQueuedJobs, sentMail } from '../../../test/testApp.js';

async function postAction(client, action) {
  return requestAs(await createStaffMember()).post(`/admin/clients/${client.id}/${action}`);
}

function createSuspendedClient(overrides = {}) {
  return createClient({ suspendedAt: new Date('2027-01-07T10:00:00Z'), ...overrides });
}

it.each([
  ['unlock', 'client.unlocked'],
  ['suspend', 'client.suspended'],
  ['reactivate', 'client.reactivated'],
  ['invite', 'client.invited'],
])('audits %s as %s', async (action, expectedAction) => {
  const client = await createClient();

  await postAction(client, action);

  expect(await listAuditRows()).toMatchObject([
    { action: expectedAction, staff_name: 'Priya Shah', user_id: client.id },
  ]);
});

describe('unlock', () => {
  it('clears the lockout and both counters', async () => {
    const response = await postAction(await createClient({ ...PASSWORD_LOCKOUT, ...PIN_LOCKOUT }), 'unlock');

    expect(response.body).toMatchObject({ status: 'active', failedPasswordCount: 0, failedPinCount: 0 });
  });

  it('lets the existing password work', async () => {
    const client = await createClient(PASSWORD_LOCKOUT);

    await postAction(client, 'unlock');

    expect((await postSignIn(client)).body.sessionState).toBe('pin_required');
  });

  it('leaves a suspension', async () => {
    const client = await createSuspendedClient(PASSWORD_LOCKOUT);

    await postAction(client, 'unlock');

    expect((await postSignIn(client)).body.code).toBe('account_suspended');
  });

  it('does not reopen PIN setup for a voided PIN', async () => {
    const client = await createClient(VOIDED_PIN);

    await postAction(client, 'unlock');

    expect((await postSignIn(client)).body.lockoutKind).toBe('pin');
  });
});

describe('suspend', () => {
  it('revokes the sessions', async () => {
    const client = await createSignedInClient();

    await postAction(client, 'suspend');

    expect(await getSessionState(client)).toBe('unauthenticated');
  });

  it('voids a temporary password', async () => {
    const client = await createClient();
    const temporaryPassword = await receiveTemporaryCredential(client, 'password');

    await postAction(client, 'suspend');

    expect((await postSignIn(client, temporaryPassword)).body.code).toBe('invalid_credentials');
  });

  it('voids a temporary password that is being sent', async () => {
    const client = await createClient();
    await postRecovery(client);
    async function sendMail(message) {
      await postAction(client, 'suspend');
      sentMail.push(message);
    }

    await runQueuedJobs({ mailer: { sendMail } });

    expect((await postSignIn(client, readTemporaryCredential(sentMail[0]))).status).toBe(401);
  });

  it('voids queued mail', async () => {
    const client = await createClient();
    await postRecovery(client);

    await postAction(client, 'suspend');

    await runQueuedJobs();
    expect(sentMail).toEqual([]);
  });
});

describe('reactivate', () => {
  it('lets the client sign in', async () => {
    const client = await createSuspendedClient();

    await postAction(client, 'reactivate');

    expect((await postSignIn(client)).status).toBe(200);
  });

  it('leaves a lockout', async () => {
    const response = await postAction(await createSuspendedClient(PASSWORD_LOCKOUT), 'reactivate');

    expect(response.body).toMatchObject({ status: 'locked', suspendedAt: null });
  });
});

describe('invite', () => {
  it('e-mails a working temporary password', async () => {
    const client = await createClient(PASSWORD_LOCKOUT);

    await postAction(client, 'invite');

    await runQueuedJobs();
    expect((await postSignIn(client, readTemporaryCredential(sentMail[0]))).status).toBe(200);
  });

  it("does not use up the client's recovery requests", async () => {
    const client = await createClient();
    await postAction(client, 'invite');

    await repeatInParallel(3, () => postRecovery(client));

    await runQueuedJobs();
    expect(sentMail).toHaveLength(4);
  });

  it('returns 409 for a suspended client', async () => {
    const response = await postAction(await createSuspendedClient(), 'invite');

    expect(response.status).toBe(409);
  });
});
