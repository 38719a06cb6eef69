import { expect, it } from 'vitest';

import { listAuditRows } from '../../../test/authRequests.js';
import { createStaffMember } from '../../../test/factories/accessFactories.js';
import { context, requestAs } from '../../../test/testApp.js';
import { clock } from '../../../test/testClock.js';
import { createStaffToken, revokeStaffToken } from './staffTokenService.js';

const TOKEN_REQUEST = { name: 'Priya Shah', roles: ['support'], lifetimeDays: 1 };

it.each([
  [23, 200],
  [24, 401],
])('answers a one-day token after %i hours with %i', async (hours, expectedStatus) => {
  const staffToken = await createStaffToken(context, TOKEN_REQUEST);
  clock.advanceTime({ hours });

  const response = await requestAs(staffToken).get('/admin/clients');

  expect(response.status).toBe(expectedStatus);
});

it('names the role that a token lacks', async () => {
  const staffToken = await createStaffToken(context, { ...TOKEN_REQUEST, roles: ['importer'] });

  const response = await requestAs(staffToken).get('/admin/clients');

  expect(response).toMatchObject({ status: 403, body: { message: 'staff token lacks role=support' } });
});

it('refuses a revoked token', async () => {
  const staffToken = await createStaffToken(context, TOKEN_REQUEST);

  await revokeStaffToken(context, staffToken.id);

  expect((await requestAs(staffToken).get('/admin/clients')).status).toBe(401);
});

it('audits the creation of a token', async () => {
  const { id: tokenId } = await createStaffToken(context, TOKEN_REQUEST);

  expect(await listAuditRows()).toMatchObject([
    { action: 'staff_token.created', details: { tokenId, name: 'Priya Shah', roles: ['support'] } },
  ]);
});

it('audits the revocation of a token', async () => {
  const { id: tokenId } = await createStaffMember();

  await revokeStaffToken(context, tokenId);

  expect(await listAuditRows()).toMatchObject([{ action: 'staff_token.revoked', details: { tokenId } }]);
});
