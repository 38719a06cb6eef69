import { beforeEach, expect, it } from 'vitest';

import { runWorkload } from './workload/runWorkload.js';

const REQUIRED_OUTCOMES = [
  'submit: accepted',
  'submit: insufficient_funds',
  'retry: accepted',
  'cancel: accepted',
  'cancel: invalid_transition',
  'execute: accepted',
  'execute: invalid_transition',
  'reject: accepted',
  'reject: invalid_transition',
  'import: accepted',
];
/** An import is refused when a later extract overtakes it, which depends on timing. */
const PERMITTED_OUTCOMES = [...REQUIRED_OUTCOMES, 'import: import_rejected'];

let workloadRun;
let result;

// The workload runs once. beforeAll cannot run it, because its servers stop through onTestFinished.
beforeEach(async () => {
  workloadRun ??= runWorkload();
  result = await workloadRun;
});

function describePayments(payments) {
  return payments.map(({ id, reference, amount, status }) => `${reference} ${id} ${amount} ${status}`).sort();
}

it.each(['killedProcesses', 'cutConnections', 'droppedCommitReplies', 'droppedHttpReplies'])(
  'includes the fault %s',
  (fault) => {
    expect(result.cluster.countFaults()[fault]).toBeGreaterThan(0);
  },
);

it.each(REQUIRED_OUTCOMES)('includes the outcome %s', (outcome) => {
  expect(result.outcomes).toContain(outcome);
});

it('ends every operation with an acceptance or a business refusal', () => {
  expect(result.outcomes.filter((outcome) => !PERMITTED_OUTCOMES.includes(outcome))).toEqual([]);
});

it('stores exactly the acknowledged payments, each in its acknowledged status', () => {
  expect(describePayments(result.storedPayments)).toEqual(describePayments(result.model.payments));
});

it('audits one submission for each payment', () => {
  expect(result.storedPayments.filter(({ submissionCount }) => submissionCount !== 1)).toEqual([]);
});

it('never overspends an account', () => {
  expect(result.overdrafts).toEqual([]);
});

it('reports the available cash of the reference model', () => {
  const expectedAmounts = result.payers.map((payer) => result.model.getAvailableCash(payer).toFixed(2));

  expect(result.availableCashAmounts).toEqual(expectedAmounts);
});

it('drains the job queue', () => {
  expect(result.remainingJobs).toEqual([]);
});

it('sends every invitation', () => {
  expect(result.mailRecipients).toEqual(result.invitedAddresses.toSorted());
});
