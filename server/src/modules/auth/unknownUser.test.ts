import { expect, it, vi } from 'vitest';

import {
  postRecovery,
  postSignIn,
  receiveTemporaryCredential,
  repeatInSequence,
  WRONG_PASSWORD,
} from '../../../test/authRequests.js';
import { createClient } from '../../../test/factories/accessFactories.js';
import { verifyCredential } from './credentials/credentialHashing.js';
import { startReplyDelay } from './startReplyDelay.js';

vi.mock('./credentials/credentialHashing.js', { spy: true });
vi.mock('./startReplyDelay.js');

const UNKNOWN_USER = { externalId: 'nobody', dateOfBirth: '1968-04-23' };

function listReplies(user) {
  return repeatInSequence(6, async () => {
    const { status, body } = await postSignIn(user, WRONG_PASSWORD);
    const { requestId, ...reply } = body;
    return { status, ...reply };
  });
}

function listComparisonCounts(user) {
  return repeatInSequence(6, async () => {
    verifyCredential.mockClear();
    await postSignIn(user, WRONG_PASSWORD);
    return verifyCredential.mock.calls.length;
  });
}

it('gives an unknown user ID the replies of a known one, up to and after the lockout', async () => {
  const expectedReplies = await listReplies(await createClient());

  expect(await listReplies(UNKNOWN_USER)).toEqual(expectedReplies);
});

it('counts the spellings of an unknown user ID together', async () => {
  await postSignIn({ externalId: 'nobody' });

  const response = await postSignIn({ externalId: ' NOBODY ' });

  expect(response.body.attemptsRemaining).toBe(3);
});

it('compares as many hashes for an unknown user ID as for a known one', async () => {
  const expectedCounts = await listComparisonCounts(await createClient());

  expect(await listComparisonCounts(UNKNOWN_USER)).toEqual(expectedCounts);
});

it('compares no extra hash for a client who holds a temporary password', async () => {
  const client = await createClient();
  await receiveTemporaryCredential(client, 'password');

  expect(await listComparisonCounts(client)).toEqual([2, 2, 2, 2, 2, 1]);
});

it.each([
  ['a refused sign-in', postSignIn],
  ['a recovery request', postRecovery],
])('awaits the reply delay before answering %s', async (_request, sendRequest) => {
  const replyDelay = { then: vi.fn((resolve) => resolve()) };
  startReplyDelay.mockReturnValueOnce(replyDelay);

  await sendRequest(UNKNOWN_USER);

  expect(replyDelay.then).toHaveBeenCalledOnce();
});
