import { expect, it } from 'vitest';

import {
  getSessionState,
  getUserRow,
  NEW_PASSWORD,
  PASSWORD_LOCKOUT,
  PIN_LOCKOUT,
  postCredentialChange,
  postSignIn,
  receiveTemporaryCredential,
  signIn,
  VOIDED_PIN,
} from '../../../../test/authRequests.js';
import { createClient, createSignedInClient, PASSWORD } from '../../../../test/factories/accessFactories.js';
import { clock } from '../../../../test/testClock.js';

async function signInWithTemporaryPassword(client) {
  return signIn(client, await receiveTemporaryCredential(client, 'password'));
}

it('forces a password change', async () => {
  const client = await signInWithTemporaryPassword(await createClient(PASSWORD_LOCKOUT));

  expect(await getSessionState(client)).toBe('password_change_required');
});

it('clears both lockouts and sets the status tempCredential', async () => {
  const client = await createClient({ ...PASSWORD_LOCKOUT, ...PIN_LOCKOUT });

  await signInWithTemporaryPassword(client);

  expect(await getUserRow(client)).toMatchObject({
    status: 'tempCredential',
    failed_password_count: 0,
    failed_pin_count: 0,
  });
});

it.each([
  ['no lockout', 'active', {}],
  ['a password lockout', 'active', PASSWORD_LOCKOUT],
  ['a PIN lockout', 'active', PIN_LOCKOUT],
  ['a voided PIN', 'active', VOIDED_PIN],
  ['no PIN yet', 'pin_setup_required', { pinHash: null }],
])('leads a client with %s through the change to %s', async (_description, expectedState, overrides) => {
  const client = await signInWithTemporaryPassword(await createClient(overrides));

  await postCredentialChange(client, { kind: 'password', newCredential: NEW_PASSWORD });

  expect(await getSessionState(client)).toBe(expectedState);
});

it('restores the status active after the change', async () => {
  const client = await signInWithTemporaryPassword(await createClient(PASSWORD_LOCKOUT));

  await postCredentialChange(client, { kind: 'password', newCredential: NEW_PASSWORD });

  expect((await getUserRow(client)).status).toBe('active');
});

it('is accepted with the white space of a paste', async () => {
  const client = await createClient();
  const temporaryPassword = await receiveTemporaryCredential(client, 'password');

  const response = await postSignIn(client, ` ${temporaryPassword}\n`);

  expect(response.status).toBe(200);
});

it('cannot become the new password', async () => {
  const client = await createClient();
  const temporaryPassword = await receiveTemporaryCredential(client, 'password');
  const session = await signIn(client, temporaryPassword);

  const response = await postCredentialChange(session, {
    kind: 'password',
    newCredential: temporaryPassword,
  });

  expect(response.body.fieldErrors).toMatchObject([{ code: 'unchanged' }]);
});

it('works once', async () => {
  const client = await createClient();
  const temporaryPassword = await receiveTemporaryCredential(client, 'password');
  await signIn(client, temporaryPassword);

  const response = await postSignIn(client, temporaryPassword);

  expect(response.body.code).toBe('invalid_credentials');
});

it.each([
  [86_399, 200],
  [86_400, 401],
])('at an age of %i seconds gets status %i', async (seconds, expectedStatus) => {
  const client = await createClient();
  const temporaryPassword = await receiveTemporaryCredential(client, 'password');
  clock.advanceTime({ seconds });

  const response = await postSignIn(client, temporaryPassword);

  expect(response.status).toBe(expectedStatus);
});

it.each([
  ['password', 401],
  ['pin', 200],
])('after a newer temporary %s gets status %i', async (kind, expectedStatus) => {
  const client = await createClient();
  const temporaryPassword = await receiveTemporaryCredential(client, 'password');
  await receiveTemporaryCredential(client, kind);

  const response = await postSignIn(client, temporaryPassword);

  expect(response.status).toBe(expectedStatus);
});

it('voids the old password even if the change is abandoned', async () => {
  const client = await signInWithTemporaryPassword(await createClient());

  const response = await postSignIn(client, PASSWORD);

  expect(response.body.code).toBe('invalid_credentials');
});

it('revokes a session that the old password opened', async () => {
  const oldSession = await createSignedInClient();

  await signInWithTemporaryPassword(oldSession);

  expect(await getSessionState(oldSession)).toBe('unauthenticated');
});

it('takes the right to change the password from an abandoned recovery', async () => {
  const abandonedSession = await signInWithTemporaryPassword(await createClient());

  await signInWithTemporaryPassword(abandonedSession);

  expect(await getSessionState(abandonedSession)).toBe('unauthenticated');
});
