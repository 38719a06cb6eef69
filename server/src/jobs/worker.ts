import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
} from 'graphile-worker';
import type { Logger } from 'pino';

import type { ServerContext } from '../context.js';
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

export function startWorker(context: ServerContext, jobs: Job[]): Promise<Runner> {
  // A periodic job needs no retry, because its next run does the same work.
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: { maxAttempts: 1 } }] : [],
  );
  return run({
    ...createRunnerOptions(context, jobs),
    concurrency: CONCURRENT_JOB_COUNT,
    parsedCronItems: parseCronItems(cronItems),
  });
}
