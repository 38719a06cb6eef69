import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { SMTPServer } from 'smtp-server';
import { afterAll, afterEach, beforeEach, onTestFinished } from 'vitest';

import { clock } from '../../testClock.js';
import { databaseUrl } from '../../testDatabase.js';
import { waitUntilMailSent } from './backgroundJobs.js';
import { waitUntil } from './waitUntil.js';

const ENTRY_PATH = fileURLToPath(new URL('../../../dist/main.js', import.meta.url));

/** Discards the mail of the tests that do not read it. */
const mailSink = new SMTPServer({ disabledCommands: ['AUTH', 'STARTTLS'], disableReverseLookup: true });
// A killed server resets its connections, which is an 'error' event here.
mailSink.on('error', () => {});
await once(mailSink.listen(0, '127.0.0.1').unref(), 'listening');

const DEFAULT_SETTINGS = {
  DATABASE_URL: databaseUrl,
  SMTP_URL: `smtp://127.0.0.1:${mailSink.server.address().port}`,
  MAIL_FROM: 'service@example.com',
  PORT: '0',
  AUTH_RATE_LIMIT_PER_MINUTE: '100000',
};

// The production build reads the system clock, so the factories must issue sessions and tokens at that time.
beforeEach(() => clock.setTime(Date.now()));

/** Runs the production build with a temporary directory of its own, until `registerCleanup`'s hook runs. */
export function spawnServer(settings, registerCleanup = onTestFinished) {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'wrenfield-faults-'));
  const env = { ...DEFAULT_SETTINGS, TMPDIR: temporaryDirectory, ...settings };
  const child = spawn(process.execPath, [ENTRY_PATH], { env });
  const closeEvent = once(child, 'close');

  const server = {
    temporaryDirectory,
    /** Standard output and standard error so far. */
    output: '',
    sendSignal: (signal) => child.kill(signal),
    waitForExitCode: async () => (await closeEvent)[0],
    async killProcess() {
      child.kill('SIGKILL');
      await closeEvent;
    },
    assertNotCrashed() {
      if (child.exitCode)
        throw new Error(`server exited with code=${child.exitCode}: ${server.output.slice(-3000)}`);
    },
    waitForOutput: (pattern) =>
      waitUntil(() => {
        server.assertNotCrashed();
        return pattern.exec(server.output);
      }),
  };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (server.output += text));
  }
  registerCleanup(async () => {
    await server.killProcess();
    await rm(temporaryDirectory, { recursive: true });
  });
  return server;
}

/** Resolves when the server listens. */
export async function startServer(settings, registerCleanup) {
  const server = spawnServer(settings, registerCleanup);
  const [, port] = await server.waitForOutput(/"port":(\d+),"msg":"server listening"/);
  return Object.assign(server, { url: `http://127.0.0.1:${port}` });
}

/** Starts one server for all the tests of a file. */
export async function startSharedServer() {
  const server = await startServer({}, afterAll);
  afterEach(async () => {
    server.assertNotCrashed();
    // A mail job in progress could deadlock with the statement that empties the tables for the next test.
    await waitUntilMailSent();
  });
  return server;
}
