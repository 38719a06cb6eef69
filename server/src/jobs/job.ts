import type { ServerContext } from '../context.js';
import { executeStatement } from '../database/queries.js';
import type { Transaction } from '../database/runInTransaction.js';

/** Background work. A failed or interrupted job runs again, so `run` must be safe to repeat. */
export interface Job<Payload = unknown> {
  name: string;
  /** A cron expression in UTC, for a job that runs periodically on one of the server instances. */
  schedule?: string;
  run(context: ServerContext, payload: Payload): Promise<void>;
}

/** Queues `job` if, and only if, `transaction` commits. */
export async function enqueueJob<Payload>(
  transaction: Transaction,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  await executeStatement(transaction, 'SELECT FROM graphile_worker.add_job($1, $2)', [
    job.name,
    JSON.stringify(payload),
  ]);
}
