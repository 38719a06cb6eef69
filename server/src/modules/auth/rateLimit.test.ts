import { once } from 'node:events';

import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';

import { getUserRow, WRONG_PASSWORD } from '../../../test/authRequests.js';
import { createClient } from '../../../test/factories/accessFactories.js';
import { context, TEST_SETTINGS } from '../../../test/testApp.js';
import { pool } from '../../../test/testDatabase.js';
import { createApp } from '../../createApp.js';

const CLIENT_ADDRESS = '203.0.113.7';

/** Starts a server instance that allows one request a minute. */
async function startInstance(trustProxy = 1) {
  const app = createApp(context, { ...TEST_SETTINGS, authRateLimitPerMinute: 1, trustProxy });
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return supertest(server);
}

function postSignInFrom(instance, address = CLIENT_ADDRESS) {
  return instance
    .post('/auth/sign-in')
    .set('X-Forwarded-For', address)
    .send({ externalId: 'e.hartley', password: WRONG_PASSWORD });
}

it('returns 429 with Retry-After beyond the limit', async () => {
  const instance = await startInstance();
  await postSignInFrom(instance);

  const response = await postSignInFrom(instance);

  expect(response).toMatchObject({ status: 429, headers: { 'retry-after': expect.stringMatching(/^\d+$/) } });
});

it('shares the limit between server instances', async () => {
  await postSignInFrom(await startInstance());

  const response = await postSignInFrom(await startInstance());

  expect(response.status).toBe(429);
});

it('shares the limit between sign-in and recovery', async () => {
  const instance = await startInstance();
  await postSignInFrom(instance);

  const response = await instance
    .post('/auth/recover')
    .set('X-Forwarded-For', CLIENT_ADDRESS)
    .send({ externalId: 'e.hartley', dateOfBirth: '1968-04-23', kind: 'pin' });

  expect(response.status).toBe(429);
});

it.each([
  ['203.0.113.7', '203.0.113.8', 401],
  ['203.0.113.7', '::ffff:203.0.113.7', 429],
  ['::ffff:203.0.113.7', '::ffff:203.0.113.8', 401],
  ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', 429],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', 401],
])('after a request from %s answers one from %s with %i', async (firstAddress, address, expectedStatus) => {
  const instance = await startInstance();
  await postSignInFrom(instance, firstAddress);

  const response = await postSignInFrom(instance, address);

  expect(response.status).toBe(expectedStatus);
});

it('ignores X-Forwarded-For when no proxy is trusted', async () => {
  const instance = await startInstance(0);
  await postSignInFrom(instance, '203.0.113.7');

  const response = await postSignInFrom(instance, '203.0.113.8');

  expect(response.status).toBe(429);
});

it('allows requests again when the minute has passed', async () => {
  const instance = await startInstance();
  await postSignInFrom(instance);
  await pool.query('UPDATE rate_limits SET expire = expire - 60000');

  const response = await postSignInFrom(instance);

  expect(response.status).toBe(401);
});

it('does not count a rate-limited attempt against the client', async () => {
  const client = await createClient({ externalId: 'e.hartley' });
  const instance = await startInstance();
  await postSignInFrom(instance);

  await postSignInFrom(instance);

  expect((await getUserRow(client)).failed_password_count).toBe(1);
});
