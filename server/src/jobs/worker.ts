import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
} from 'graphile-worker';
import type { Logger } from 'pino';

import type { ServerContext } from '../context.js';
import { isTransientDatabaseError } from '../database/databaseErrors.js';
import type { Job } from './job.js';

const CONCURRENT_JOB_COUNT = 4;

const PINO_LEVEL_BY_WORKER_LEVEL = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'trace',
} as const;

function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(
    (scope) => (level, message) => logger[PINO_LEVEL_BY_WORKER_LEVEL[level]](scope, message),
  );
}

export function createRunnerOptions(context: ServerContext, jobs: Job[]): RunnerOptions {
  return {
    pgPool: context.pool,
    logger: createWorkerLogger(context.logger),
    noHandleSignals: true,
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, (payload: unknown) => job.run(context, payload)]),
    ),
  };
}

/**
 * graphile-worker does not await the statement that records a job's outcome, so during a database outage its
 * rejection would end the process. The job stays locked until CLEAN_JOB_QUEUE_JOB releases it.
 */
function handleUnrecordedOutcomes(logger: Logger): void {
  process.on('unhandledRejection', (error) => {
    if (!isTransientDatabaseError(error)) throw error;
    logger.warn({ error }, 'job outcome not recorded');
  });
}

/** The first poll registers the task names. graphile-worker caches a failure to do so, and then never runs a job. */
function waitForFirstPoll({ events }: Runner): Promise<void> {
  return new Promise((resolve, reject) => {
    events.once('job:start', () => resolve());
    events.once('worker:getJob:empty', () => resolve());
    events.once('worker:getJob:error', ({ error }) => {
      reject(new Error(`Cannot start the job worker (${String(error)}).`, { cause: error }));
    });
  });
}

export async function startWorker(context: ServerContext, jobs: Job[]): Promise<Runner> {
  // A periodic job needs no retry, because its next run does the same work.
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: { maxAttempts: 1 } }] : [],
  );
  handleUnrecordedOutcomes(context.logger);
  const runner = await run({
    ...createRunnerOptions(context, jobs),
    concurrency: CONCURRENT_JOB_COUNT,
    parsedCronItems: parseCronItems(cronItems),
  });
  await waitForFirstPoll(runner);
  runner.events.on('worker:getJob:error', ({ error }) => context.logger.warn({ error }, 'job poll failed'));
  return runner;
}
