import pMap from 'p-map';

import { createStaffMember } from '../../factories/accessFactories.js';
import { createCashAccount, createInvestor } from '../../factories/portfolioFactories.js';
import { startSmtpListener } from '../../smtpListener.js';
import { pool } from '../../testDatabase.js';
import { getDateFromToday } from '../requests/createRecords.js';
import { expireLocksAndLeases, listRecipients, waitUntilMailSent } from '../support/backgroundJobs.js';
import { waitUntilNoRows } from '../support/waitUntil.js';
import { Cluster } from './cluster.js';
import { EVENTS } from './events.js';
import { generateSteps } from './generateSteps.js';
import { OPERATIONS } from './operations.js';
import { ReferenceModel } from './referenceModel.js';

const PAYER_COUNT = 4;
const CONCURRENT_STEP_COUNT = 8;
const OPENING_BALANCE = '5000.00';

async function createFundedPayer(model) {
  const businessDate = getDateFromToday(-2);
  const extractedAt = new Date(businessDate);
  const { client, portfolio } = await createInvestor({
    positionsBusinessDate: null,
    positionsExtractedAt: null,
  });
  const account = await createCashAccount(portfolio, {
    ledgerBalance: OPENING_BALANCE,
    businessDate,
    extractedAt,
  });
  const payer = { client, portfolio, account };
  model.deposits.push({ payer, amount: OPENING_BALANCE, bookedAt: extractedAt });
  return payer;
}

/** Returns the outcome, such as `cancel: accepted` or `cancel: invalid_transition`. */
async function runStep(workload, step) {
  await EVENTS[step.event](workload, step);
  const response = await OPERATIONS[step.operation](workload, step);
  if (!response) return runStep(workload, { ...step, event: 'none', operation: 'submit' });
  return `${step.operation}: ${response.status < 300 ? 'accepted' : response.body.code}`;
}

async function listStoredPayments() {
  const { rows } = await pool.query(
    `SELECT
       id, reference, amount::numeric(20, 2), CASE WHEN is_open THEN 'open' ELSE status::text END AS status,
       (
         SELECT count(*)::integer
         FROM audit_events
         WHERE action = 'payment.submitted' AND details ->> 'paymentId' = payments.id::text
       ) AS "submissionCount"
     FROM payments
     WHERE status <> 'draft'`,
  );
  return rows;
}

async function getAvailableCash(cluster, { client, account }) {
  const response = await cluster.sendUntilAnswered({
    path: `/cash-accounts/${account.id}/available`,
    caller: client,
  });
  return response.body.availableCash;
}

/** Returns the jobs that are still queued when the wait for an empty queue times out. */
async function drainJobQueue() {
  const jobsSql = 'SELECT task_identifier, attempts, locked_at, last_error FROM graphile_worker.jobs';
  await expireLocksAndLeases();
  try {
    await waitUntilMailSent();
    await waitUntilNoRows(jobsSql);
    return [];
  } catch {
    return (await pool.query(jobsSql)).rows;
  }
}

/** Runs the generated steps against two server processes, and returns what the tests compare. */
export async function runWorkload() {
  const smtpListener = await startSmtpListener();
  const cluster = new Cluster({ SMTP_URL: smtpListener.url });
  await cluster.startInstances();
  const model = new ReferenceModel();
  const payers = await Promise.all(Array.from({ length: PAYER_COUNT }, () => createFundedPayer(model)));
  const staffMember = await createStaffMember();
  const workload = {
    cluster,
    model,
    payers,
    staffMember,
    executions: [],
    overdrafts: [],
    invitedAddresses: [],
  };

  const outcomes = await pMap(generateSteps(), (step) => runStep(workload, step), {
    concurrency: CONCURRENT_STEP_COUNT,
  });
  cluster.cancelPendingFaults();

  return {
    ...workload,
    outcomes,
    availableCashAmounts: await Promise.all(payers.map((payer) => getAvailableCash(cluster, payer))),
    storedPayments: await listStoredPayments(),
    remainingJobs: await drainJobQueue(),
    mailRecipients: listRecipients(smtpListener),
  };
}
