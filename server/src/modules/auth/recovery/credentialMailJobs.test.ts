import { describe, expect, it, vi } from 'vitest';

import {
  postRecovery,
  postSignIn,
  readTemporaryCredential,
  repeatInParallel,
} from '../../../../test/authRequests.js';
import { createClient } from '../../../../test/factories/accessFactories.js';
import { startSmtpListener } from '../../../../test/smtpListener.js';
import { context, runQueuedJobs, sentMail } from '../../../../test/testApp.js';
import { clock } from '../../../../test/testClock.js';
import { pool } from '../../../../test/testDatabase.js';
import { createSmtpMailer } from '../../../mail/createSmtpMailer.js';
import { RESUME_CREDENTIAL_MAIL_JOB, SEND_CREDENTIAL_MAIL_JOB } from './credentialMailJobs.js';

const POLL_OPTIONS = { timeout: 20_000 };

function createMailer({ url }, socketTimeoutMs = 20_000) {
  return createSmtpMailer(`${url}?socketTimeout=${socketTimeoutMs}`, 'Wrenfield <no-reply@example.com>');
}

async function createClientWithQueuedMail() {
  const client = await createClient();
  await postRecovery(client);
  return client;
}

function runSendJob(client, mailer) {
  return SEND_CREDENTIAL_MAIL_JOB.run({ ...context, mailer }, { userId: client.id });
}

/** A worker unlocks a failed job just after its run has resolved. */
function waitUntilJobsUnlocked() {
  const queryLockedJobs = () => pool.query('SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL');
  return vi.waitUntil(async () => (await queryLockedJobs()).rowCount === 0, POLL_OPTIONS);
}

/** Stands in for the lock that a killed worker leaves on its job, which no other worker can then run. */
function discardQueuedJobs() {
  return pool.query('SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))');
}

/** Resolves once a delivery has started that never ends. */
function abandonDelivery(client) {
  return new Promise((resolve) => {
    runSendJob(client, { sendMail: () => new Promise(() => resolve()) });
  });
}

async function resumeMailAfter(duration) {
  clock.advanceTime(duration);
  await RESUME_CREDENTIAL_MAIL_JOB.run(context);
  await runQueuedJobs();
}

it('delivers a text and an HTML part to the registered address', async () => {
  const listener = await startSmtpListener();
  const client = await createClientWithQueuedMail();

  await runQueuedJobs({ mailer: createMailer(listener) });

  expect(listener.messages).toMatchObject([
    {
      to: { text: client.registeredEmail },
      from: { value: [{ address: 'no-reply@example.com' }] },
      html: expect.stringContaining(readTemporaryCredential(listener.messages[0])),
    },
  ]);
});

it.each(['defer', 'reject', 'hang', 'disconnect'])(
  'delivers a working password after the mail server recovers from the fault "%s"',
  async (fault) => {
    const listener = await startSmtpListener(fault);
    const client = await createClientWithQueuedMail();
    await runQueuedJobs({ mailer: createMailer(listener, 1_000) });
    await waitUntilJobsUnlocked();
    listener.behavior = 'accept';

    await runQueuedJobs({ mailer: createMailer(listener) });

    const response = await postSignIn(client, readTemporaryCredential(listener.messages[0]));
    expect(response.body.sessionState).toBe('password_change_required');
  },
);

it('counts the 24 hours from the delivery, not from the request', async () => {
  const client = await createClientWithQueuedMail();
  clock.advanceTime({ hours: 30 });

  await runQueuedJobs();

  expect((await postSignIn(client, readTemporaryCredential(sentMail[0]))).status).toBe(200);
});

it('holds no database connection while the mail server hangs', async () => {
  const listener = await startSmtpListener('hang');
  const client = await createClientWithQueuedMail();

  const delivery = Promise.allSettled([runSendJob(client, createMailer(listener))]);
  await vi.waitUntil(() => listener.attemptCount === 1, POLL_OPTIONS);
  const busyConnectionCount = pool.totalCount - pool.idleCount;
  listener.closeConnections();
  await delivery;

  expect(busyConnectionCount).toBe(0);
});

it('sends nothing more when a finished job runs again', async () => {
  const client = await createClientWithQueuedMail();
  await runQueuedJobs();

  await runSendJob(client, context.mailer);

  expect(sentMail).toHaveLength(1);
});

it('puts the valid password in the last of 3 e-mails that parallel workers send', async () => {
  const listener = await startSmtpListener();
  const client = await createClient();
  await repeatInParallel(3, () => postRecovery(client));

  await repeatInParallel(3, () => runSendJob(client, createMailer(listener)));

  const passwords = listener.messages.map(readTemporaryCredential);
  const responses = await Promise.all(passwords.map((password) => postSignIn(client, password)));
  expect(responses.map(({ status }) => status)).toEqual([401, 401, 200]);
});

describe('after a worker is killed', () => {
  it('sends mail that the worker had not started', async () => {
    await createClientWithQueuedMail();
    await discardQueuedJobs();

    await resumeMailAfter({ minutes: 1 });

    expect(sentMail).toHaveLength(1);
  });

  it.each([
    [1, 0],
    [3, 1],
  ])('%i minutes into its delivery, has sent %i more e-mails', async (minutes, expectedCount) => {
    await abandonDelivery(await createClientWithQueuedMail());
    await discardQueuedJobs();

    await resumeMailAfter({ minutes });

    expect(sentMail).toHaveLength(expectedCount);
  });
});
