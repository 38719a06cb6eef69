import { expect, it } from 'vitest';

import { createClient } from '../factories/accessFactories.js';
import { startSmtpListener } from '../smtpListener.js';
import {
  expireLocksAndLeases,
  receiveTemporaryPassword,
  requestTemporaryPassword,
} from './support/backgroundJobs.js';
import { sendRequest } from './support/sendRequest.js';
import { startServer } from './support/serverProcess.js';
import { startProxy } from './support/tcpProxy.js';
import { waitUntil } from './support/waitUntil.js';

const FAILED_DELIVERY_PATTERN = /Failed task \d+ \(send_credential_mail/;

async function signInWithMailedPassword(server, { externalId }, smtpListener) {
  const password = await receiveTemporaryPassword(smtpListener);
  return sendRequest(server, { method: 'POST', path: '/auth/sign-in', json: { externalId, password } });
}

it.each(['reject', 'hang', 'disconnect'])(
  'delivers a working password after an SMTP %s',
  async (behavior) => {
    const smtpListener = await startSmtpListener(behavior);
    const server = await startServer({ SMTP_URL: `${smtpListener.url}?socketTimeout=3000` });
    const client = await createClient();
    await requestTemporaryPassword(server, client);
    await server.waitForOutput(FAILED_DELIVERY_PATTERN);

    smtpListener.behavior = 'accept';

    const response = await signInWithMailedPassword(server, client, smtpListener);
    expect(response.status).toBe(200);
  },
);

it('delivers a working password after the SMTP server refused connections', async () => {
  const smtpListener = await startSmtpListener();
  const proxy = await startProxy(smtpListener.url);
  const server = await startServer({ SMTP_URL: proxy.url });
  const client = await createClient();
  proxy.refuseConnections();
  await requestTemporaryPassword(server, client);
  await server.waitForOutput(FAILED_DELIVERY_PATTERN);

  await proxy.startForwarding();

  const response = await signInWithMailedPassword(server, client, smtpListener);
  expect(response.status).toBe(200);
});

it('delivers a working password after the sending process was killed', async () => {
  const smtpListener = await startSmtpListener('hang');
  const killedServer = await startServer({ SMTP_URL: smtpListener.url });
  const client = await createClient();
  await requestTemporaryPassword(killedServer, client);
  await waitUntil(() => smtpListener.attemptCount > 0);
  await killedServer.killProcess();
  smtpListener.behavior = 'accept';
  await expireLocksAndLeases();

  const server = await startServer({ SMTP_URL: smtpListener.url });

  const response = await signInWithMailedPassword(server, client, smtpListener);
  expect(response.status).toBe(200);
});
