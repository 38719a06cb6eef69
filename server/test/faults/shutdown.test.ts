import { expect, it } from 'vitest';

import { createClient, createSignedInClient } from '../factories/accessFactories.js';
import { UK_BENEFICIARY } from '../factories/paymentFactories.js';
import { startSmtpListener } from '../smtpListener.js';
import { pool } from '../testDatabase.js';
import { requestTemporaryPassword } from './support/backgroundJobs.js';
import { interruptRequest } from './support/databaseState.js';
import { sendRequest } from './support/sendRequest.js';
import { startServer } from './support/serverProcess.js';
import { waitUntil } from './support/waitUntil.js';

async function startShutdown(server, [firstSignal, ...laterSignals]) {
  server.sendSignal(firstSignal);
  await server.waitForOutput(/server stopping/);
  laterSignals.forEach((signal) => server.sendSignal(signal));
}

it.each([{ signals: ['SIGTERM'] }, { signals: ['SIGINT', 'SIGINT', 'SIGTERM'] }])(
  'finishes the request in progress and exits with 0 after $signals',
  async ({ signals }) => {
    const server = await startServer();
    const request = {
      method: 'POST',
      path: '/beneficiaries',
      caller: await createSignedInClient(),
      json: UK_BENEFICIARY,
    };

    const { status } = await interruptRequest(
      'beneficiaries',
      () => sendRequest(server, request),
      () => startShutdown(server, signals),
    );

    expect({ status, exitCode: await server.waitForExitCode() }).toEqual({ status: 201, exitCode: 0 });
  },
);

it('leaves no job locked', async () => {
  const smtpListener = await startSmtpListener('hang');
  const server = await startServer({ SMTP_URL: smtpListener.url });
  await requestTemporaryPassword(server, await createClient());
  await waitUntil(() => smtpListener.attemptCount > 0);

  await startShutdown(server, ['SIGTERM']);
  smtpListener.closeConnections();
  await server.waitForExitCode();

  const { rows } = await pool.query(
    'SELECT task_identifier FROM graphile_worker.jobs WHERE locked_at IS NOT NULL',
  );
  expect(rows).toEqual([]);
});
