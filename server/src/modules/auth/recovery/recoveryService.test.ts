import { describe, expect, it } from 'vitest';

import {
  getSessionState,
  getUserRow,
  listAuditRows,
  PASSWORD_LOCKOUT,
  postRecovery,
  postSignIn,
  repeatInParallel,
} from '../../../../test/authRequests.js';
import { createClient, createSignedInClient } from '../../../../test/factories/accessFactories.js';
import { runQueuedJobs, sentMail } from '../../../../test/testApp.js';
import { clock } from '../../../../test/testClock.js';

const NEUTRAL_REPLY = { status: 202, text: '' };

it('sends one e-mail to the registered address when the details match', async () => {
  const client = await createClient({ externalId: 'e.hartley' });

  await postRecovery({ ...client, externalId: ' E.Hartley ' });

  await runQueuedJobs();
  expect(sentMail).toMatchObject([{ to: client.registeredEmail }]);
});

describe.each([
  ['an unknown user ID', {}, { externalId: 'nobody' }],
  ['a wrong date of birth', {}, { dateOfBirth: '1968-04-24' }],
  ['a suspended client', { suspendedAt: new Date('2027-01-07T10:00:00Z') }, {}],
])('a request for %s', (_description, clientOverrides, requestOverrides) => {
  it('gets the neutral reply', async () => {
    const client = await createClient(clientOverrides);

    const response = await postRecovery({ ...client, ...requestOverrides });

    expect(response).toMatchObject(NEUTRAL_REPLY);
  });

  it('sends no e-mail', async () => {
    const client = await createClient(clientOverrides);

    await postRecovery({ ...client, ...requestOverrides });

    await runQueuedJobs();
    expect(sentMail).toEqual([]);
  });
});

describe('10 parallel matching requests', () => {
  it('get 10 neutral replies', async () => {
    const client = await createClient();

    const responses = await repeatInParallel(10, () => postRecovery(client));

    expect(responses).toMatchObject(Array(10).fill(NEUTRAL_REPLY));
  });

  it('send 3 e-mails', async () => {
    const client = await createClient();

    await repeatInParallel(10, () => postRecovery(client));

    await runQueuedJobs();
    expect(sentMail).toHaveLength(3);
  });

  it('leave the real password working', async () => {
    const client = await createClient();

    await repeatInParallel(10, () => postRecovery(client));

    await runQueuedJobs();
    expect((await postSignIn(client)).body.sessionState).toBe('pin_required');
  });
});

it.each([
  [23, 3],
  [24, 4],
])(
  'after a fourth request of either kind %i hours later has sent %i e-mails',
  async (hours, expectedCount) => {
    const client = await createClient();
    await repeatInParallel(3, () => postRecovery(client, 'password'));
    clock.advanceTime({ hours });

    await postRecovery(client, 'pin');

    await runQueuedJobs();
    expect(sentMail).toHaveLength(expectedCount);
  },
);

it('changes no status, counter or credential', async () => {
  const client = await createClient({ ...PASSWORD_LOCKOUT, failedPinCount: 2 });
  const expectedRow = await getUserRow(client);

  await postRecovery(client);

  await runQueuedJobs();
  expect(await getUserRow(client)).toEqual(expectedRow);
});

it('revokes no session', async () => {
  const client = await createSignedInClient();

  await postRecovery(client);

  await runQueuedJobs();
  expect(await getSessionState(client)).toBe('active');
});

describe('the audit trail', () => {
  it.each([
    ['date_of_birth_mismatch', { dateOfBirth: '1968-04-24' }],
    ['account_suspended', { suspendedAt: new Date('2027-01-07T10:00:00Z') }],
  ])('gives %s as the reason for a refusal', async (reason, overrides) => {
    const { externalId } = await createClient(overrides);

    await postRecovery({ externalId, dateOfBirth: '1968-04-23' });

    expect(await listAuditRows()).toMatchObject([
      { action: 'temporary_password.refused', details: { reason } },
    ]);
  });

  it('gives request_limit_reached as the reason for refusing a fourth request', async () => {
    const client = await createClient();
    await repeatInParallel(3, () => postRecovery(client));

    await postRecovery(client);

    expect((await listAuditRows()).at(-1).details).toEqual({ reason: 'request_limit_reached' });
  });
});
