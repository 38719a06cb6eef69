import { runOnce } from 'graphile-worker';
import { beforeEach, expect, it } from 'vitest';

import { context } from '../../test/testApp.js';
import { clock } from '../../test/testClock.js';
import { countRows, pool } from '../../test/testDatabase.js';
import { CLEAN_JOB_QUEUE_JOB } from './cleanJobQueue.js';
import { createRunnerOptions } from './worker.js';

// PostgreSQL's own clock dates a job's lock.
beforeEach(() => clock.setTime(Date.now()));

async function runJobOnce(run, maxAttempts) {
  await pool.query(`SELECT graphile_worker.add_job('example', max_attempts => $1)`, [maxAttempts]);
  await runOnce(createRunnerOptions(context, [{ name: 'example', run }]));
  await expect.poll(countLockedJobs, { timeout: 30_000 }).toBe(0);
}

function countLockedJobs() {
  return countRows('graphile_worker.jobs WHERE locked_at IS NOT NULL');
}

/** Cleans the queue while a job has been running for `duration`. */
async function countLockedJobsAfterCleanup(duration) {
  let lockedJobCount;
  await runJobOnce(async () => {
    clock.advanceTime(duration);
    await CLEAN_JOB_QUEUE_JOB.run(context);
    lockedJobCount = await countLockedJobs();
  }, 2);
  return lockedJobCount;
}

const failJob = () => Promise.reject(new Error('job failed'));

it('deletes a job that has failed its last attempt', async () => {
  await runJobOnce(failJob, 1);

  await CLEAN_JOB_QUEUE_JOB.run(context);

  expect(await countRows('graphile_worker.jobs')).toBe(0);
});

it('keeps a failed job that has attempts left', async () => {
  await runJobOnce(failJob, 2);

  await CLEAN_JOB_QUEUE_JOB.run(context);

  expect(await countRows('graphile_worker.jobs')).toBe(1);
});

it('unlocks a job that has been locked for over 10 minutes', async () => {
  expect(await countLockedJobsAfterCleanup({ minutes: 12 })).toBe(0);
});

it('keeps a lock of under 10 minutes', async () => {
  expect(await countLockedJobsAfterCleanup({ minutes: 9 })).toBe(1);
});
