import { subMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { createSignedInClient } from '../factories/accessFactories.js';
import { createPayer, createPayment } from '../factories/paymentFactories.js';
import { startSmtpListener } from '../smtpListener.js';
import { databaseUrl, pool } from '../testDatabase.js';
import { getDateFromToday } from './requests/createRecords.js';
import {
  expireLocksAndLeases,
  listRecipients,
  requestTemporaryPassword,
  waitUntilMailSent,
} from './support/backgroundJobs.js';
import { sendRequest } from './support/sendRequest.js';
import { startServer } from './support/serverProcess.js';
import { startProxy } from './support/tcpProxy.js';
import { waitUntil, waitUntilNoRows } from './support/waitUntil.js';

async function startSystem(smtpBehavior) {
  const proxy = await startProxy(databaseUrl);
  const smtpListener = await startSmtpListener(smtpBehavior);
  const server = await startServer({ DATABASE_URL: proxy.url, SMTP_URL: smtpListener.url });
  return { proxy, smtpListener, server, client: await createSignedInClient() };
}

/** Lets the outage last until the job worker has met it, then waits until the server is healthy. */
async function endOutage({ proxy, server }) {
  await server.waitForOutput(/job poll failed/);
  await proxy.startForwarding();
  await waitUntil(async () => (await sendRequest(server, { path: '/health' })).status === 204);
}

describe.each([
  { outage: 'refuses connections', startOutage: (proxy) => proxy.refuseConnections() },
  { outage: 'stops answering', startOutage: (proxy) => proxy.stopAnswering() },
])('when the database $outage', ({ startOutage }) => {
  it('answers 503', async () => {
    const { proxy, server, client } = await startSystem();
    startOutage(proxy);

    const responses = await Promise.all([
      sendRequest(server, { path: '/health' }),
      sendRequest(server, { path: '/dashboard', caller: client }),
      requestTemporaryPassword(server, client),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([503, 503, 503]);
  });

  it('serves a request and runs its job afterwards', async () => {
    const system = await startSystem();
    startOutage(system.proxy);
    await endOutage(system);

    await requestTemporaryPassword(system.server, system.client);

    await waitUntilMailSent();
    expect(listRecipients(system.smtpListener)).toEqual([system.client.registeredEmail]);
  });
});

it('repeats a job whose outcome could not be recorded during an outage', async () => {
  const { proxy, server, client, smtpListener } = await startSystem('hang');
  await requestTemporaryPassword(server, client);
  await waitUntil(() => smtpListener.attemptCount > 0);

  proxy.refuseConnections();
  smtpListener.behavior = 'accept';
  smtpListener.closeConnections();
  await server.waitForOutput(/job outcome not recorded/);
  await endOutage({ proxy, server });
  await expireLocksAndLeases();

  await waitUntilMailSent();
  expect(listRecipients(smtpListener)).toEqual([client.registeredEmail]);
});

// Waits for the start of the next minute.
it('runs periodic jobs after an outage', async () => {
  const system = await startSystem();
  system.proxy.refuseConnections();
  await createPayment(await createPayer(), {
    executionDate: getDateFromToday(0),
    submittedAt: subMinutes(new Date(), 3),
  });

  await endOutage(system);

  await waitUntilNoRows(`SELECT FROM payments WHERE status = 'submitted'`);
  const { rows } = await pool.query('SELECT status FROM payments');
  expect(rows).toEqual([{ status: 'pending_approval' }]);
});
