import { subMinutes } from 'date-fns';

import { executeStatement } from '../database/queries.js';
import type { Job } from './job.js';

/** Far longer than any job runs, so an older lock belongs to a process that died or lost its connection. */
const LOCK_TIMEOUT_MINUTES = 10;

/** By itself, graphile-worker keeps an abandoned job locked for 4 hours, and a job without attempts for ever. */
export const CLEAN_JOB_QUEUE_JOB: Job = {
  name: 'clean_job_queue',
  schedule: '* * * * *',
  async run({ pool, clock }) {
    await executeStatement(
      pool,
      `SELECT graphile_worker.force_unlock_workers(
         ARRAY(SELECT locked_by FROM graphile_worker.jobs WHERE locked_at <= $1)
       )`,
      [subMinutes(clock.now(), LOCK_TIMEOUT_MINUTES)],
    );
    await executeStatement(
      pool,
      `SELECT FROM graphile_worker.complete_jobs(
         ARRAY(SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts AND locked_at IS NULL)
       )`,
    );
  },
};
