import { once } from 'node:events';

import { runOnce } from 'graphile-worker';
import supertest from 'supertest';
import { afterAll, beforeEach, onTestFailed } from 'vitest';

import { createApp } from '../src/createApp.js';
import { createLogger } from '../src/createLogger.js';
import { JOBS } from '../src/jobRegistry.js';
import { createRunnerOptions } from '../src/jobs/worker.js';
import { clock } from './testClock.js';
import { pool } from './testDatabase.js';

export const sentMail = [];
export const logLines = [];

export const context = {
  pool,
  clock,
  mailer: { sendMail: async (message) => void sentMail.push(message) },
  logger: createLogger('info', { write: (line) => logLines.push(line) }),
};

export const TEST_SETTINGS = { authRateLimitPerMinute: 10_000, trustProxy: 0, shouldValidateResponses: true };

const server = createApp(context, TEST_SETTINGS).listen(0, '127.0.0.1');
await once(server, 'listening');

export const apiUrl = `http://127.0.0.1:${server.address().port}`;

/** Sends requests without a token. */
export const api = supertest(apiUrl);

/** Sends requests with the token of `caller`, a signed-in client or a staff member. */
export function requestAs(caller) {
  return supertest.agent(apiUrl).auth(caller.token, { type: 'bearer' });
}

/** Runs each queued job once, without waiting for the delay before a retry. */
export async function runQueuedJobs(contextOverrides = {}) {
  await pool.query(
    'SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now())',
  );
  await runOnce(createRunnerOptions({ ...context, ...contextOverrides }, JOBS));
}

beforeEach(() => {
  sentMail.length = 0;
  logLines.length = 0;
  onTestFailed(() => console.error(logLines.filter((line) => line.includes('"level":50')).join('')));
});

afterAll(() => {
  server.close();
  server.closeAllConnections();
});
