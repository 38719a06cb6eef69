import { PASSWORD } from './factories/accessFactories.js';
import { api, requestAs, runQueuedJobs, sentMail } from './testApp.js';
import { pool } from './testDatabase.js';

export const WRONG_PASSWORD = 'wrong-password-1';
export const WRONG_PIN = '918273';
export const NEW_PASSWORD = 'battery-staple-77';
export const NEW_PIN = '730158';

/** Overrides for `createClient`. */
export const PASSWORD_LOCKOUT = { status: 'locked', failedPasswordCount: 5 };
export const PIN_LOCKOUT = { status: 'locked', failedPinCount: 5 };
export const VOIDED_PIN = { status: 'tempCredential', pinHash: null, isPinVoided: true };

export function postSignIn({ externalId }, password = PASSWORD) {
  return api.post('/auth/sign-in').send({ externalId, password });
}

/** Returns `client` with the token of the session that `password` opens. */
export async function signIn(client, password = PASSWORD) {
  const response = await postSignIn(client, password).expect(200);
  return { ...client, token: response.body.token };
}

export function postPin(client, pin) {
  return requestAs(client).post('/auth/pin').send({ pin });
}

export function postCredentialChange(client, change) {
  return requestAs(client).post('/auth/change-credential').send(change);
}

export function postRecovery({ externalId, dateOfBirth }, kind = 'password') {
  return api.post('/auth/recover').send({ externalId, dateOfBirth, kind });
}

export function readTemporaryCredential(mail) {
  return /^Temporary (?:password|PIN): (\S+)$/m.exec(mail.text)[1];
}

/** Requests recovery, runs the mail job and returns the secret that it sent. */
export async function receiveTemporaryCredential(client, kind) {
  await postRecovery(client, kind).expect(202);
  await runQueuedJobs();
  return readTemporaryCredential(sentMail.at(-1));
}

/** Returns `active`, or the error code that a client endpoint gives the session. */
export async function getSessionState(client) {
  const response = await requestAs(client).get('/me');
  return response.ok ? 'active' : response.body.code;
}

export async function getUserRow(client) {
  const { rows } = await pool.query('SELECT * FROM users WHERE id = $1', [client.id]);
  return rows[0];
}

export async function listAuditRows() {
  const { rows } = await pool.query('SELECT * FROM audit_events ORDER BY id');
  return rows;
}

export async function repeatInSequence(count, sendRequest) {
  const responses = [];
  while (responses.length < count) responses.push(await sendRequest());
  return responses;
}

export function repeatInParallel(count, sendRequest) {
  return Promise.all(Array.from({ length: count }, () => sendRequest()));
}
