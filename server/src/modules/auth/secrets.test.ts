import { expect, it } from 'vitest';

import {
  NEW_PASSWORD,
  NEW_PIN,
  postCredentialChange,
  postPin,
  postSignIn,
  receiveTemporaryCredential,
  signIn,
  WRONG_PASSWORD,
  WRONG_PIN,
} from '../../../test/authRequests.js';
import { createClient, createStaffMember, PASSWORD } from '../../../test/factories/accessFactories.js';
import { api, logLines, requestAs } from '../../../test/testApp.js';
import { pool } from '../../../test/testDatabase.js';

/** Sends every kind of secret through the server, correctly and by mistake, and returns a pattern of them. */
async function sendEverySecret() {
  const client = await createClient();
  const staffMember = await createStaffMember();
  await requestAs(staffMember).get(`/admin/clients/${client.id}`).expect(200);
  await postSignIn(client, WRONG_PASSWORD).expect(401);
  await postSignIn({ externalId: PASSWORD }).expect(401);
  await api.post('/auth/sign-in').type('json').send(`{"password": ${PASSWORD}}`).expect(400);

  const temporaryPassword = await receiveTemporaryCredential(client, 'password');
  const session = await signIn(client, temporaryPassword);
  await postCredentialChange(session, { kind: 'password', newCredential: NEW_PASSWORD }).expect(200);

  const temporaryPin = await receiveTemporaryCredential(client, 'pin');
  await postPin(session, WRONG_PIN).expect(422);
  await postPin(session, temporaryPin).expect(200);
  await postCredentialChange(session, { kind: 'pin', newCredential: NEW_PIN }).expect(200);

  const passwords = [PASSWORD, WRONG_PASSWORD, NEW_PASSWORD, temporaryPassword];
  const secrets = [...passwords, WRONG_PIN, NEW_PIN, temporaryPin, session.token, staffMember.token];
  return new RegExp(`\\b(${secrets.join('|')})\\b`);
}

it('logs no password, PIN or token', async () => {
  const secretPattern = await sendEverySecret();

  expect(logLines.join('')).not.toMatch(secretPattern);
});

it('stores no password, PIN or token in any table', async () => {
  const secretPattern = await sendEverySecret();

  const { rows } = await pool.query(`SELECT schema_to_xml('public', true, false, '')::text AS content`);
  expect(rows[0].content).not.toMatch(secretPattern);
});
