import { expect, it } from 'vitest';

import { postRecovery, postSignIn, receiveTemporaryCredential } from '../../../test/authRequests.js';
import { createClient, createSignedInClient } from '../../../test/factories/accessFactories.js';
import { context } from '../../../test/testApp.js';
import { clock } from '../../../test/testClock.js';
import { countRows, insertRow } from '../../../test/testDatabase.js';
import { AUTH_JOBS } from './authJobs.js';

function runCleanUpAfter(duration) {
  clock.advanceTime(duration);
  return AUTH_JOBS.find(({ name }) => name === 'delete_expired_auth_rows').run(context);
}

it.each([
  [29, 1],
  [30, 0],
])('after %i minutes keeps %i sessions', async (minutes, expectedCount) => {
  await createSignedInClient();

  await runCleanUpAfter({ minutes });

  expect(await countRows('sessions')).toBe(expectedCount);
});

it.each([
  [99, 1],
  [101, 0],
])('after %i days keeps %i temporary credentials', async (dayCount, expectedCount) => {
  await receiveTemporaryCredential(await createClient(), 'password');

  await runCleanUpAfter({ hours: dayCount * 24 });

  expect(await countRows('credential_reset_requests')).toBe(expectedCount);
});

it('keeps a request whose mail is still unsent', async () => {
  await postRecovery(await createClient());

  await runCleanUpAfter({ hours: 101 * 24 });

  expect(await countRows('credential_reset_requests')).toBe(1);
});

it.each([
  [364, 1],
  [366, 0],
])('after %i days keeps %i counters of unknown user IDs', async (dayCount, expectedCount) => {
  await postSignIn({ externalId: 'nobody' });

  await runCleanUpAfter({ hours: dayCount * 24 });

  expect(await countRows('unknown_user_attempts')).toBe(expectedCount);
});

it.each([
  [59, 1],
  [61, 0],
])('after %i seconds keeps %i rate limit counters', async (seconds, expectedCount) => {
  await insertRow('rate_limits', { key: 'auth:203.0.113.7', expire: clock.now().getTime() + 60_000 });

  await runCleanUpAfter({ seconds });

  expect(await countRows('rate_limits')).toBe(expectedCount);
});
