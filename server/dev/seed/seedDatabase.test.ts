import { expect, it } from 'vitest';

import { api, context } from '../../test/testApp.js';
import { clock } from '../../test/testClock.js';
import { pool } from '../../test/testDatabase.js';
import { seedClients } from './seedClients.js';
import { seedDatabase } from './seedDatabase.js';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins.js';

it.each([
  ['just after midnight on a Saturday', '2027-01-09T00:00:30Z'],
  ['on Easter Monday', '2027-03-29T12:00:00Z'],
  ['just after midnight in summer time', '2027-06-30T23:00:30Z'],
  ['on New Year’s Day', '2029-01-01T09:00:00Z'],
])('seeds a payment in each listed status %s', async (_description, time) => {
  clock.setTime(time);

  await seedDatabase(context);

  const { rows } = await pool.query('SELECT DISTINCT status FROM payments ORDER BY status');
  expect(rows.map(({ status }) => status)).toEqual([
    'submitted',
    'pending_approval',
    'executed',
    'rejected',
    'cancelled',
  ]);
});

it.each([
  ['established', { sessionState: 'pin_required' }],
  ['firstSignIn', { sessionState: 'password_change_required' }],
  ['locked', { code: 'account_locked' }],
])('answers the sign-in of the %s test login with %o', async (loginName, expectedBody) => {
  await seedClients(context);

  const response = await api
    .post('/auth/sign-in')
    .send({ externalId: TEST_LOGINS[loginName].externalId, password: TEST_PASSWORD });

  expect(response.body).toMatchObject(expectedBody);
});
