import { expect, it, onTestFinished } from 'vitest';

import { PASSWORD, PIN } from '../factories/accessFactories.js';
import { UK_BENEFICIARY } from '../factories/paymentFactories.js';
import { startSmtpListener } from '../smtpListener.js';
import { pool } from '../testDatabase.js';
import { CONTRACT_OPERATIONS } from './requests/contractOperations.js';
import { createRecords } from './requests/createRecords.js';
import { createValidRequest, sendOperationRequest } from './requests/validRequests.js';
import { receiveTemporaryPassword } from './support/backgroundJobs.js';
import { sendRequest } from './support/sendRequest.js';
import { startServer } from './support/serverProcess.js';

function listSecrets({ client, clientAtPinEntry, staffMember, account }) {
  const tokens = [client.token, clientAtPinEntry.token, staffMember.token];
  return [PASSWORD, PIN, ...tokens, account.ibanOrAccount, UK_BENEFICIARY.accountNumber];
}

/** Stops the server, so that its log is complete. Digits inside a timestamp or an ID do not count. */
async function listLoggedSecrets(server, secrets) {
  server.sendSignal('SIGTERM');
  await server.waitForExitCode();
  return secrets.filter((secret) => new RegExp(`\\b${secret}\\b`).test(server.output));
}

it('logs no secret or account number for any operation, valid or malformed', async () => {
  const smtpListener = await startSmtpListener();
  const server = await startServer({ LOG_LEVEL: 'debug', SMTP_URL: smtpListener.url });
  const secrets = [];

  for (const { operationId } of CONTRACT_OPERATIONS) {
    const records = await createRecords();
    const request = createValidRequest(operationId, records);
    await sendOperationRequest(server, { ...request, rawBody: `${JSON.stringify(request.json)},` });
    await sendOperationRequest(server, { ...request, query: { search: records.account.ibanOrAccount } });
    await sendOperationRequest(server, request);
    secrets.push(...listSecrets(records));
  }
  secrets.push(await receiveTemporaryPassword(smtpListener));

  expect(await listLoggedSecrets(server, secrets)).toEqual([]);
});

it('logs no account number from a row that PostgreSQL refused', async () => {
  const server = await startServer();
  const records = await createRecords();
  await pool.query('ALTER TABLE payments ADD CONSTRAINT refuse_rows CHECK (false) NOT VALID');
  onTestFinished(() => pool.query('ALTER TABLE payments DROP CONSTRAINT refuse_rows'));

  await sendOperationRequest(server, createValidRequest('createPayment', records));

  await server.waitForOutput(/refuse_rows/);
  expect(await listLoggedSecrets(server, listSecrets(records))).toEqual([]);
});

it.each([
  { trustProxy: '0', expectedAddress: '127.0.0.1' },
  { trustProxy: '1', expectedAddress: '203.0.113.9' },
  { trustProxy: '127.0.0.1, 203.0.113.0/24', expectedAddress: '198.51.100.7' },
])(
  'logs the client address $expectedAddress with TRUST_PROXY=$trustProxy',
  async ({ trustProxy, expectedAddress }) => {
    const server = await startServer({ TRUST_PROXY: trustProxy });

    await sendRequest(server, {
      path: '/health',
      headers: { 'x-forwarded-for': '192.0.2.1, 198.51.100.7, 203.0.113.9' },
    });

    const [, clientAddress] = await server.waitForOutput(/"clientAddress":"(?:::ffff:)?([^"]+)"/);
    expect(clientAddress).toBe(expectedAddress);
  },
);
