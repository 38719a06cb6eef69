import { exec } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { expect, inject, it, onTestFinished } from 'vitest';

import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/databaseAdministration.js';
import { runInTransaction } from '../../src/database/runInTransaction.js';
import { runWithConnection } from '../../src/database/runWithConnection.js';
import { queueTemporaryCredential } from '../../src/modules/auth/recovery/recoveryService.js';
import { createClient } from '../factories/accessFactories.js';
import { startSmtpListener } from '../smtpListener.js';
import { databaseUrl, pool } from '../testDatabase.js';
import { createRecords } from './requests/createRecords.js';
import { listRecipients } from './support/backgroundJobs.js';
import { readAllTables } from './support/databaseState.js';
import { sendRequest } from './support/sendRequest.js';
import { startServer } from './support/serverProcess.js';
import { waitUntil } from './support/waitUntil.js';

const operationsManual = await readFile(new URL('../../../docs/operations.md', import.meta.url), 'utf8');
const [DUMP_COMMAND] = /^pg_dump .+$/m.exec(operationsManual);
const [RESTORE_COMMAND] = /^pg_restore .+$/m.exec(operationsManual);

/** Runs the manual's two commands, and returns the URL of the restored database. */
async function dumpAndRestoreDatabase() {
  const restoredName = `${inject('templateDatabaseName')}_restored`;
  const dumpDirectory = await mkdtemp(join(tmpdir(), 'wrenfield-dump-'));
  await createDatabase(restoredName);
  onTestFinished(() => Promise.all([dropDatabase(restoredName), rm(dumpDirectory, { recursive: true })]));

  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    RESTORED_DATABASE_URL: getDatabaseUrl(restoredName),
  };
  await promisify(exec)(`${DUMP_COMMAND} && ${RESTORE_COMMAND}`, { cwd: dumpDirectory, env });
  return env.RESTORED_DATABASE_URL;
}

it('restores every row of every table', async () => {
  await createRecords();

  const restoredUrl = await dumpAndRestoreDatabase();

  expect(await runWithConnection(restoredUrl, readAllTables)).toEqual(await readAllTables(pool));
});

it('serves the same available cash from a restored database', async () => {
  const { client, account } = await createRecords();
  const server = await startServer({ DATABASE_URL: await dumpAndRestoreDatabase() });

  const response = await sendRequest(server, {
    path: `/cash-accounts/${account.id}/available`,
    caller: client,
  });

  // £5,000 less a submitted, a queued and an executed payment of £1,000 each
  expect(response.body.availableCash).toBe('2000.00');
});

it('serves the same document from a restored database', async () => {
  const { client, document } = await createRecords();
  const server = await startServer({ DATABASE_URL: await dumpAndRestoreDatabase() });

  const response = await sendRequest(server, { path: `/documents/${document.id}/file`, caller: client });

  expect(response.body).toBe(document.text);
});

it('sends the mail that was queued at the time of the dump', async () => {
  const smtpListener = await startSmtpListener();
  const client = await createClient();
  const resetRequest = { userId: client.id, kind: 'password', isInvitation: false, requestedAt: new Date() };
  await runInTransaction(pool, (transaction) => queueTemporaryCredential(transaction, resetRequest));

  await startServer({ DATABASE_URL: await dumpAndRestoreDatabase(), SMTP_URL: smtpListener.url });

  await waitUntil(() => smtpListener.messages.length > 0);
  expect(listRecipients(smtpListener)).toEqual([client.registeredEmail]);
});
