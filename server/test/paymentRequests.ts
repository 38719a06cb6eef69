import { PIN } from './factories/accessFactories.js';
import { UK_BENEFICIARY } from './factories/paymentFactories.js';
import { requestAs } from './testApp.js';
import { pool } from './testDatabase.js';

/** Requests a draft for £1,000, due today by default. */
export function postPayment({ client, account }, overrides = {}) {
  return requestAs(client)
    .post('/payments')
    .send({
      cashAccountId: account.id,
      beneficiary: UK_BENEFICIARY,
      amount: '1000.00',
      currency: account.currency,
      reference: 'INV 2291',
      executionDate: '2027-01-08',
      ...overrides,
    });
}

export async function createDraft(payer, overrides) {
  const response = await postPayment(payer, overrides).expect(201);
  return response.body;
}

export function postSubmission({ client }, draft, pin = PIN) {
  return requestAs(client).post(`/payments/${draft.id}/submit`).send({ pin });
}

export async function submitPayment(payer, overrides) {
  const response = await postSubmission(payer, await createDraft(payer, overrides)).expect(200);
  return response.body;
}

export function postCancellation({ client }, payment) {
  return requestAs(client).post(`/payments/${payment.id}/cancel`);
}

export function postExecution(staffMember, payment, execution = {}) {
  return requestAs(staffMember).post(`/admin/payments/${payment.id}/execute`).send(execution);
}

export function postRejection(staffMember, payment, reason = 'The account is closed.') {
  return requestAs(staffMember).post(`/admin/payments/${payment.id}/reject`).send({ reason });
}

export async function getPayment({ client }, payment) {
  const response = await requestAs(client).get(`/payments/${payment.id}`).expect(200);
  return response.body;
}

export async function getAvailableCash({ client, account }) {
  const response = await requestAs(client).get(`/cash-accounts/${account.id}/available`).expect(200);
  return response.body.availableCash;
}

export function getErrorCodesByField(response) {
  return Object.fromEntries(response.body.fieldErrors.map(({ field, code }) => [field, code]));
}

export async function listAuditEvents(actionPrefix) {
  const { rows } = await pool.query(
    'SELECT action, staff_name AS "staffName" FROM audit_events WHERE starts_with(action, $1) ORDER BY id',
    [actionPrefix],
  );
  return rows;
}
