import { PIN } from '../../factories/accessFactories.js';
import { UK_BENEFICIARY } from '../../factories/paymentFactories.js';
import { pool } from '../../testDatabase.js';
import { getDateFromToday } from '../requests/createRecords.js';
import { waitUntil } from '../support/waitUntil.js';

const selectItem = (items, { choice }) => items[choice % items.length];

function postRequest({ cluster }, caller, path, body) {
  return cluster.sendUntilAnswered({ method: 'POST', path, caller, ...body });
}

function postSubmission(workload, { id, payer }) {
  return postRequest(workload, payer.client, `/payments/${id}/submit`, { json: { pin: PIN } });
}

/** Runs after each submission, because a later deposit or cancellation would hide an overdraft. */
async function recordOverdraft({ model, overdrafts }, payer) {
  const { rows } = await pool.query(
    `SELECT coalesce(sum(debit_amount), 0) AS total
     FROM payments
     WHERE cash_account_id = $1 AND status IN ('submitted', 'pending_approval', 'executed')`,
    [payer.account.id],
  );
  const balance = model.getDepositTotal(payer).minus(rows[0].total);
  if (balance.lt(0)) overdrafts.push({ accountId: payer.account.id, balance: balance.toFixed(2) });
}

async function submitPayment(workload, step) {
  const { amount, tapCount, index } = step;
  const payer = selectItem(workload.payers, step);
  const reference = `STEP ${index}`;
  const json = {
    cashAccountId: payer.account.id,
    beneficiary: UK_BENEFICIARY,
    amount,
    currency: 'GBP',
    reference,
    executionDate: getDateFromToday(5),
  };
  const draftResponse = await postRequest(workload, payer.client, '/payments', { json });
  if (draftResponse.status !== 201) return draftResponse;

  const payment = { id: draftResponse.body.id, payer, reference, amount, status: 'open' };
  const responses = await Promise.all(
    Array.from({ length: tapCount }, () => postSubmission(workload, payment)),
  );
  if (responses.some(({ status }) => status === 200)) workload.model.payments.push(payment);
  await recordOverdraft(workload, payer);
  return responses.find(({ status }) => status !== 200) ?? responses[0];
}

function retrySubmission(workload, step) {
  const payment = selectItem(workload.model.payments, step);
  return payment && postSubmission(workload, payment);
}

/** Requests the final `status` for an open payment, and records it once the server has acknowledged it. */
async function closePayment({ model }, step, status, postTransition) {
  const payment = selectItem(model.listOpenPayments(), step);
  if (!payment) return undefined;
  const response = await postTransition(payment);
  if (response.status !== 200) return response;
  if (payment.status !== 'open' && payment.status !== status) {
    throw new Error(`paymentId=${payment.id} was acknowledged as both ${payment.status} and ${status}`);
  }
  payment.status = status;
  if (status === 'executed') payment.bookedAt = new Date(response.body.bookedAt);
  return response;
}

function cancelPayment(workload, step) {
  return closePayment(workload, step, 'cancelled', ({ id, payer }) =>
    postRequest(workload, payer.client, `/payments/${id}/cancel`),
  );
}

function rejectPayment(workload, step) {
  const json = { reason: 'The account is closed.' };
  return closePayment(workload, step, 'rejected', ({ id }) =>
    postRequest(workload, workload.staffMember, `/admin/payments/${id}/reject`, { json }),
  );
}

function executePayment(workload, step) {
  const execution = closePayment(workload, step, 'executed', ({ id }) =>
    postRequest(workload, workload.staffMember, `/admin/payments/${id}/execute`, { json: {} }),
  );
  workload.executions.push(execution);
  return execution;
}

/** Books a deposit, and imports the booking system's balances as of that moment. */
async function importBalances(workload, step) {
  const { model, payers, staffMember } = workload;
  const businessDate = getDateFromToday(0);
  const extractedAt = new Date();
  model.deposits.push({ payer: selectItem(payers, step), amount: step.depositAmount, bookedAt: extractedAt });
  // The model learns a payment's bookedAt from the reply, so the extract waits for each one that can precede it.
  await waitUntil(() => new Date() > extractedAt);
  await Promise.all(workload.executions);

  const lines = payers.map(
    (payer) =>
      `${payer.account.externalId},${payer.portfolio.externalId},GBP,${model.getBookedBalance(payer, extractedAt)},20004417`,
  );
  return postRequest(workload, staffMember, '/admin/imports', {
    fields: { businessDate, extractedAt: extractedAt.toISOString() },
    files: {
      cash_accounts: ['account_id,portfolio_id,currency,ledger_balance,iban_or_account', ...lines].join('\n'),
    },
  });
}

/** Each resolves to the server's final response, or to undefined when no payment is eligible. */
export const OPERATIONS = {
  submit: submitPayment,
  retry: retrySubmission,
  cancel: cancelPayment,
  execute: executePayment,
  reject: rejectPayment,
  import: importBalances,
};
