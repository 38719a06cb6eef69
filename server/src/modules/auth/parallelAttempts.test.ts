import { beforeEach, expect, it, vi } from 'vitest';

import {
  NEW_PASSWORD,
  NEW_PIN,
  postCredentialChange,
  postPin,
  postSignIn,
  receiveTemporaryCredential,
  repeatInParallel,
  signIn,
  WRONG_PASSWORD,
  WRONG_PIN,
} from '../../../test/authRequests.js';
import {
  createClient,
  createSession,
  createStaffMember,
  PASSWORD,
} from '../../../test/factories/accessFactories.js';
import { requestAs } from '../../../test/testApp.js';
import { countRows } from '../../../test/testDatabase.js';
import { verifyCredential } from './credentials/credentialHashing.js';

vi.mock('./credentials/credentialHashing.js', { spy: true });

beforeEach(() => {
  verifyCredential.mockClear();
});

function countComparisons(hash) {
  return verifyCredential.mock.calls.filter(([comparedHash]) => comparedHash === hash).length;
}

function listSortedStatuses(responses) {
  return responses.map(({ status }) => status).sort();
}

it('compares 5 of 50 parallel wrong passwords', async () => {
  const client = await createClient();

  await repeatInParallel(50, () => postSignIn(client, WRONG_PASSWORD));

  expect(countComparisons(client.passwordHash)).toBe(5);
});

it('accepts 20 parallel correct passwords', async () => {
  const client = await createClient();

  const responses = await repeatInParallel(20, () => postSignIn(client));

  expect(listSortedStatuses(responses)).toEqual(Array(20).fill(200));
});

it('compares 5 of 20 wrong PINs from parallel sessions', async () => {
  const client = await createClient();
  const sessions = await repeatInParallel(20, () => createSession(client, { state: 'pin_required' }));

  await Promise.all(sessions.map((session) => postPin(session, WRONG_PIN)));

  expect(countComparisons(client.pinHash)).toBe(5);
});

it('accepts one of 4 parallel uses of a temporary password', async () => {
  const client = await createClient();
  const temporaryPassword = await receiveTemporaryCredential(client, 'password');

  const responses = await repeatInParallel(4, () => postSignIn(client, temporaryPassword));

  expect(listSortedStatuses(responses)).toEqual([200, 401, 401, 401]);
});

it('accepts a temporary PIN in one of 2 parallel sessions', async () => {
  const client = await createClient();
  const temporaryPin = await receiveTemporaryCredential(client, 'pin');
  const sessions = await repeatInParallel(2, () => signIn(client));

  const responses = await Promise.all(sessions.map((session) => postPin(session, temporaryPin)));

  expect(listSortedStatuses(responses)).toEqual([200, 401]);
});

it('lets one of 2 parallel sessions set the first PIN', async () => {
  const client = await createClient({ pinHash: null });
  const sessions = await repeatInParallel(2, () => signIn(client));

  const responses = await Promise.all(sessions.map((session) => postPin(session, NEW_PIN)));

  expect(listSortedStatuses(responses)).toEqual([200, 401]);
});

it('lets one of 2 parallel sessions change the password', async () => {
  const client = await createClient();
  const sessions = await repeatInParallel(2, () => createSession(client));
  const change = { kind: 'password', currentCredential: PASSWORD, newCredential: NEW_PASSWORD };

  const responses = await Promise.all(sessions.map((session) => postCredentialChange(session, change)));

  expect(listSortedStatuses(responses)).toEqual([200, 401]);
});

it('leaves no session after sign-ins that race with a suspension', async () => {
  const client = await createClient();
  const staffMember = await createStaffMember();

  await Promise.all([
    repeatInParallel(8, () => postSignIn(client)),
    requestAs(staffMember).post(`/admin/clients/${client.id}/suspend`),
  ]);

  expect(await countRows('sessions')).toBe(0);
});
