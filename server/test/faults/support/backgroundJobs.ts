import { add } from 'date-fns';

import { CLEAN_JOB_QUEUE_JOB } from '../../../src/jobs/cleanJobQueue.js';
import { RESUME_CREDENTIAL_MAIL_JOB } from '../../../src/modules/auth/recovery/credentialMailJobs.js';
import { pool } from '../../testDatabase.js';
import { sendRequest } from './sendRequest.js';
import { waitUntilNoRows } from './waitUntil.js';

/** A context in which a periodic job does now what the servers would do after `duration`. */
export function createFutureContext(duration) {
  const time = add(new Date(), duration);
  return { pool, clock: { now: () => time } };
}

/** Skips the minutes for which the job locks and mail leases of a killed process stay in force. */
export async function expireLocksAndLeases() {
  const context = createFutureContext({ minutes: 10 });
  await pool.query(
    `UPDATE credential_reset_requests SET lease_expires_at = lease_expires_at - interval '10 minutes'`,
  );
  await CLEAN_JOB_QUEUE_JOB.run(context);
  await RESUME_CREDENTIAL_MAIL_JOB.run(context);
}

export function requestTemporaryPassword(server, { externalId, dateOfBirth }) {
  const json = { externalId, dateOfBirth, kind: 'password' };
  return sendRequest(server, { method: 'POST', path: '/auth/recover', json });
}

export function waitUntilMailSent() {
  return waitUntilNoRows('SELECT FROM credential_reset_requests WHERE is_mail_pending');
}

/** Waits until no mail is pending, and returns the password in the last message. */
export async function receiveTemporaryPassword(smtpListener) {
  await waitUntilMailSent();
  return /^Temporary password: (\S+)$/m.exec(smtpListener.messages.at(-1).text)[1];
}

export function listRecipients(smtpListener) {
  return [...new Set(smtpListener.messages.map((message) => message.to.text))].sort();
}
